import {createId} from '~utils/createId';
import {opEnqueued, rejectedOpRemoved} from '../reducers/outboxSlice';
import {selectRecord} from '../selectors/records';
import {selectServerTime} from '../selectors/sync';
import {TABLES} from './tables';

function enqueueSyncOp({table, recordId, op, payload}) {
  return (dispatch, getState, {adapters, flushStore}) => {
    // An edit is newer than the version it was made on, whatever the clock says.
    const editedRecord = selectRecord(getState(), table, recordId);
    const updatedAt = Math.max(
      selectServerTime(getState(), adapters.clock),
      (editedRecord?.updatedAt ?? 0) + 1,
    );
    dispatch(
      opEnqueued({
        id: createId(),
        table,
        recordId,
        op,
        payload: {...payload, updatedAt},
        attempts: 0,
        isSent: false,
      }),
    );
    flushStore();
  };
}

/** The thunk returns the new record's id. */
export function createRecord(table, fields, recordId = createId()) {
  return (dispatch, getState, {adapters, member}) => {
    const payload = {
      ...fields,
      businessId: member.businessId,
      [TABLES[table].ownerField]: member.id,
      createdAt: selectServerTime(getState(), adapters.clock),
    };
    dispatch(enqueueSyncOp({table, recordId, op: 'upsert', payload}));
    return recordId;
  };
}

export function updateRecord(table, recordId, changes) {
  return enqueueSyncOp({table, recordId, op: 'upsert', payload: changes});
}

export function deleteRecord(table, recordId) {
  return enqueueSyncOp({table, recordId, op: 'delete', payload: {}});
}

/** Queues the op's content again with a new `updatedAt`. */
export function retryRejectedOp(rejectedOp) {
  return dispatch => {
    dispatch(rejectedOpRemoved({opId: rejectedOp.id}));
    dispatch(enqueueSyncOp(rejectedOp));
  };
}
