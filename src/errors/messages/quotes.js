export const QUOTE_ERROR_MESSAGES = {
  'deductions-outdated':
    'The amounts taken off no longer match this quote’s earlier invoices. Update them before you send.',
  'final-draft-exists':
    'This quote has a draft final invoice. Delete it to invoice a part instead.',
  'progress-draft-unsent':
    'This quote has a draft deposit or progress invoice. Send or delete it before the final invoice.',
  'quote-approved':
    'This quote has already been approved, so it can’t be changed. Duplicate it to quote again.',
  'quote-declined': 'This quote was declined. Revise it to send it again.',
  'quote-exceeded': ({excessText}) =>
    `This is ${excessText} more, before tax, than is left on the quote. A quote billed in parts can’t be exceeded, so put extra work on a separate invoice.`,
  'quote-expired':
    'This quote’s valid-until date has passed. Choose a later date first.',
  'quote-not-approved': 'Only an approved quote can be converted.',
  'quote-sent': 'This quote has been sent. To change it, use Revise.',
  'taxable-share-exceeded': ({excessText}) =>
    `The taxable lines are ${excessText} more than the taxable work left on the quote. Lower them before you send.`,
};
