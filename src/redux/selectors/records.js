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

/**
 * Returns undefined if `record` is missing and `syncOp` does not create it. The
 * memoization keeps a record's identity while other ops enter or leave the queue.
 */
const applyQueuedOp = weakMapMemoize((syncOp, record) =>
  record || isCreateOp(syncOp)
    ? TABLES[syncOp.table].applyOp(record ?? {id: syncOp.recordId}, syncOp)
    : undefined,
);

/** `{[table]: {[id]: record}}` for the records that the queue changes. */
export const selectUnsyncedRecords = createSelector(
  [state => state.records, state => state.outbox.syncQueue],
  (records, syncQueue) => {
    const unsyncedRecords = {};

    function applyChange({table, recordId}, apply) {
      const record = apply(
        unsyncedRecords[table]?.[recordId] ??
          getTableRecord(records[table], recordId),
      );
      if (record) {
        unsyncedRecords[table] ??= {};
        unsyncedRecords[table][recordId] = record;
      }
    }

    for (const syncOp of syncQueue) {
      applyChange(syncOp, record => applyQueuedOp(syncOp, record));
      const relatedChange = TABLES[syncOp.table].getRelatedChange(syncOp);
      if (relatedChange) {
        applyChange(
          relatedChange,
          record => record && relatedChange.apply(record),
        );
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
