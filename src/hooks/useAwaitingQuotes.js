import {useMemo} from 'react';
import {sumBy} from '~domain/collections';
import {isQuoteAwaitingReply} from '~domain/quotes/status';
import {useRecords} from './useRecords';
import {useToday} from './useTime';

/** Returns the `quotes` that await a reply, by `validUntil`, and their `totalAmount`. */
export function useAwaitingQuotes() {
  const allQuotes = useRecords('quotes');
  const today = useToday();

  return useMemo(() => {
    const quotes = allQuotes
      .filter(quote => isQuoteAwaitingReply(quote, today))
      .sort(
        (first, second) =>
          Date.parse(first.validUntil) - Date.parse(second.validUntil),
      );
    return {quotes, totalAmount: sumBy(quotes, quote => quote.total)};
  }, [allQuotes, today]);
}
