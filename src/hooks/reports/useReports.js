import {useMemo} from 'react';
import {indexById} from '~domain/collections';
import {groupInvoicesByAge} from '~domain/reports/aging';
import {summarizeQuoteOutcomes} from '~domain/reports/quoteOutcomes';
import {listRevenueEntries, sliceRevenueEntries} from '~domain/reports/revenue';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecords} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';

/** Returns the revenue entries of `range`, oldest first. */
export function useRevenueEntries(range) {
  const payments = useRecords('payments');
  const {timeZone} = useBusiness();
  const entries = useMemo(() => listRevenueEntries(payments), [payments]);
  return useMemo(
    () => sliceRevenueEntries(entries, range, timeZone),
    [entries, range, timeZone],
  );
}

export function useInvoicesById() {
  const invoices = useRecords('invoices');
  return useMemo(() => indexById(invoices), [invoices]);
}

export function useAgingBuckets() {
  const invoices = useRecords('invoices');
  const today = useToday();
  return useMemo(() => groupInvoicesByAge(invoices, today), [invoices, today]);
}

export function useQuoteOutcomes(range) {
  const quotes = useRecords('quotes');
  const today = useToday();
  return useMemo(
    () => summarizeQuoteOutcomes(quotes, range, today),
    [quotes, range, today],
  );
}
