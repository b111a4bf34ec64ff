import {sumBy} from '../collections.js';
import {
  calculatePercentage,
  calculateTaxableSubtotal,
  calculateTotals,
} from '../money/totals.js';

// `invoices` are those with the quote's `quoteId`. The one that `quote.invoiceId`
// names is the final invoice, and the others are progress invoices.

export function listActiveInvoices(invoices) {
  return invoices.filter(invoice => invoice.status !== 'void');
}

export function listProgressInvoices(quote, invoices) {
  return listActiveInvoices(invoices).filter(({id}) => id !== quote.invoiceId);
}

export function isDraft(invoice) {
  return invoice.status === 'draft';
}

export function hasFinalDraft(quote, invoices) {
  return invoices.filter(isDraft).some(({id}) => id === quote.invoiceId);
}

/** Splits a document's subtotal. At a rate of 0, all of it is non-taxable. */
export function calculateShares({lineItems, taxRatePct}) {
  const {subtotal} = calculateTotals({lineItems, taxRatePct});
  const taxable = taxRatePct > 0 ? calculateTaxableSubtotal(lineItems) : 0;
  return {taxable, nonTaxable: subtotal - taxable};
}

/** Returns a line for each of the two shares that is not zero. */
export function buildShareLines({taxable, nonTaxable}, {id, description}) {
  const shares = [
    {label: 'taxable', unitPrice: taxable, taxable: true},
    {label: 'non-taxable', unitPrice: nonTaxable, taxable: false},
  ].filter(share => share.unitPrice !== 0);

  return shares.map(({label, ...share}, sort) => ({
    ...share,
    id: `${id}-${label}`,
    description: shares.length > 1 ? `${description} (${label})` : description,
    qty: 1,
    sort,
  }));
}

/** Returns `{taxable, nonTaxable, subtotal}`, before tax, that `invoices` leave. */
export function calculateRemainingShares(quote, invoices) {
  const quoted = calculateShares(quote);
  const invoiced = calculateShares({
    lineItems: listActiveInvoices(invoices).flatMap(({lineItems}) => lineItems),
    taxRatePct: quote.taxRatePct,
  });
  const taxable = quoted.taxable - invoiced.taxable;
  const nonTaxable = quoted.nonTaxable - invoiced.nonTaxable;
  return {taxable, nonTaxable, subtotal: taxable + nonTaxable};
}

function isExceeded({taxable, subtotal}) {
  return taxable < 0 || subtotal < 0;
}

/** Returns the total, with tax, of an invoice for the remaining shares. */
export function calculateRemainingAmount(quote, invoices) {
  const shares = calculateRemainingShares(quote, invoices);
  return isExceeded(shares)
    ? 0
    : shares.subtotal + calculatePercentage(shares.taxable, quote.taxRatePct);
}

/**
 * A draft counts as invoiced, and a void invoice's payments count as paid.
 * `roundingAmount` is what rounding the tax per invoice adds to the quote's total.
 * `excessAmount` is what the invoices' lines add to it, with tax.
 */
export function summarizeBilling(quote, invoices) {
  const invoicedAmount = sumBy(
    listActiveInvoices(invoices),
    ({total}) => total,
  );
  const remainingAmount = calculateRemainingAmount(quote, invoices);
  const difference = invoicedAmount + remainingAmount - quote.total;
  const hasExcess = isExceeded(calculateRemainingShares(quote, invoices));
  return {
    invoicedAmount,
    paidAmount: sumBy(invoices, invoice => invoice.amountPaid),
    remainingAmount,
    roundingAmount: hasExcess ? 0 : difference,
    excessAmount: hasExcess ? Math.max(difference, 0) : 0,
  };
}
