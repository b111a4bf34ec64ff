import {useMemo} from 'react';
import {sumBalancesByClient} from '~domain/invoices/receivables';
import {useRecords} from '~hooks/store/useRecords';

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

/** Returns a Map of client id → balance, for the clients with an unpaid invoice. */
export function useClientBalances() {
  const invoices = useRecords('invoices');
  return useMemo(() => sumBalancesByClient(invoices), [invoices]);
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
