import Big from 'big.js';
import {sumBy} from '../collections.js';

export const CLIENT_FEE_PCT = 0.5;

/** Rounds half away from zero. Adding 0 turns -0 into 0. */
function roundToInteger(decimal) {
  return decimal.round(0, Big.roundHalfUp).toNumber() + 0;
}

export function calculatePercentage(amount, percentage) {
  return roundToInteger(Big(amount).times(percentage).div(100));
}

export function calculateLineTotal({qty, unitPrice}) {
  return roundToInteger(Big(qty).times(unitPrice));
}

export function calculateTaxableSubtotal(lineItems) {
  return sumBy(
    lineItems.filter(lineItem => lineItem.taxable),
    calculateLineTotal,
  );
}

/** Rounds each line, then rounds the tax once on the taxable lines' sum. */
export function calculateTotals({lineItems, taxRatePct}) {
  const subtotal = sumBy(lineItems, calculateLineTotal);
  const tax = calculatePercentage(
    calculateTaxableSubtotal(lineItems),
    taxRatePct,
  );
  return {subtotal, tax, total: subtotal + tax};
}

export function calculateClientFee(balanceDue) {
  return calculatePercentage(balanceDue, CLIENT_FEE_PCT);
}
