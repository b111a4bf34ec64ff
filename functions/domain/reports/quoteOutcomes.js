import {groupBy} from '../collections.js';
import {getQuoteStatus, isQuoteApproved} from '../quotes/status.js';
import {isDateInRange} from './dateRanges.js';

/**
 * Groups the quotes first sent in `range` into `won`, `declined` and `expired`.
 * `winRatePct` is null until one of them is decided.
 */
export function summarizeQuoteOutcomes(quotes, range, today) {
  const {
    won = [],
    declined = [],
    expired = [],
  } = Object.fromEntries(
    groupBy(
      quotes
        .filter(quote => isDateInRange(quote.issueDate, range))
        .sort((first, second) => second.sentAt - first.sentAt),
      quote => (isQuoteApproved(quote) ? 'won' : getQuoteStatus(quote, today)),
    ),
  );
  const decidedCount = won.length + declined.length + expired.length;
  const winRatePct =
    decidedCount > 0 ? Math.round((100 * won.length) / decidedCount) : null;
  return {won, declined, expired, decidedCount, winRatePct};
}
