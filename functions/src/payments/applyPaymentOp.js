import {manualPaymentSchema} from '../../domain/schemas/payment.js';
import {isCreateOp} from '../../domain/sync/syncOps.js';
import {requireRecord} from '../firestore/records.js';
import {getInvoiceWithPayments} from '../invoices/getInvoiceWithPayments.js';
import {reconcilePendingCheckouts} from '../onlinePayments/reconcilePendingCheckouts.js';
import {OperationError} from '../operations/OperationError.js';
import {parseInput} from '../operations/parseInput.js';
import {recordPayment} from './recordPayment.js';

/** Records a manual payment. A mistake is corrected by `reversePayment`. */
export async function applyPaymentOp(context, syncOp) {
  const {db, member} = context;
  const paymentId = syncOp.recordId;
  if (syncOp.op === 'delete' || !isCreateOp(syncOp)) {
    throw new OperationError(
      'read-only',
      `paymentId ${paymentId} cannot be edited or deleted by a SyncOp`,
    );
  }
  const content = parseInput(manualPaymentSchema, syncOp.payload);
  const paymentRef = db.doc(`payments/${paymentId}`);

  const {invoiceId, hasOpenCheckout} = await db.runTransaction(
    async transaction => {
      const snapshot = await transaction.get(paymentRef);
      if (snapshot.exists) {
        return {
          invoiceId: requireRecord(snapshot, member.businessId).invoiceId,
        };
      }
      const {invoice, payments} = await getInvoiceWithPayments(
        context,
        transaction,
        content.invoiceId,
      );
      recordPayment(context, transaction, {
        invoice,
        payments,
        payment: {...content, id: paymentId, recordedBy: member.id},
      });
      return {
        invoiceId: invoice.id,
        hasOpenCheckout: invoice.checkout?.status === 'open',
      };
    },
  );
  if (hasOpenCheckout) {
    await reconcilePendingCheckouts(context, invoiceId);
  }
  return [paymentRef, db.doc(`invoices/${invoiceId}`)];
}
