import {readRecord} from '../firestore/records.js';

export function getCheckoutRef(db, checkoutId) {
  return db.collection('checkoutSessions').doc(checkoutId);
}

export async function getCheckout(db, checkoutId) {
  return readRecord(await getCheckoutRef(db, checkoutId).get());
}

/** Returns `{invoice, business}`. `reader` is `db` or a transaction. */
export async function getInvoiceAndBusiness(
  db,
  {invoiceId, businessId},
  reader = db,
) {
  const snapshots = await reader.getAll(
    db.doc(`invoices/${invoiceId}`),
    db.doc(`businesses/${businessId}`),
  );
  const [invoice, business] = snapshots.map(readRecord);
  return {invoice, business};
}
