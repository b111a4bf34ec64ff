import {getClientContactFields} from './form.js';
import {isWorkOrderOpen} from './listing.js';

/** Keeps the open work orders of `client` whose copy of its contact fields differs. */
export function filterByOutdatedContact(workOrders, client) {
  const contactEntries = Object.entries(getClientContactFields(client));
  return workOrders.filter(
    workOrder =>
      workOrder.clientId === client.id &&
      isWorkOrderOpen(workOrder) &&
      contactEntries.some(([field, value]) => workOrder[field] !== value),
  );
}
