import {formatLocalDate} from '../../domain/documents/formatting.js';
import {renderDocumentEmail} from './renderDocumentEmail.js';

function describeSignedCopy(quote, business) {
  return {
    subject: `Your signed quote ${quote.number} from ${business.name}`,
    message:
      'Thanks for approving our quote. Here is your signed copy, for your records.',
    amountLabel: 'Quote total',
    amount: quote.total,
    caption: `Signed by ${quote.approvedName} on ${formatLocalDate(quote.approvedAt, business)}`,
    actionLabel: 'View signed quote',
  };
}

export function renderSignedCopyEmail({quote, ...options}) {
  return renderDocumentEmail({
    ...options,
    kind: 'quote',
    document: quote,
    buildContent: describeSignedCopy,
  });
}
