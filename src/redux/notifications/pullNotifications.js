import {MAX_NOTIFICATION_COUNT} from '~services/push';
import {recordsReceived, recordsRemoved} from '../reducers/recordsSlice';
import {selectNotifications} from '../selectors/notifications';
import {CURSOR_OVERLAP_MS} from '../sync/pullTable';
import {writeReadTimes} from './markNotificationsRead';

/** Stores what the `push` adapter delivers. Returns the unsubscribe function. */
export function pullNotifications({store, adapters: {push}, member}) {
  const table = 'notifications';
  const cursor = Math.max(
    0,
    ...selectNotifications(store.getState()).map(({syncedAt}) => syncedAt ?? 0),
  );

  const stopFunctions = [
    // The listener is also called on reconnection, which retries a failed write.
    push.onMessage(records => {
      store.dispatch(recordsReceived({table, records}));
      const recordIds = selectNotifications(store.getState())
        .slice(MAX_NOTIFICATION_COUNT)
        .map(notification => notification.id);
      store.dispatch(recordsRemoved({table, recordIds}));
      store.dispatch(writeReadTimes());
    }),
    push.register(member, cursor - CURSOR_OVERLAP_MS),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
