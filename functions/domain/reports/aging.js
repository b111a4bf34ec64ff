import {groupBy, sumBy} from '../collections.js';
import {countDaysBetween} from '../dates/calendar.js';
import {getBalanceDue, isInvoiceUnpaid} from '../invoices/status.js';

const AGING_BUCKETS = [
  {value: 'notDue', label: 'Not yet due', maxDaysOverdue: 0},
  {value: 'upTo30', label: '1–30 days', maxDaysOverdue: 30},
  {value: 'upTo60', label: '31–60 days', maxDaysOverdue: 60},
  {value: 'upTo90', label: '61–90 days', maxDaysOverdue: 90},
  {value: 'over90', label: 'Over 90 days', maxDaysOverdue: Infinity},
];

/**
 * Returns the unpaid invoices in buckets of `{value, label, documents, amount}`:
 * first those not yet due, then the overdue ones by age.
 */
export function groupInvoicesByAge(invoices, today) {
  const unpaidInvoices = invoices
    .filter(isInvoiceUnpaid)
    .sort((first, second) => (first.dueDate < second.dueDate ? -1 : 1));
  const invoicesByBucket = groupBy(unpaidInvoices, ({dueDate}) => {
    const daysOverdue = countDaysBetween(dueDate, today);
    return AGING_BUCKETS.find(bucket => daysOverdue <= bucket.maxDaysOverdue);
  });
  return AGING_BUCKETS.map(bucket => {
    const {value, label} = bucket;
    const documents = invoicesByBucket.get(bucket) ?? [];
    return {value, label, documents, amount: sumBy(documents, getBalanceDue)};
  });
}

/** Returns the `{documents, amount}` of `buckets` together, earliest due date first. */
export function mergeAgingBuckets(buckets) {
  return {
    documents: [...buckets].reverse().flatMap(bucket => bucket.documents),
    amount: sumBy(buckets, bucket => bucket.amount),
  };
}
