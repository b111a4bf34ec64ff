import {createRecord, updateRecord} from '../firestore/records.js';
import {updateInvoice} from '../invoices/updateInvoice.js';

const DEFAULT_PAYMENT_FIELDS = {
  feeAmount: 0,
  note: '',
  recordedBy: null,
  reversedAt: null,
  processorRef: null,
  refunds: [],
};

/**
 * Creates `payment` for an invoice in any status. It only writes: in the same
 * transaction the caller has checked that `payment.id` is unused, and has called
 * `getInvoiceWithPayments`.
 */
export function recordPayment(
  context,
  transaction,
  {invoice, payments, payment},
) {
  const {db, clock, business} = context;
  const {id, ...fields} = payment;

  createRecord(transaction, db.doc(`payments/${id}`), {
    ...DEFAULT_PAYMENT_FIELDS,
    ...fields,
    businessId: business.id,
    invoiceId: invoice.id,
    createdAt: clock.now(),
  });
  if (!business.currencyLocked) {
    updateRecord(transaction, db.doc(`businesses/${business.id}`), {
      currencyLocked: true,
    });
  }
  updateInvoice(context, transaction, {
    invoice,
    payments: [...payments, payment],
    changes: {paymentIds: [...(invoice.paymentIds ?? []), id]},
  });
}
