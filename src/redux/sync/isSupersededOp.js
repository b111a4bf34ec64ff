import isEqual from 'fast-deep-equal';
import {selectStoredRecord} from '../selectors/records';
import {selectSyncQueue} from '../selectors/sync';
import {TABLES} from './tables';

function resetEditTimes(record) {
  return {...record, updatedAt: 0, fieldUpdatedAt: {}};
}

/**
 * True if the ops queued after `syncOp` give the same record without it. The
 * server rejects such an op when its group is sent again after a lost response,
 * and a Retry would revert the later ops.
 */
export function isSupersededOp(state, syncOp) {
  const {id, table, recordId} = syncOp;
  const storedRecord = selectStoredRecord(state, table, recordId);
  const recordOps = selectSyncQueue(state).filter(
    other => other.table === table && other.recordId === recordId,
  );
  const laterOps = recordOps.slice(
    recordOps.findIndex(other => other.id === id) + 1,
  );
  if (!storedRecord || laterOps.length === 0) {
    return false;
  }

  const applyOps = syncOps =>
    resetEditTimes(
      syncOps.reduce(TABLES[table].applyOp, resetEditTimes(storedRecord)),
    );
  return (
    laterOps.at(-1).op === 'delete' ||
    isEqual(applyOps([syncOp, ...laterOps]), applyOps(laterOps))
  );
}
