import {calculateTotals} from '../money/totals.js';

/** A draft follows the business's rate, unless it was made from a quote. */
export function getTaxRatePct(document, business) {
  return document.taxRatePct ?? business.taxRatePct;
}

/** A draft's stored totals are stale once the business's rate changes. */
export function calculateDocumentTotals(document, business) {
  return calculateTotals({
    lineItems: document.lineItems,
    taxRatePct: getTaxRatePct(document, business),
  });
}
