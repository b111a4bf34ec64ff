import {SHOULD_AUTOBATCH} from '@reduxjs/toolkit';
import {groupBy} from '~domain/collections';
import {
  capUpdatedAt,
  getOpChanges,
  MAX_GROUP_OP_COUNT,
} from '~domain/sync/syncOps';
import {AppError} from '~errors/AppError';
import {
  opAttemptFailed,
  opRejected,
  opsApplied,
  opsSent,
} from '../reducers/outboxSlice';
import {recordsReceived} from '../reducers/recordsSlice';
import {selectStoredRecord, selectUnsyncedRecords} from '../selectors/records';
import {selectServerTime, selectSyncQueue} from '../selectors/sync';
import {isSupersededOp} from './isSupersededOp';
import {TABLES} from './tables';

const MAX_ATTEMPT_COUNT = 5;

/** Defers the subscribers, whose selectors reapply the whole queue after each action. */
function dispatchBatched(store, action) {
  store.dispatch({...action, meta: {[SHOULD_AUTOBATCH]: true}});
}

function isDirectWrite(state, syncOp, member) {
  const {table, recordId} = syncOp;
  const {ownerField, isOwnerWritable} = TABLES[table];
  const record = selectUnsyncedRecords(state)[table]?.[recordId];
  return record?.[ownerField] === member.id && isOwnerWritable(record, syncOp);
}

/** Returns the leading ops of the queue that take the same route. */
function selectNextGroup(state, member) {
  const syncOps = selectSyncQueue(state).slice(0, MAX_GROUP_OP_COUNT);
  const isDirect = isDirectWrite(state, syncOps[0], member);
  const endIndex = syncOps.findIndex(
    syncOp => isDirectWrite(state, syncOp, member) !== isDirect,
  );
  return {
    isDirect,
    syncOps: endIndex === -1 ? syncOps : syncOps.slice(0, endIndex),
  };
}

/** Returns one write for each record, with the changes of all its ops. */
function combineOpsByRecord(syncOps) {
  const opsByRecord = groupBy(
    syncOps,
    ({table, recordId}) => `${table}/${recordId}`,
  );
  return [...opsByRecord.values()].map(recordOps => ({
    table: recordOps[0].table,
    recordId: recordOps[0].recordId,
    changes: Object.assign({}, ...recordOps.map(getOpChanges)),
  }));
}

async function writeDirectly({store, adapters}, syncOps) {
  const writes = combineOpsByRecord(syncOps);
  await adapters.backend.writeRecords(writes);

  for (const {table, recordId, changes} of writes) {
    const storedRecord = selectStoredRecord(store.getState(), table, recordId);
    const record = {...storedRecord, ...changes, id: recordId, syncedAt: null};
    dispatchBatched(store, recordsReceived({table, records: [record]}));
  }
  store.dispatch(opsApplied({opIds: syncOps.map(syncOp => syncOp.id)}));
}

async function writeThroughServer({store, adapters}, syncOps) {
  const {results, changes} = await adapters.backend.runOperation(
    'applySyncOps',
    {syncOps},
  );

  for (const {table, record} of changes) {
    dispatchBatched(store, recordsReceived({table, records: [record]}));
  }
  for (const [index, {opId, status, error}] of results.entries()) {
    const syncOp = syncOps[index];
    if (
      status === 'applied' ||
      (status === 'rejected' && isSupersededOp(store.getState(), syncOp))
    ) {
      store.dispatch(opsApplied({opIds: [opId]}));
    } else if (status === 'rejected') {
      store.dispatch(opRejected({opId, error}));
    } else if (syncOp.attempts + 1 >= MAX_ATTEMPT_COUNT) {
      store.dispatch(opRejected({opId, error: {code: 'server-error'}}));
    } else {
      store.dispatch(opAttemptFailed({opId}));
      throw new AppError('server-error', `opId ${opId} has status ${status}`);
    }
  }
}

/** Sends the next group of the queue. Throws if it must be sent again. */
export async function replayGroup(syncContext) {
  const {store, adapters, member} = syncContext;
  const group = selectNextGroup(store.getState(), member);
  const serverTime = selectServerTime(store.getState(), adapters.clock);
  const syncOps = group.syncOps.map(syncOp => capUpdatedAt(syncOp, serverTime));
  dispatchBatched(store, opsSent({syncOps}));

  if (group.isDirect) {
    try {
      await writeDirectly(syncContext, syncOps);
      return;
    } catch (error) {
      // Rules refuse a whole group without a reason. The server answers each op.
      if (error.code !== 'request-refused') {
        throw error;
      }
    }
  }
  await writeThroughServer(syncContext, syncOps);
}
