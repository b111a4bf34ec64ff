import {reportError} from '~errors/reportError';
import {recordsReceived} from '../reducers/recordsSlice';
import {
  selectNotifications,
  selectUnreadNotifications,
} from '../selectors/notifications';
import {selectServerTime} from '../selectors/sync';

const table = 'notifications';

/**
 * Writes each `readAt` that only this phone has. It is not a SyncOp: reading
 * needs no subscription, and is not a change that the user could lose.
 */
export function writeReadTimes() {
  return (_dispatch, getState, {adapters: {backend}}) => {
    const writes = selectNotifications(getState())
      .filter(notification => !notification.syncedAt)
      .map(({id, readAt, updatedAt}) => ({
        table,
        recordId: id,
        changes: {readAt, updatedAt},
      }));
    if (writes.length > 0) {
      backend.writeRecords(writes).catch(reportError);
    }
  };
}

/** Marks those unread notifications as read that `isMatch` accepts. */
export function markNotificationsRead(isMatch) {
  return (dispatch, getState, {adapters: {clock, notifier}}) => {
    const records = selectUnreadNotifications(getState())
      .filter(isMatch)
      .map(notification => ({
        ...notification,
        readAt: selectServerTime(getState(), clock),
        // Not the current time, so that the rules refuse the write if a newer
        // notification has replaced this one.
        updatedAt: notification.updatedAt + 1,
        syncedAt: null,
      }));
    if (records.length === 0) {
      return;
    }
    dispatch(recordsReceived({table, records}));
    dispatch(writeReadTimes());
    for (const {id} of records) {
      notifier.dismissNotification(id).catch(reportError);
    }
  };
}
