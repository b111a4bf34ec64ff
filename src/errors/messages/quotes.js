export const QUOTE_ERROR_MESSAGES = {
  'quote-approved':
    'This quote has already been approved, so it can’t be changed. Duplicate it to quote again.',
  'quote-declined': 'This quote was declined. Revise it to send it again.',
  'quote-expired':
    'This quote’s valid-until date has passed. Choose a later date first.',
  'quote-not-approved': 'Only an approved quote can be converted.',
  'quote-sent': 'This quote has been sent. To change it, use Revise.',
};
