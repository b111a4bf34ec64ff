import {
  canReadWorkOrder,
  canSubmitWork,
} from '../../domain/workOrders/access.js';
import {requireRecord} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';

function requireAccess({member, clock}, snapshot, hasAccess) {
  const workOrder = requireRecord(snapshot, member.businessId);
  if (!hasAccess(member, workOrder, clock.now())) {
    throw new OperationError(
      'not-assigned',
      `uid ${member.id} is not assigned to workOrderId ${workOrder.id}`,
    );
  }
  return workOrder;
}

/** Returns the work order to the owner role and to its assignees. */
export function requireAssignedWorkOrder(context, snapshot) {
  return requireAccess(context, snapshot, canReadWorkOrder);
}

/** Also accepts a former assignee within UNASSIGNMENT_GRACE_PERIOD_MS. */
export function requireSubmittableWorkOrder(context, snapshot) {
  return requireAccess(context, snapshot, canSubmitWork);
}
