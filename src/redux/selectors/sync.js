import {listPulledTables} from '../sync/tables';

export const selectSyncQueue = state => state.outbox.syncQueue;

export const selectPendingOpCount = state => state.outbox.syncQueue.length;

export const selectRejectedOps = state => state.outbox.rejectedOps;

export const selectHasStorageError = state => state.device.hasStorageError;

/** Estimates the server's time from the device clock and its measured offset. */
export function selectServerTime(state, clock) {
  return clock.now() + state.device.clockOffsetMs;
}

export function selectIsFirstPullComplete(state, role) {
  return listPulledTables(role).every(table => table in state.cursors);
}
