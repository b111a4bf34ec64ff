import {useMemo} from 'react';
import {summarizeReceivables} from '~domain/invoices/receivables';
import {useRecords} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';

export function useReceivables() {
  const invoices = useRecords('invoices');
  const today = useToday();
  return useMemo(
    () => summarizeReceivables(invoices, today),
    [invoices, today],
  );
}
