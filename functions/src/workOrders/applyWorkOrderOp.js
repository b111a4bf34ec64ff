import {
  newWorkOrderSchema,
  workOrderEditSchema,
} from '../../domain/schemas/workOrder.js';
import {getOpChanges, isCreateOp} from '../../domain/sync/syncOps.js';
import {isCrewEdit} from '../../domain/workOrders/access.js';
import {
  createRecord,
  requireRecord,
  updateRecord,
} from '../firestore/records.js';
import {assertOwnerRole} from '../operations/authorizeCaller.js';
import {parseInput} from '../operations/parseInput.js';
import {assertNotDeletion} from '../sync/applyContentOp.js';
import {applySignOffOp} from './applySignOffOp.js';
import {assertNotCompleted} from './assertNotCompleted.js';
import {
  prepareNewWorkOrder,
  prepareWorkOrderUpdate,
} from './prepareWorkOrder.js';
import {requireAssignedWorkOrder} from './requireWorkOrder.js';

function createWorkOrder(context, transaction, {snapshot, payload}) {
  assertOwnerRole(context.member);
  if (snapshot.exists) {
    requireRecord(snapshot, context.member.businessId);
    return;
  }
  const content = parseInput(newWorkOrderSchema, payload);
  const workOrder = prepareNewWorkOrder(context, content, payload);
  createRecord(transaction, snapshot.ref, workOrder);
}

function editWorkOrder(context, transaction, {snapshot, payload}) {
  const workOrder = requireAssignedWorkOrder(context, snapshot);
  const edit = parseInput(workOrderEditSchema, payload);
  if (!isCrewEdit(edit)) {
    assertOwnerRole(context.member);
  }
  if (edit.status === 'cancelled') {
    assertNotCompleted(workOrder);
  }
  const fields = prepareWorkOrderUpdate(context, workOrder, {
    ...edit,
    updatedAt: payload.updatedAt,
  });
  updateRecord(transaction, snapshot.ref, fields);
}

export async function applyWorkOrderOp(context, syncOp) {
  const {db} = context;
  const {recordId, payload} = syncOp;
  assertNotDeletion({id: recordId}, getOpChanges(syncOp));
  if (payload.status === 'completed') {
    return applySignOffOp(context, syncOp);
  }

  const ref = db.doc(`workOrders/${recordId}`);
  const writeWorkOrder = isCreateOp(syncOp) ? createWorkOrder : editWorkOrder;
  await db.runTransaction(async transaction => {
    const snapshot = await transaction.get(ref);
    writeWorkOrder(context, transaction, {snapshot, payload});
  });
  return [ref];
}
