import {getLocalDate} from '../../domain/dates/calendar.js';
import {getQuoteStatus, isQuoteApproved} from '../../domain/quotes/status.js';
import {OperationError} from '../operations/OperationError.js';

export function assertApproved(quote) {
  if (!isQuoteApproved(quote)) {
    throw new OperationError(
      'quote-not-approved',
      `quoteId ${quote.id} has status ${quote.status}`,
    );
  }
}

export function assertNotApproved(quote) {
  if (isQuoteApproved(quote)) {
    throw new OperationError(
      'quote-approved',
      `quoteId ${quote.id} has status ${quote.status}`,
    );
  }
}

export function assertNotExpired(quote, {time, timeZone}) {
  const date = getLocalDate(time, timeZone);
  if (getQuoteStatus(quote, date) === 'expired') {
    throw new OperationError(
      'quote-expired',
      `validUntil ${quote.validUntil} of quoteId ${quote.id} is before ${date}`,
    );
  }
}

/** Throws unless the client can approve or decline `quote` at `time`. */
export function assertAwaitingReply(quote, {time, timeZone}) {
  assertNotApproved(quote);
  if (quote.status === 'declined') {
    throw new OperationError(
      'quote-declined',
      `quoteId ${quote.id} has status declined`,
    );
  }
  assertNotExpired(quote, {time, timeZone});
}
