import {useMemo} from 'react';
import {useRecords} from '~hooks/store/useRecords';

/** Returns the invoices made from a quote, oldest first, including void ones. */
export function useQuoteInvoices(quoteId) {
  const invoices = useRecords('invoices');

  return useMemo(
    () =>
      invoices
        .filter(invoice => invoice.quoteId === quoteId)
        .sort((first, second) => first.createdAt - second.createdAt),
    [invoices, quoteId],
  );
}
