import {randomUUID} from 'node:crypto';
import {
  convertSnapshotToRecord,
  createRecord,
  updateRecord,
} from '~server/firestore/records';

/** Returns the stored record, including a tombstone, or null. */
export async function getTestRecord({db}, table, id) {
  const snapshot = await db.doc(`${table}/${id}`).get();
  return snapshot.exists ? convertSnapshotToRecord(snapshot) : null;
}

export async function listTestRecords({db}, table, businessId) {
  const {docs} = await db
    .collection(table)
    .where('businessId', '==', businessId)
    .get();
  return docs.map(convertSnapshotToRecord);
}

/** Stores `fields` without validation, and returns the stored record. */
export async function createTestRecord(
  context,
  table,
  {id = randomUUID(), ...fields},
) {
  const {db, clock} = context;
  const batch = db.batch();
  createRecord(batch, db.doc(`${table}/${id}`), {
    createdAt: clock.now(),
    ...fields,
  });
  await batch.commit();
  return getTestRecord(context, table, id);
}

export async function updateTestRecord(context, table, id, changes) {
  const batch = context.db.batch();
  updateRecord(batch, context.db.doc(`${table}/${id}`), changes);
  await batch.commit();
  return getTestRecord(context, table, id);
}
