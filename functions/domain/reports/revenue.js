// A revenue entry is `{id, kind, payment, amount, feeAmount, occurredAt}`, where
// `kind` is `payment` or `refund`. A period's revenue is the sum of `amount`.
import {groupBy, sumBy} from '../collections.js';
import {getRangeInstants} from '../dates/calendar.js';
import {isPaymentActive} from '../invoices/payments.js';
import {splitRangeByMonth} from './dateRanges.js';

/** A refund of only the client fee has `amount` 0. */
function listRefundEntries(payment) {
  return payment.refunds.map(({id, amount, feeAmount, refundedAt}) => ({
    id,
    kind: 'refund',
    payment,
    amount: -amount,
    feeAmount: -feeAmount,
    occurredAt: refundedAt,
  }));
}

/** Returns the entries of the payments that are not reversed, oldest first. */
export function listRevenueEntries(payments) {
  const entries = [];
  for (const payment of payments.filter(isPaymentActive)) {
    const {id, amount, feeAmount, paidAt} = payment;
    entries.push({
      id,
      kind: 'payment',
      payment,
      amount,
      feeAmount,
      occurredAt: paidAt,
    });
    if (payment.refunds?.length > 0) {
      entries.push(...listRefundEntries(payment));
    }
  }
  return entries.sort((first, second) => first.occurredAt - second.occurredAt);
}

export function sumRevenue(entries) {
  return sumBy(entries, entry => entry.amount);
}

/** Returns the index of the first entry at or after `epochMs`, by binary search. */
function findEntryIndex(entries, epochMs) {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (entries[middle].occurredAt < epochMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * `entries` must be oldest first. Compares instants, because converting each
 * entry to a local date calls into native code on Hermes.
 */
export function sliceRevenueEntries(entries, range, timeZone) {
  const {start, end} = getRangeInstants(range, timeZone);
  return entries.slice(
    findEntryIndex(entries, start),
    findEntryIndex(entries, end),
  );
}

/** Returns `{range, amount}` for every month of `range`. */
export function sumRevenueByMonth(entries, range, timeZone) {
  return splitRangeByMonth(range).map(monthRange => ({
    range: monthRange,
    amount: sumRevenue(sliceRevenueEntries(entries, monthRange, timeZone)),
  }));
}

/** Returns `{key, amount}` for each key of a payment, largest amount first. */
function rankRevenue(entries, getKey) {
  return [...groupBy(entries, entry => getKey(entry.payment))]
    .map(([key, group]) => ({key, amount: sumRevenue(group)}))
    .sort((first, second) => second.amount - first.amount);
}

export function sumRevenueByMethod(entries) {
  return rankRevenue(entries, payment => payment.method).map(
    ({key, amount}) => ({method: key, amount}),
  );
}

/** Returns `{clientId, amount}` for the clients with positive revenue. */
export function rankClients(entries, invoicesById) {
  return rankRevenue(
    entries,
    payment => invoicesById.get(payment.invoiceId)?.clientId,
  )
    .filter(({key, amount}) => key && amount > 0)
    .map(({key, amount}) => ({clientId: key, amount}));
}
