import {createSlice, original} from '@reduxjs/toolkit';
import {canMergeOps} from '../sync/tables';

function removeOp(syncOps, opId) {
  const index = syncOps.findIndex(syncOp => syncOp.id === opId);
  return index === -1 ? null : syncOps.splice(index, 1)[0];
}

/** The user's changes that the server does not have. */
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {syncQueue: [], rejectedOps: []},
  reducers: {
    opEnqueued({syncQueue}, {payload: syncOp}) {
      const lastOp = syncQueue.at(-1);
      if (lastOp && canMergeOps(lastOp, syncOp)) {
        Object.assign(lastOp.payload, syncOp.payload);
      } else {
        syncQueue.push(syncOp);
      }
    },
    // Keeps the capped `updatedAt`, so that a resent op is not a newer edit.
    opsSent({syncQueue}, {payload: {syncOps}}) {
      syncOps.forEach(({payload}, index) => {
        syncQueue[index].isSent = true;
        syncQueue[index].payload.updatedAt = payload.updatedAt;
      });
    },
    opsApplied(outbox, {payload: {opIds}}) {
      // Filtering the draft would create a proxy for every queued op.
      outbox.syncQueue = original(outbox.syncQueue).filter(
        syncOp => !opIds.includes(syncOp.id),
      );
    },
    opAttemptFailed({syncQueue}, {payload: {opId}}) {
      syncQueue.find(syncOp => syncOp.id === opId).attempts += 1;
    },
    opRejected({syncQueue, rejectedOps}, {payload: {opId, error}}) {
      rejectedOps.push({...removeOp(syncQueue, opId), error});
    },
    rejectedOpRemoved({rejectedOps}, {payload: {opId}}) {
      removeOp(rejectedOps, opId);
    },
  },
});

export const {
  opAttemptFailed,
  opEnqueued,
  opRejected,
  opsApplied,
  opsSent,
  rejectedOpRemoved,
} = outboxSlice.actions;
export default outboxSlice.reducer;
