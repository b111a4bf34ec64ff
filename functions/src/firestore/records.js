import {FieldValue} from 'firebase-admin/firestore';
import {OperationError} from '../operations/OperationError.js';

/** Converts an existing document, including a tombstone, to a plain record. */
export function convertSnapshotToRecord(snapshot) {
  const {syncedAt, ...fields} = snapshot.data();
  return {...fields, id: snapshot.id, syncedAt: syncedAt?.toMillis() ?? null};
}

/** Returns null for a missing or deleted document. */
export function readRecord(snapshot) {
  const isLive = snapshot.exists && !snapshot.get('deletedAt');
  return isLive ? convertSnapshotToRecord(snapshot) : null;
}

export function readRecords(querySnapshot) {
  return querySnapshot.docs.map(readRecord).filter(Boolean);
}

/** Another business's record is reported as not found. */
export function requireRecord(snapshot, businessId) {
  const record = readRecord(snapshot);
  if (record?.businessId !== businessId) {
    throw new OperationError(
      'not-found',
      `${snapshot.ref.path} does not exist in businessId ${businessId}`,
    );
  }
  return record;
}

export function queryByBusiness(db, table, businessId) {
  return db.collection(table).where('businessId', '==', businessId);
}

// Phones pull by `syncedAt`, so every write to a record that they read goes
// through one of the functions below. `writer` is a transaction or a batch.

/** `fields` must include `businessId` and `createdAt`. */
export function createRecord(writer, ref, fields) {
  writer.create(ref, {
    updatedAt: fields.createdAt,
    ...fields,
    syncedAt: FieldValue.serverTimestamp(),
  });
}

/** Only a SyncOp changes `updatedAt`: a server action must not discard an edit. */
export function updateRecord(writer, ref, changes) {
  writer.update(ref, {...changes, syncedAt: FieldValue.serverTimestamp()});
}
