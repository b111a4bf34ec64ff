import {filterByQuery} from '../search.js';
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
  const listedWorkOrders = query.trim()
    ? filterByQuery(
        workOrders,
        query,
        ({title, clientName}) => `${title} ${clientName}`,
      )
    : workOrders.filter(
        workOrder =>
          isWorkOrderOpen(workOrder) || messagesByChannel.has(workOrder.id),
      );
  const buildConversation = (channel, title, workOrder) => ({
    channel,
    title,
    workOrder,
    lastMessage: messagesByChannel.get(channel)?.at(-1),
  });

  const team = buildConversation(TEAM_CHANNEL, TEAM_CHANNEL_TITLE, null);
  const threads = listedWorkOrders
    .map(workOrder =>
      buildConversation(workOrder.id, workOrder.title, workOrder),
    )
    .sort(
      (first, second) =>
        getActivityTime(second) - getActivityTime(first) ||
        first.workOrder.start - second.workOrder.start,
    );
  return [...filterByQuery([team], query, ({title}) => title), ...threads];
}
