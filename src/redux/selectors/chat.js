import {createSelector} from '@reduxjs/toolkit';
import {compareMessages} from '~domain/chat/messages';
import {groupBy, sumBy, sumByKey} from '~domain/collections';
import {listTableRecords} from '../store/shards';
import {selectRecords} from './records';

const NO_MESSAGES = [];

function groupByChannel(messages) {
  return groupBy(
    [...messages].sort(compareMessages),
    message => message.channel,
  );
}

/** A Map of channel → the server's messages, including tombstones, oldest first. */
export const selectStoredMessagesByChannel = createSelector(
  [state => state.records.messages],
  shards => groupByChannel(listTableRecords(shards)),
);

/** A Map of channel → the messages to show, including queued ones, oldest first. */
export const selectMessagesByChannel = createSelector(
  [state => selectRecords(state, 'messages')],
  groupByChannel,
);

export function selectMessages(state, channel) {
  return selectMessagesByChannel(state).get(channel) ?? NO_MESSAGES;
}

/**
 * A Map of channel → the number of messages that `memberId` has not read. It does
 * not depend on the queue, which changes only the member's own messages.
 */
export const selectUnreadCounts = createSelector(
  [
    state => state.records.messages,
    state => state.chat.readUntil,
    state => state.chat.unreadSince + state.device.clockOffsetMs,
    (_state, memberId) => memberId,
  ],
  (shards, readUntil, unreadSince, memberId) => {
    const isUnread = ({channel, deletedAt, senderId, syncedAt}) =>
      !deletedAt &&
      senderId !== memberId &&
      syncedAt > (readUntil[channel] ?? unreadSince);
    return sumByKey(
      listTableRecords(shards),
      message => message.channel,
      message => Number(isUnread(message)),
    );
  },
);

export const selectTotalUnreadCount = createSelector(
  [selectUnreadCounts],
  unreadCounts => sumBy([...unreadCounts], ([, count]) => count),
);

export function selectDraft(state, channel) {
  return state.chat.drafts[channel] ?? '';
}
