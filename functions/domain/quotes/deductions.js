import {assignSortIndexes} from '../documents/lineItems.js';
import {calculateLineTotal} from '../money/totals.js';
import {buildShareLines, calculateShares} from './billing.js';

/** Distinguishes a final invoice's deductions from its other lines. */
const DEDUCTION_ID_PREFIX = 'deduction-';

function isDeduction(lineItem) {
  return lineItem.id.startsWith(DEDUCTION_ID_PREFIX);
}

function buildDeductions(invoice) {
  const {taxable, nonTaxable} = calculateShares(invoice);
  return buildShareLines(
    {taxable: -taxable, nonTaxable: -nonTaxable},
    {
      id: `${DEDUCTION_ID_PREFIX}${invoice.id}`,
      description: `Less invoice ${invoice.number}`,
    },
  );
}

/** Replaces the deductions in `lineItems` with those of the issued `progressInvoices`. */
export function applyDeductions(lineItems, progressInvoices) {
  return assignSortIndexes([
    ...lineItems.filter(lineItem => !isDeduction(lineItem)),
    ...[...progressInvoices]
      .sort((first, second) => first.sentAt - second.sentAt)
      .flatMap(buildDeductions),
  ]);
}

/** Omits the description and the order, which the owner may change. */
function serializeDeductions(lineItems) {
  return lineItems
    .filter(isDeduction)
    .map(line => `${line.id}/${line.taxable}/${calculateLineTotal(line)}`)
    .sort()
    .join();
}

export function hasCurrentDeductions(lineItems, progressInvoices) {
  return (
    serializeDeductions(lineItems) ===
    serializeDeductions(progressInvoices.flatMap(buildDeductions))
  );
}
