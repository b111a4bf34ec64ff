import {isPaymentActive} from '../../domain/invoices/payments.js';
import {requireRecord, updateRecord} from '../firestore/records.js';
import {getInvoiceWithPayments} from '../invoices/getInvoiceWithPayments.js';
import {updateInvoice} from '../invoices/updateInvoice.js';
import {OperationError} from '../operations/OperationError.js';

/** Marks a manual payment as reversed. A repeated call changes nothing. */
export async function reversePayment(context, {paymentId}) {
  const {db, clock, business} = context;
  const paymentRef = db.doc(`payments/${paymentId}`);

  await db.runTransaction(async transaction => {
    const payment = requireRecord(
      await transaction.get(paymentRef),
      business.id,
    );
    if (payment.method === 'online') {
      throw new OperationError(
        'online-payment',
        `paymentId ${paymentId} has method online`,
      );
    }
    if (!isPaymentActive(payment)) {
      return;
    }
    const {invoice, payments} = await getInvoiceWithPayments(
      context,
      transaction,
      payment.invoiceId,
    );
    updateRecord(transaction, paymentRef, {reversedAt: clock.now()});
    updateInvoice(context, transaction, {
      invoice,
      payments: payments.filter(({id}) => id !== paymentId),
    });
  });
}
