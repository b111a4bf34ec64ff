import {workOrderEditSchema} from '../../domain/schemas/workOrder.js';
import {MAX_GROUP_OP_COUNT} from '../../domain/sync/syncOps.js';
import {canReadWorkOrder, isCrewEdit} from '../../domain/workOrders/access.js';
import {listSupersededGroups} from '../../domain/workOrders/merge.js';
import {updateRecord} from '../firestore/records.js';
import {assertOwnerRole} from '../operations/authorizeCaller.js';
import {OperationError} from '../operations/OperationError.js';
import {parseInput} from '../operations/parseInput.js';
import {assertNotCompleted} from './assertNotCompleted.js';
import {prepareWorkOrderUpdate} from './prepareWorkOrder.js';
import {requireSubmittableWorkOrder} from './requireWorkOrder.js';

/** A phone repeats at most one group after a lost response. */
const MAX_APPLIED_OP_ID_COUNT = 2 * MAX_GROUP_OP_COUNT;

/** Returns the field groups that lost. A repeated op has none. */
function writeEdit(context, transaction, {workOrder, edit, opId}) {
  const {appliedOpIds = []} = workOrder;
  if (appliedOpIds.includes(opId)) {
    return [];
  }
  if (edit.status === 'cancelled') {
    assertNotCompleted(workOrder);
  }
  const supersededGroups = listSupersededGroups(workOrder, edit);
  updateRecord(transaction, context.db.doc(`workOrders/${workOrder.id}`), {
    ...prepareWorkOrderUpdate(context, workOrder, edit),
    appliedOpIds:
      supersededGroups.length === 0
        ? [...appliedOpIds, opId].slice(-MAX_APPLIED_OP_ID_COUNT)
        : appliedOpIds,
  });
  return supersededGroups;
}

/**
 * Stores the fields that win last-write-wins. If any field loses, the op is
 * also rejected, so that the phone reports it and offers Retry.
 */
export async function applyEditOp(context, {id: opId, recordId, payload}) {
  const {db, member} = context;
  const changes = parseInput(workOrderEditSchema, payload);
  if (!isCrewEdit(changes)) {
    assertOwnerRole(member);
  }
  const edit = {...changes, updatedAt: payload.updatedAt};
  const ref = db.doc(`workOrders/${recordId}`);

  const {isReadable, supersededGroups} = await db.runTransaction(
    async transaction => {
      const workOrder = requireSubmittableWorkOrder(
        context,
        await transaction.get(ref),
      );
      return {
        isReadable: canReadWorkOrder(member, workOrder),
        supersededGroups: writeEdit(context, transaction, {
          workOrder,
          edit,
          opId,
        }),
      };
    },
  );
  if (supersededGroups.length > 0) {
    throw new OperationError(
      'stale-fields',
      `updatedAt ${edit.updatedAt} is older than ${supersededGroups.join(', ')} of ${ref.path}`,
      {groups: supersededGroups},
    );
  }
  return isReadable ? [ref] : [];
}
