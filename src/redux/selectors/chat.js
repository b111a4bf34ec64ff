import {createSelector} from '@reduxjs/toolkit';
import {compareMessages} from '~domain/chat/messages';
import {groupBy, sumBy} from '~domain/collections';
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

/** A Map of channel → the number of messages that `memberId` has not read. */
export const selectUnreadCounts = createSelector(
  [
    selectMessagesByChannel,
    state => state.chat.readUntil,
    state => state.chat.unreadSince + state.device.clockOffsetMs,
    (_state, memberId) => memberId,
  ],
  (messagesByChannel, readUntil, unreadSince, memberId) => {
    const isUnread = ({channel, senderId, syncedAt}) =>
      senderId !== memberId && syncedAt > (readUntil[channel] ?? unreadSince);
    return new Map(
      [...messagesByChannel].map(([channel, messages]) => [
        channel,
        messages.filter(isUnread).length,
      ]),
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
