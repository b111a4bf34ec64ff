import {queryByBusiness, readRecord} from '../firestore/records.js';

/**
 * Returns `fields` of every live record in `table`. The query is streamed,
 * because a document snapshot takes several times the memory of its record.
 */
export function listBusinessRecords({db, business}, table, fields) {
  return queryByBusiness(db, table, business.id)
    .select('deletedAt', ...fields)
    .stream()
    .map(readRecord)
    .filter(Boolean)
    .toArray();
}
