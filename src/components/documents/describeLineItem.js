import {isDiscount} from '~domain/documents/lineItems';
import {formatMoney, formatQuantity} from '~domain/money/format';
import {calculateLineTotal} from '~domain/money/totals';
import {joinDetails} from '~domain/text';

/** Returns the `{detail, amount}` of a line's row. */
export function describeLineItem(lineItem, {business, hasTax}) {
  const {qty, unitPrice, taxable} = lineItem;
  const amount = formatMoney(calculateLineTotal(lineItem), business);
  if (isDiscount(lineItem) && qty === 1) {
    const taxText = taxable ? 'before tax' : 'after tax';
    return {amount, detail: `Taken off ${hasTax ? taxText : 'the total'}`};
  }
  const detail = joinDetails(
    `${formatQuantity(qty, business)} × ${formatMoney(unitPrice, business)}`,
    hasTax && (taxable ? 'Taxable' : 'No tax'),
  );
  return {amount, detail};
}
