import {createSelector} from '@reduxjs/toolkit';
import {isCreateOp} from '~domain/sync/syncOps';
import {selectRejectedOps, selectSyncQueue} from './sync';

const selectUploads = state => state.uploads;

export function selectUpload(state, id) {
  return state.uploads.find(upload => upload.id === id) ?? null;
}

export const selectFailedUploads = createSelector([selectUploads], uploads =>
  uploads.filter(upload => upload.error),
);

function listPendingUploadsWithoutOp(uploads, syncOps) {
  const recordIds = new Set(syncOps.map(syncOp => syncOp.recordId));
  return uploads.filter(({id, error}) => !error && !recordIds.has(id));
}

/** An upload waits for its record, which follows a work order made offline. */
export const selectReadyUploads = createSelector(
  [selectUploads, selectSyncQueue, selectRejectedOps],
  (uploads, syncQueue, rejectedOps) =>
    listPendingUploadsWithoutOp(
      uploads,
      [...syncQueue, ...rejectedOps].filter(isCreateOp),
    ),
);

/** A queued record and its pending upload count as one change. */
export const selectPendingChangeCount = createSelector(
  [selectUploads, selectSyncQueue],
  (uploads, syncQueue) =>
    syncQueue.length + listPendingUploadsWithoutOp(uploads, syncQueue).length,
);
