import {TEAM_CHANNEL} from '~domain/chat/messages';
import {draftChanged} from '../reducers/chatSlice';
import {selectNotifications} from '../selectors/notifications';
import {selectStoredRecord} from '../selectors/records';
import {selectIsFirstPullComplete} from '../selectors/sync';
import {createListenerSet} from '../sync/createListenerSet';
import {listNearestWorkOrderIds} from '../sync/pullAssignedWorkOrders';
import {pullChannel, removeMessages} from './pullMessages';

const MAX_NOTIFIED_THREAD_COUNT = 20;

function removeThreads(store, shouldRemove) {
  store.dispatch(removeMessages(({channel}) => shouldRemove(channel)));
  const draftChannels = Object.keys(store.getState().chat.drafts);
  for (const channel of draftChannels.filter(shouldRemove)) {
    store.dispatch(draftChanged({channel, text: ''}));
  }
}

/**
 * Rules let crew query messages only by channel, so this listens to the threads
 * of the nearest work orders and of the latest message notifications. It also
 * removes the thread of an unassigned work order. Returns the unsubscribe function.
 */
export function pullAssignedThreads({store, adapters, member}) {
  const setChannels = createListenerSet(channel =>
    store.dispatch(pullChannel(channel)),
  );
  let previousRecords;

  function updateThreads() {
    const state = store.getState();
    if (state.records === previousRecords) {
      return;
    }
    previousRecords = state.records;

    const isAssigned = channel =>
      Boolean(selectStoredRecord(state, 'workOrders', channel));
    const notifiedChannels = selectNotifications(state)
      .filter(({kind, target}) => kind === 'message' && isAssigned(target.id))
      .slice(0, MAX_NOTIFIED_THREAD_COUNT)
      .map(({target}) => target.id);
    setChannels([
      ...listNearestWorkOrderIds(state, adapters.clock.now()),
      ...notifiedChannels,
    ]);
    // A role change purges the work orders, but not the drafts.
    if (selectIsFirstPullComplete(state, member.role)) {
      removeThreads(
        store,
        channel => channel !== TEAM_CHANNEL && !isAssigned(channel),
      );
    }
  }

  const unsubscribeFromStore = store.subscribe(updateThreads);
  updateThreads();

  return () => {
    unsubscribeFromStore();
    setChannels([]);
  };
}
