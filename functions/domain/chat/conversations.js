import {normalizeSearchText, splitSearchWords} from '../search.js';
import {isWorkOrderOpen} from '../workOrders/listing.js';
import {TEAM_CHANNEL, TEAM_CHANNEL_TITLE} from './messages.js';

function getActivityTime({lastMessage}) {
  return lastMessage ? (lastMessage.syncedAt ?? lastMessage.sentAt) : 0;
}

/**
 * Returns `{channel, title, workOrder, lastMessage}` for the team channel, then
 * the threads by latest message, then the open work orders without messages by
 * start. A `query` searches all work orders instead.
 */
export function listConversations({workOrders, messagesByChannel, query}) {
  const words = splitSearchWords(query);
  const isMatch = text =>
    words.every(word => normalizeSearchText(text).includes(word));
  const isListed = workOrder =>
    words.length > 0
      ? isMatch(`${workOrder.title} ${workOrder.clientName}`)
      : isWorkOrderOpen(workOrder) || messagesByChannel.has(workOrder.id);
  const buildConversation = (channel, title, workOrder) => ({
    channel,
    title,
    workOrder,
    lastMessage: messagesByChannel.get(channel)?.at(-1),
  });

  const threads = workOrders
    .filter(isListed)
    .map(workOrder =>
      buildConversation(workOrder.id, workOrder.title, workOrder),
    )
    .sort(
      (first, second) =>
        getActivityTime(second) - getActivityTime(first) ||
        first.workOrder.start - second.workOrder.start,
    );
  return isMatch(TEAM_CHANNEL_TITLE)
    ? [buildConversation(TEAM_CHANNEL, TEAM_CHANNEL_TITLE, null), ...threads]
    : threads;
}
