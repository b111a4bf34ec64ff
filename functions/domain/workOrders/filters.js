import {
  filterUninvoicedWorkOrders,
  filterWorkOrdersByDate,
  searchWorkOrders,
  sortWorkOrders,
} from './listing.js';

/** Returns the list's filters as `{value, label, entries}`, where `entries` match `query`. */
export function buildWorkOrderFilters({
  workOrders,
  invoices,
  query,
  isOwner,
  today,
  timeZone,
}) {
  const matches = sortWorkOrders(searchWorkOrders(workOrders, query));
  const createStatusFilter = (value, label) => ({
    value,
    label,
    entries: matches.filter(({status}) => status === value),
  });
  return [
    {value: 'all', label: 'All', entries: matches},
    {
      value: 'today',
      label: 'Today',
      entries: filterWorkOrdersByDate(matches, today, timeZone),
    },
    isOwner && {
      value: 'uninvoiced',
      label: 'Not invoiced',
      entries: filterUninvoicedWorkOrders(matches, invoices),
    },
    createStatusFilter('scheduled', 'Scheduled'),
    createStatusFilter('in_progress', 'In progress'),
    createStatusFilter('completed', 'Completed'),
    createStatusFilter('cancelled', 'Cancelled'),
  ].filter(Boolean);
}
