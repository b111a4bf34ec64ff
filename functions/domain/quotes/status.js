const UNANSWERED_STATUSES = ['sent', 'viewed'];

/** `today` is a date in the business's time zone. */
export function getQuoteStatus(quote, today) {
  const isExpired =
    UNANSWERED_STATUSES.includes(quote.status) && today > quote.validUntil;
  return isExpired ? 'expired' : quote.status;
}

export function isQuoteAwaitingReply(quote, today) {
  return UNANSWERED_STATUSES.includes(getQuoteStatus(quote, today));
}

/** A converted quote was approved first. */
export function isQuoteApproved(quote) {
  return quote.status === 'approved' || quote.status === 'converted';
}
