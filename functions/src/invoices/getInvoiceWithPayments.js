import {readRecord, requireRecord} from '../firestore/records.js';

/** Returns `{invoice, payments}`, including the reversed payments. */
export async function getInvoiceWithPayments(
  {db, business},
  transaction,
  invoiceId,
) {
  const invoice = requireRecord(
    await transaction.get(db.doc(`invoices/${invoiceId}`)),
    business.id,
  );
  const refs = (invoice.paymentIds ?? []).map(id => db.doc(`payments/${id}`));
  const snapshots = refs.length > 0 ? await transaction.getAll(...refs) : [];
  // `paymentIds` keeps the ids of the payments that moved to a duplicate.
  const payments = snapshots
    .map(readRecord)
    .filter(payment => payment.invoiceId === invoiceId);
  return {invoice, payments};
}
