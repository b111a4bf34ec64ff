import {pickFields} from '../../domain/collections.js';
import {calculateDocumentTotals} from '../../domain/documents/pricing.js';
import {calculatePaymentFields} from '../../domain/invoices/payments.js';
import {invoiceSchema} from '../../domain/schemas/document.js';
import {createRecord, updateRecord} from '../firestore/records.js';

const COPIED_FIELDS = [
  ...Object.keys(invoiceSchema.shape),
  'businessId',
  'quoteId',
  'workOrderId',
];

/** Creates the draft that replaces `invoice`, and moves `payments` to it. */
export function createDuplicateDraft(
  {db, clock, member, business},
  transaction,
  {invoice, payments, duplicateId},
) {
  const draft = {
    ...pickFields(invoice, COPIED_FIELDS),
    ...(invoice.quoteId && {taxRatePct: invoice.taxRatePct}),
    status: 'draft',
    paymentIds: payments.map(payment => payment.id),
    ownerId: member.id,
    createdAt: clock.now(),
  };
  createRecord(transaction, db.doc(`invoices/${duplicateId}`), {
    ...draft,
    ...calculateDocumentTotals(draft, business),
    ...calculatePaymentFields(draft, payments),
  });
  for (const payment of payments) {
    updateRecord(transaction, db.doc(`payments/${payment.id}`), {
      invoiceId: duplicateId,
    });
  }
}
