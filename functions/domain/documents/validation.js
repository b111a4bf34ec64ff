import {
  KB,
  MAX_AMOUNT,
  MAX_DOCUMENT_BYTES,
  MAX_LINE_ITEM_COUNT,
} from '../limits.js';
import {formatMoney} from '../money/format.js';
import {calculateLineTotal, calculateTaxableSubtotal} from '../money/totals.js';
import {getJsonByteLength} from '../text.js';
import {calculateDocumentTotals} from './pricing.js';

// An issue is `{field, message}`, with `message` in the user's words.

/** Returns the issue that prevents saving `document`, or null. */
export function findLimitIssue(document, business) {
  const {lineItems, notes} = document;
  if (lineItems.length > MAX_LINE_ITEM_COUNT) {
    return {
      field: 'lineItems',
      message: `Use at most ${MAX_LINE_ITEM_COUNT} lines`,
    };
  }
  if (getJsonByteLength({lineItems, notes}) > MAX_DOCUMENT_BYTES) {
    return {
      field: 'lineItems',
      message: `The lines and notes can hold ${MAX_DOCUMENT_BYTES / KB} KB of text. Shorten them or split the job in two.`,
    };
  }
  // Lines are bounded too: beyond 2^53, a line and a discount sum inexactly.
  const amounts = [
    ...lineItems.map(calculateLineTotal),
    ...Object.values(calculateDocumentTotals(document, business)),
  ];
  if (amounts.some(amount => Math.abs(amount) > MAX_AMOUNT)) {
    return {
      field: 'lineItems',
      message: `Each line and the total can be at most ${formatMoney(MAX_AMOUNT, business)}`,
    };
  }
  return null;
}

/** Returns the issue that prevents sending `document`, or null. */
export function findSendIssue(document, business) {
  if (!document.clientId) {
    return {field: 'clientId', message: 'Choose a client'};
  }
  if (document.lineItems.length === 0) {
    return {field: 'lineItems', message: 'Add at least one line'};
  }
  const {tax, total} = calculateDocumentTotals(document, business);
  if (total < 0) {
    return {
      field: 'lineItems',
      message: 'The total is below zero. Lower the discount.',
    };
  }
  if (tax < 0) {
    const excess = -calculateTaxableSubtotal(document.lineItems);
    return {
      field: 'lineItems',
      message: `The before-tax discount is ${formatMoney(excess, business)} more than the taxable lines. Lower it, or take it off after tax.`,
    };
  }
  return findLimitIssue(document, business);
}

/** Returns the issue of a quote that would be expired once it is sent, or null. */
export function findExpiryIssue({validUntil}, today) {
  return validUntil < today
    ? {field: 'validUntil', message: 'Choose today or a later date'}
    : null;
}
