import {epochMsSchema} from '../../domain/schemas/fields.js';
import {signOffSchema} from '../../domain/schemas/workOrder.js';
import {canReadWorkOrder} from '../../domain/workOrders/access.js';
import {storeSignature} from '../files/storeSignature.js';
import {updateRecord} from '../firestore/records.js';
import {parseInput} from '../operations/parseInput.js';
import {assertNotCompleted} from './assertNotCompleted.js';
import {prepareWorkOrderUpdate} from './prepareWorkOrder.js';
import {requireSubmittableWorkOrder} from './requireWorkOrder.js';

const payloadSchema = signOffSchema.extend({completedAt: epochMsSchema});

/** Completes the work order, even a cancelled one. The first sign-off is final. */
export function applySignOffOp(context, {recordId, payload}) {
  const {db, clock, member} = context;
  const {signerName, signature, completedAt} = parseInput(
    payloadSchema,
    payload,
  );
  const ref = db.doc(`workOrders/${recordId}`);

  return db.runTransaction(async transaction => {
    const workOrder = requireSubmittableWorkOrder(
      context,
      await transaction.get(ref),
    );
    const isAlreadyApplied =
      workOrder.status === 'completed' && workOrder.signerName === signerName;
    if (!isAlreadyApplied) {
      assertNotCompleted(workOrder);
      const signatureUrl = await storeSignature(db, transaction, {
        signature,
        businessId: member.businessId,
        scope: 'workOrder',
        workOrderId: recordId,
      });
      const fields = prepareWorkOrderUpdate(context, workOrder, {
        status: 'completed',
        signerName,
        signatureUrl,
        completedAt: Math.min(completedAt, clock.now()),
        updatedAt: payload.updatedAt,
      });
      updateRecord(transaction, ref, fields);
    }
    return canReadWorkOrder(member, workOrder) ? [ref] : [];
  });
}
