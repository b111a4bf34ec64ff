import {updateRecord} from '../firestore/records.js';
import {reconcilePendingCheckouts} from './reconcilePendingCheckouts.js';

/** Writes `changes` to the business, and expires the checkouts that they outdate. */
export async function updatePaymentSettings(context, changes) {
  const {db, business} = context;
  const batch = db.batch();
  updateRecord(batch, db.doc(`businesses/${business.id}`), changes);
  await batch.commit();
  await reconcilePendingCheckouts(context);
}
