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

/**
 * Defers the subscribers to the next frame, so that selectors and screens update
 * once for a group, while the next group's request is in flight.
 */
function dispatchBatched(store, action) {
  store.dispatch({...action, meta: {[SHOULD_AUTOBATCH]: true}});
}

function isDirectWrite(state, syncOp, member) {
  const {table, recordId} = syncOp;
  const {ownerField, isOwnerWritable} = TABLES[table];
  const record = selectUnsyncedRecords(state)[table]?.[recordId];
  return record?.[ownerField] === member.id && isOwnerWritable(record, syncOp);
}

/**
 * One op that needs the server sends the whole group there. Splitting by route
 * would cost a request for each change of route.
 */
function selectNextGroup(state, member) {
  const syncOps = selectSyncQueue(state).slice(0, MAX_GROUP_OP_COUNT);
  return {
    syncOps,
    isDirect: syncOps.every(syncOp => isDirectWrite(state, syncOp, member)),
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

/** `changes` is a list of `{table, record}`. */
function storeChanges(store, changes) {
  groupBy(changes, change => change.table).forEach((tableChanges, table) => {
    const records = tableChanges.map(change => change.record);
    dispatchBatched(store, recordsReceived({table, records}));
  });
}

async function writeDirectly({store, adapters}, syncOps) {
  const writes = combineOpsByRecord(syncOps);
  await adapters.backend.writeRecords(writes);

  const state = store.getState();
  storeChanges(
    store,
    writes.map(({table, recordId, changes}) => ({
      table,
      record: {
        ...selectStoredRecord(state, table, recordId),
        ...changes,
        id: recordId,
        syncedAt: null,
      },
    })),
  );
  dispatchBatched(store, opsApplied({opIds: syncOps.map(syncOp => syncOp.id)}));
}

async function writeThroughServer({store, adapters}, syncOps) {
  const {results, changes} = await adapters.backend.runOperation(
    'applySyncOps',
    {syncOps},
  );

  storeChanges(store, changes);
  const appliedOpIds = results
    .filter(
      ({status}, index) =>
        status === 'applied' ||
        (status === 'rejected' &&
          isSupersededOp(store.getState(), syncOps[index])),
    )
    .map(result => result.opId);
  dispatchBatched(store, opsApplied({opIds: appliedOpIds}));

  for (const [index, {opId, status, error}] of results.entries()) {
    if (appliedOpIds.includes(opId)) {
      continue;
    }
    if (status === 'rejected') {
      store.dispatch(opRejected({opId, error}));
    } else if (syncOps[index].attempts + 1 >= MAX_ATTEMPT_COUNT) {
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
