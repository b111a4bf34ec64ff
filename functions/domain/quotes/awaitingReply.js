import {sumBy} from '../collections.js';
import {isQuoteAwaitingReply} from './status.js';

/** Returns the `quotes` that await a reply, by `validUntil`, and their `totalAmount`. */
export function summarizeAwaitingQuotes(allQuotes, today) {
  const quotes = allQuotes
    .filter(quote => isQuoteAwaitingReply(quote, today))
    .sort(
      (first, second) =>
        Date.parse(first.validUntil) - Date.parse(second.validUntil),
    );
  return {quotes, totalAmount: sumBy(quotes, quote => quote.total)};
}
