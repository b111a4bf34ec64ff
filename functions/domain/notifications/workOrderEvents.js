import {isWorkOrderOpen} from '../workOrders/listing.js';

function listActiveAssigneeIds(workOrder) {
  return workOrder && isWorkOrderOpen(workOrder) ? workOrder.assigneeIds : [];
}

/**
 * Returns `{kind, recipientIds}` for each way in which a write changes someone's
 * schedule. `before` is null for a new work order.
 */
export function listAssigneeEvents(before, after) {
  const previousIds = listActiveAssigneeIds(before);
  const currentIds = listActiveAssigneeIds(after);
  const isMoved = before?.start !== after.start || before?.end !== after.end;

  const recipientIdsByKind = {
    work_order_assigned: currentIds.filter(id => !previousIds.includes(id)),
    work_order_moved: currentIds.filter(
      id => isMoved && previousIds.includes(id),
    ),
    work_order_unassigned: previousIds.filter(
      id => !after.assigneeIds.includes(id),
    ),
    work_order_cancelled: previousIds.filter(
      id => after.status === 'cancelled' && after.assigneeIds.includes(id),
    ),
  };
  return Object.entries(recipientIdsByKind)
    .filter(([, recipientIds]) => recipientIds.length > 0)
    .map(([kind, recipientIds]) => ({kind, recipientIds}));
}
