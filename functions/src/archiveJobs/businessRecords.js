import {readRecord} from '../firestore/records.js';

export function queryBusinessRecords({db, business}, table) {
  return db.collection(table).where('businessId', '==', business.id);
}

/**
 * Returns `fields` of every live record in `table`. The query is streamed,
 * because a document snapshot takes several times the memory of its record.
 */
export function listBusinessRecords(context, table, fields) {
  return queryBusinessRecords(context, table)
    .select('deletedAt', ...fields)
    .stream()
    .map(readRecord)
    .filter(Boolean)
    .toArray();
}
