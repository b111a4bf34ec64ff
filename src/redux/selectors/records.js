import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {isCreateOp} from '~domain/sync/syncOps';
import {
  changeTableRecords,
  getTableRecord,
  listTableRecords,
} from '../store/shards';
import {TABLES} from '../sync/tables';

/** Returns the server's version, without queued changes. */
export function selectStoredRecord(state, table, recordId) {
  return getTableRecord(state.records[table], recordId);
}

/** `{[table]: {[id]: record}}` for the records that the queue changes. */
export const selectUnsyncedRecords = createSelector(
  [state => state.records, state => state.outbox.syncQueue],
  (records, syncQueue) => {
    const unsyncedRecords = {};

    function applyChange({table, recordId, apply, newRecord}) {
      const record =
        unsyncedRecords[table]?.[recordId] ??
        getTableRecord(records[table], recordId) ??
        newRecord;
      if (record) {
        unsyncedRecords[table] ??= {};
        unsyncedRecords[table][recordId] = apply(record);
      }
    }

    for (const syncOp of syncQueue) {
      const {table, recordId} = syncOp;
      applyChange({
        table,
        recordId,
        apply: record => TABLES[table].applyOp(record, syncOp),
        newRecord: isCreateOp(syncOp) ? {id: recordId} : null,
      });
      const relatedChange = TABLES[table].getRelatedChange(syncOp);
      if (relatedChange) {
        applyChange(relatedChange);
      }
    }
    return unsyncedRecords;
  },
);

/** Returns the record with queued changes, or null if missing or deleted. */
export function selectRecord(state, table, recordId) {
  if (!recordId) {
    return null;
  }
  const record =
    selectUnsyncedRecords(state)[table]?.[recordId] ??
    selectStoredRecord(state, table, recordId);
  return record && !record.deletedAt ? record : null;
}

const listLiveRecords = weakMapMemoize((shards, unsyncedRecords = {}) =>
  listTableRecords(
    changeTableRecords(shards, Object.entries(unsyncedRecords)),
  ).filter(record => !record.deletedAt),
);

/** Returns a table's live records with queued changes, in no defined order. */
export function selectRecords(state, table) {
  return listLiveRecords(
    state.records[table],
    selectUnsyncedRecords(state)[table],
  );
}

export function selectIsUnsynced(state, table, recordId) {
  return Boolean(selectUnsyncedRecords(state)[table]?.[recordId]);
}
