import {formatMoney} from '../money/format.js';
import {
  calculateRemainingShares,
  isDraft,
  listProgressInvoices,
} from './billing.js';
import {hasCurrentDeductions} from './deductions.js';

/** Other drafts do not count: each is checked when it is sent. */
function findExcess({invoice, quote, invoices, business}) {
  const {subtotal, taxable} = calculateRemainingShares(quote, [
    ...invoices.filter(other => !isDraft(other)),
    invoice,
  ]);
  const createConflict = (code, remainder) => ({
    code,
    details: {excessText: formatMoney(-remainder, business)},
  });
  if (subtotal < 0) {
    return createConflict('quote-exceeded', subtotal);
  }
  // The final invoice would have a negative tax.
  return taxable < 0 ? createConflict('taxable-share-exceeded', taxable) : null;
}

/**
 * Returns the `{code, details}` that prevents sending the draft `invoice` of
 * `quote`, or null. A final invoice that deducts nothing has no limit.
 */
export function findBillingConflict({invoice, quote, invoices, business}) {
  if (invoice.id === quote.invoiceId) {
    const progressInvoices = listProgressInvoices(quote, invoices);
    if (progressInvoices.some(isDraft)) {
      return {code: 'progress-draft-unsent'};
    }
    if (!hasCurrentDeductions(invoice.lineItems, progressInvoices)) {
      return {code: 'deductions-outdated'};
    }
    if (progressInvoices.length === 0) {
      return null;
    }
  }
  return findExcess({invoice, quote, invoices, business});
}
