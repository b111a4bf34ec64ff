import {isBookedDuring} from '../schedule/conflicts.js';
import {getDayRange} from '../schedule/ranges.js';
import {filterByQuery} from '../search.js';

export function isWorkOrderOpen({status}) {
  return status === 'scheduled' || status === 'in_progress';
}

/** Returns the open work orders, earliest first, and then the rest, latest first. */
export function sortWorkOrders(workOrders) {
  const byStart = [...workOrders].sort(
    (first, second) => first.start - second.start,
  );
  return [
    ...byStart.filter(isWorkOrderOpen),
    ...byStart.filter(workOrder => !isWorkOrderOpen(workOrder)).reverse(),
  ];
}

export function filterWorkOrdersByDate(workOrders, date, timeZone) {
  const interval = getDayRange(date, timeZone);
  return workOrders.filter(workOrder => isBookedDuring(workOrder, interval));
}

/** Keeps the completed work orders that have none of the live `invoices`. */
export function filterUninvoicedWorkOrders(workOrders, invoices) {
  const invoiceIds = new Set(invoices.map(invoice => invoice.id));
  return workOrders.filter(
    ({status, invoiceId}) =>
      status === 'completed' && !invoiceIds.has(invoiceId),
  );
}

/** Keeps those whose title, client name and address contain every word of `query`. */
export function searchWorkOrders(workOrders, query) {
  return filterByQuery(
    workOrders,
    query,
    ({title, clientName, address}) => `${title} ${clientName} ${address}`,
  );
}
