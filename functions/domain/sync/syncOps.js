import {SECOND_MS} from '../dates/durations.js';

/** Rules allow 20 document lookups per transaction. */
export const MAX_GROUP_OP_COUNT = 20;

/** Covers the error of the clock offset that a phone measures. */
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/** Caps `updatedAt`, so that a fast clock cannot win every later conflict. */
export function capUpdatedAt(syncOp, serverTime) {
  const updatedAt = Math.min(
    syncOp.payload.updatedAt,
    serverTime + CLOCK_TOLERANCE_MS,
  );
  return {...syncOp, payload: {...syncOp.payload, updatedAt}};
}

export function isCreateOp(syncOp) {
  return syncOp.payload.createdAt !== undefined;
}

/** Returns the fields that `syncOp` writes. A delete writes a tombstone. */
export function getOpChanges({op, payload}) {
  return op === 'delete' ? {...payload, deletedAt: payload.updatedAt} : payload;
}
