import {useMemo} from 'react';
import {summarizeAwaitingQuotes} from '~domain/quotes/awaitingReply';
import {useRecords} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';

export function useAwaitingQuotes() {
  const quotes = useRecords('quotes');
  const today = useToday();

  return useMemo(() => summarizeAwaitingQuotes(quotes, today), [quotes, today]);
}
