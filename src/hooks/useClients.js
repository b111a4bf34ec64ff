import {useMemo} from 'react';
import {groupBy, sumBy} from '~domain/collections';
import {getBalanceDue, isInvoiceUnpaid} from '~domain/invoices/status';
import {useRecords} from './useRecords';

export function useClients() {
  const clients = useRecords('clients');
  return useMemo(
    () => ({
      activeClients: clients.filter(client => !client.archived),
      archivedClients: clients.filter(client => client.archived),
    }),
    [clients],
  );
}

/** Returns a function from a client id to the amount that the client owes. */
export function useGetClientBalance() {
  const invoices = useRecords('invoices');
  return useMemo(() => {
    const invoicesByClient = groupBy(
      invoices.filter(isInvoiceUnpaid),
      invoice => invoice.clientId,
    );
    return clientId =>
      sumBy(invoicesByClient.get(clientId) ?? [], getBalanceDue);
  }, [invoices]);
}

/** Returns the client's quotes and invoices as `{id, kind, document}`, newest first. */
export function useClientDocuments(clientId) {
  const quotes = useRecords('quotes');
  const invoices = useRecords('invoices');

  return useMemo(() => {
    const listEntries = (kind, documents) =>
      documents
        .filter(document => document.clientId === clientId)
        .map(document => ({id: document.id, kind, document}));
    return [
      ...listEntries('quote', quotes),
      ...listEntries('invoice', invoices),
    ].sort(
      (first, second) => second.document.createdAt - first.document.createdAt,
    );
  }, [clientId, invoices, quotes]);
}
