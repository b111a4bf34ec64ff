import {newWorkOrderSchema} from '../../domain/schemas/workOrder.js';
import {getOpChanges, isCreateOp} from '../../domain/sync/syncOps.js';
import {createRecord, requireRecord} from '../firestore/records.js';
import {assertOwnerRole} from '../operations/authorizeCaller.js';
import {parseInput} from '../operations/parseInput.js';
import {assertNotDeletion} from '../sync/applyContentOp.js';
import {applyEditOp} from './applyEditOp.js';
import {applySignOffOp} from './applySignOffOp.js';
import {prepareNewWorkOrder} from './prepareWorkOrder.js';

function applyCreateOp(context, {recordId, payload}) {
  const {db, member} = context;
  assertOwnerRole(member);
  const ref = db.doc(`workOrders/${recordId}`);

  return db.runTransaction(async transaction => {
    const snapshot = await transaction.get(ref);
    if (snapshot.exists) {
      requireRecord(snapshot, member.businessId);
    } else {
      const content = parseInput(newWorkOrderSchema, payload);
      const workOrder = prepareNewWorkOrder(context, content, payload);
      createRecord(transaction, ref, workOrder);
    }
    return [ref];
  });
}

export function applyWorkOrderOp(context, syncOp) {
  assertNotDeletion({id: syncOp.recordId}, getOpChanges(syncOp));
  if (syncOp.payload.status === 'completed') {
    return applySignOffOp(context, syncOp);
  }
  return isCreateOp(syncOp)
    ? applyCreateOp(context, syncOp)
    : applyEditOp(context, syncOp);
}
