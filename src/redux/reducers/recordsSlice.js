import {createAction} from '@reduxjs/toolkit';
import {changeTableRecords, getTableRecord} from '../store/shards';

/** Payload: `{table, records}`. */
export const recordsReceived = createAction('records/received');

/** Payload: `{table, recordIds}`, for records that the member may no longer read. */
export const recordsRemoved = createAction('records/removed');

/** Snapshots and replay responses can arrive in either order. */
function isNewerVersion(record, storedRecord) {
  // An edit that waited for a lock can have the earlier `syncedAt`.
  if (!storedRecord || record.updatedAt > storedRecord.updatedAt) {
    return true;
  }
  // A record that this phone wrote has no `syncedAt` until its snapshot arrives.
  if (!record.syncedAt) {
    return false;
  }
  if (!storedRecord.syncedAt) {
    return record.updatedAt === storedRecord.updatedAt;
  }
  return record.syncedAt >= storedRecord.syncedAt;
}

function changeTable(state, table, changes) {
  return changes.length === 0
    ? state
    : {...state, [table]: changeTableRecords(state[table], changes)};
}

/**
 * The server's version of each table, including tombstones. It does not use
 * `createSlice`, because Immer would traverse and freeze every record.
 */
export default function recordsReducer(state = {}, action) {
  if (recordsReceived.match(action)) {
    const {table, records} = action.payload;
    const newerRecords = records.filter(record =>
      isNewerVersion(record, getTableRecord(state[table], record.id)),
    );
    return changeTable(
      state,
      table,
      newerRecords.map(record => [record.id, record]),
    );
  }
  if (recordsRemoved.match(action)) {
    const {table, recordIds} = action.payload;
    return changeTable(
      state,
      table,
      recordIds.map(recordId => [recordId, undefined]),
    );
  }
  return state;
}
