import Big from 'big.js';
import {MAX_LINE_ITEM_COUNT} from '../limits.js';
import {formatMoney, formatQuantity} from '../money/format.js';
import {calculatePercentage} from '../money/totals.js';
import {
  buildShareLines,
  calculateRemainingAmount,
  calculateRemainingShares,
  listActiveInvoices,
} from './billing.js';

// A `portion` is `{unit, value}`: a percentage of the quote's total, or an
// amount with tax.

/** In minor units: bounds the rounding of one invoice's amount, share and tax. */
const MAX_ROUNDING_ERROR = 3;

const MAX_DEDUCTION_COUNT_PER_INVOICE = 2;

/** Percentages that add up to 100 leave no remainder, whatever was rounded. */
function getPortionAmount({quote, invoices, portion}) {
  if (portion.unit === 'amount') {
    return portion.value;
  }
  const amount = calculatePercentage(quote.total, portion.value);
  const remainingAmount = calculateRemainingAmount(quote, invoices);
  const tolerance = MAX_ROUNDING_ERROR * listActiveInvoices(invoices).length;
  return Math.abs(amount - remainingAmount) <= tolerance
    ? remainingAmount
    : amount;
}

/**
 * Splits `amount` in the ratio of the remaining shares, and exceeds neither. The
 * non-taxable share absorbs the rounding; without one, the total can differ by 1.
 */
function splitAmount(amount, {quote, invoices}) {
  const remaining = calculateRemainingShares(quote, invoices);
  const taxable = Big(remaining.taxable)
    .times(amount)
    .div(calculateRemainingAmount(quote, invoices))
    .round()
    .toNumber();
  const tax = calculatePercentage(taxable, quote.taxRatePct);
  const lowerBound = Math.min(0, remaining.nonTaxable);
  const upperBound = Math.min(
    Math.max(0, remaining.nonTaxable),
    remaining.subtotal - taxable,
  );
  return {
    taxable,
    nonTaxable: Math.min(
      Math.max(amount - taxable - tax, lowerBound),
      upperBound,
    ),
  };
}

/** A quote's first invoice is its deposit. */
export function isDepositNext(invoices) {
  return listActiveInvoices(invoices).length === 0;
}

/** Returns the issue that prevents invoicing `portion`, or null. */
export function findPortionIssue({quote, invoices, portion, business}) {
  const createIssue = message => ({field: 'value', message});
  const amount = getPortionAmount({quote, invoices, portion});
  const remainingAmount = calculateRemainingAmount(quote, invoices);
  if (remainingAmount === 0) {
    return createIssue('This quote is fully invoiced');
  }
  if (amount > remainingAmount) {
    return createIssue(
      `Only ${formatMoney(remainingAmount, business)} of this quote is left to invoice`,
    );
  }
  if (amount === 0) {
    return createIssue(`Invoice at least ${formatMoney(1, business)}`);
  }
  const deductionCount =
    MAX_DEDUCTION_COUNT_PER_INVOICE * (listActiveInvoices(invoices).length + 1);
  if (quote.lineItems.length + deductionCount > MAX_LINE_ITEM_COUNT) {
    return createIssue(
      `The final invoice would need more than ${MAX_LINE_ITEM_COUNT} lines. Invoice the rest in one go.`,
    );
  }
  return null;
}

/** Returns the lines that invoice `portion`, which has passed `findPortionIssue`. */
export function buildPortionLines({quote, invoices, portion, business}) {
  const amount = getPortionAmount({quote, invoices, portion});
  const label = isDepositNext(invoices) ? 'Deposit' : 'Progress payment';
  const quoteName = `quote ${quote.number}`;
  return buildShareLines(splitAmount(amount, {quote, invoices}), {
    id: 'portion',
    description:
      portion.unit === 'percent'
        ? `${label}, ${formatQuantity(portion.value, business)}% of ${quoteName}`
        : `${label} for ${quoteName}`,
  });
}
