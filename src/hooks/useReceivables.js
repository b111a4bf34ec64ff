import {useMemo} from 'react';
import {summarizeReceivables} from '~domain/invoices/receivables';
import {useRecords} from './useRecords';
import {useToday} from './useTime';

export function useReceivables() {
  const invoices = useRecords('invoices');
  const today = useToday();
  return useMemo(
    () => summarizeReceivables(invoices, today),
    [invoices, today],
  );
}
