import {MESSAGE_PAGE_SIZE, TEAM_CHANNEL} from '~domain/chat/messages';
import {cursorAdvanced} from '../reducers/cursorsSlice';
import {recordsReceived, recordsRemoved} from '../reducers/recordsSlice';
import {selectStoredRecord} from '../selectors/records';
import {listTableRecords} from '../store/shards';
import {CURSOR_OVERLAP_MS} from '../sync/pullTable';

const MAX_FEED_MESSAGE_COUNT = 500;

const table = 'messages';

function buildMessageQuery({businessId}, {filters, ...page}) {
  return {
    table,
    businessId,
    filters,
    newest: {field: 'syncedAt', tieBreakField: 'sentAt', ...page},
  };
}

function getChannelPage(channel) {
  return {filters: [['channel', '==', channel]], count: MESSAGE_PAGE_SIZE};
}

export function removeMessages(shouldRemove) {
  return (dispatch, getState) => {
    const recordIds = listTableRecords(getState().records[table])
      .filter(shouldRemove)
      .map(message => message.id);
    dispatch(recordsRemoved({table, recordIds}));
  };
}

/**
 * Listens to the newest `page.count` messages. If all of them are new, others may
 * be missing before them, so the stored messages that `isInScope` accepts are
 * removed: the stored history of a channel never has a gap.
 */
function pullNewestMessages({page, isInScope, onResult}) {
  return (dispatch, _getState, {adapters, member}) => {
    const changedIds = new Set();

    return adapters.backend.subscribeToRecords(
      buildMessageQuery(member, page),
      ({records, listResultIds, isCurrent}) => {
        dispatch(recordsReceived({table, records}));
        records.forEach(({id}) => changedIds.add(id));
        if (!isCurrent) {
          return;
        }
        const resultIds = listResultIds();
        const isReplaced = changedIds.size >= page.count;
        if (isReplaced) {
          const keptIds = new Set(resultIds);
          dispatch(
            removeMessages(
              message => isInScope(message) && !keptIds.has(message.id),
            ),
          );
        }
        changedIds.clear();
        onResult({resultIds, isReplaced});
      },
    );
  };
}

/**
 * Listens to a channel's newest page. `onFirstPage` receives its ids, newest
 * first, whenever the history starts again from that page. The thunk returns the
 * unsubscribe function.
 */
export function pullChannel(channel, onFirstPage) {
  let isFirstResult = true;
  return pullNewestMessages({
    page: getChannelPage(channel),
    isInScope: message => message.channel === channel,
    onResult({resultIds, isReplaced}) {
      if (isFirstResult || isReplaced) {
        onFirstPage?.(resultIds);
      }
      isFirstResult = false;
    },
  });
}

/** Limits `page` to what has arrived since the cursor stored under `cursorKey`. */
function pullMessagesSinceCursor({cursorKey, page, isInScope}) {
  return (dispatch, getState) => {
    const cursor = getState().cursors[cursorKey] ?? 0;
    const cursorFilter = ['syncedAt', '>', cursor - CURSOR_OVERLAP_MS];
    return dispatch(
      pullNewestMessages({
        page: {...page, filters: [...page.filters, cursorFilter]},
        isInScope,
        onResult({resultIds: [newestId]}) {
          if (newestId) {
            const {syncedAt} = selectStoredRecord(getState(), table, newestId);
            dispatch(cursorAdvanced({table: cursorKey, syncedAt}));
          }
        },
      }),
    );
  };
}

export function pullTeamMessages() {
  return pullMessagesSinceCursor({
    cursorKey: 'teamMessages',
    page: getChannelPage(TEAM_CHANNEL),
    isInScope: message => message.channel === TEAM_CHANNEL,
  });
}

/** Follows every thread of the business with one listener, for the owner role. */
export function pullMessageFeed() {
  return pullMessagesSinceCursor({
    cursorKey: table,
    page: {filters: [], count: MAX_FEED_MESSAGE_COUNT},
    isInScope: message => message.channel !== TEAM_CHANNEL,
  });
}

/** Stores the page before the message `before`, and resolves to its ids, newest first. */
export function loadMessagePage(channel, before) {
  return async (dispatch, _getState, {adapters, member}) => {
    const records = await adapters.backend.listRecords(
      buildMessageQuery(member, {...getChannelPage(channel), before}),
    );
    dispatch(recordsReceived({table, records}));
    return records.map(message => message.id);
  };
}
