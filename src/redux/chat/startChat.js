import {
  compareMessages,
  MESSAGE_PAGE_SIZE,
  TEAM_CHANNEL,
} from '~domain/chat/messages';
import {chatStarted} from '../reducers/chatSlice';
import {selectStoredMessagesByChannel} from '../selectors/chat';
import {pullAssignedThreads} from './pullAssignedThreads';
import {
  pullMessageFeed,
  pullTeamMessages,
  removeMessages,
} from './pullMessages';

const MAX_STORED_MESSAGE_COUNT = 2000;

const getNewestPage = (messages = []) => messages.slice(-MESSAGE_PAGE_SIZE);

/**
 * Keeps the team channel's newest page, and each thread's within the total limit.
 * Removing only the oldest leaves no gap.
 */
function pruneMessages(store) {
  const messagesByChannel = selectStoredMessagesByChannel(store.getState());
  const keptMessages = new Set([
    ...getNewestPage(messagesByChannel.get(TEAM_CHANNEL)),
    ...[...messagesByChannel.values()]
      .flatMap(getNewestPage)
      .sort(compareMessages)
      .slice(-MAX_STORED_MESSAGE_COUNT),
  ]);
  store.dispatch(removeMessages(message => !keptMessages.has(message)));
}

/** Starts the listeners behind the Chat tab. Returns the function that stops them. */
export function startChat(syncContext) {
  const {store, adapters, member} = syncContext;
  store.dispatch(chatStarted({now: adapters.clock.now()}));
  pruneMessages(store);

  const stopFunctions = [
    store.dispatch(pullTeamMessages()),
    member.role === 'owner'
      ? store.dispatch(pullMessageFeed())
      : pullAssignedThreads(syncContext),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
