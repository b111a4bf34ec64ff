import {useMemo} from 'react';
import {summarizeAwaitingQuotes} from '~domain/quotes/awaitingReply';
import {useRecords} from './useRecords';
import {useToday} from './useTime';

export function useAwaitingQuotes() {
  const quotes = useRecords('quotes');
  const today = useToday();

  return useMemo(() => summarizeAwaitingQuotes(quotes, today), [quotes, today]);
}
