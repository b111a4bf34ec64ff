import {readRecord} from '../firestore/records.js';

/** Deleting a draft leaves the `invoiceId` of its quote and work order set. */
export async function hasLiveInvoice(db, transaction, {invoiceId}) {
  const invoice =
    invoiceId &&
    readRecord(await transaction.get(db.doc(`invoices/${invoiceId}`)));
  return Boolean(invoice);
}
