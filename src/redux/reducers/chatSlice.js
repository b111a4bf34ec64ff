import {createSlice} from '@reduxjs/toolkit';
import {DAY_MS} from '~domain/dates/durations';

/** An older message is never unread, which bounds the size of `readUntil`. */
const MAX_UNREAD_AGE_MS = 30 * DAY_MS;

/**
 * `drafts` holds each channel's unsent text, and `readUntil` the `syncedAt` of
 * its last read message. Nothing is unread before `unreadSince`, a device time.
 */
const chatSlice = createSlice({
  name: 'chat',
  initialState: {drafts: {}, readUntil: {}, unreadSince: null},
  reducers: {
    chatStarted(chat, {payload: {now}}) {
      chat.unreadSince = Math.max(
        chat.unreadSince ?? now,
        now - MAX_UNREAD_AGE_MS,
      );
      // The margin covers the offset between the device's and the server's clock.
      chat.readUntil = Object.fromEntries(
        Object.entries(chat.readUntil).filter(
          ([, syncedAt]) => syncedAt > chat.unreadSince - DAY_MS,
        ),
      );
    },
    channelRead({readUntil}, {payload: {channel, syncedAt}}) {
      readUntil[channel] = Math.max(readUntil[channel] ?? 0, syncedAt);
    },
    draftChanged({drafts}, {payload: {channel, text}}) {
      if (text) {
        drafts[channel] = text;
      } else {
        delete drafts[channel];
      }
    },
  },
});

export const {channelRead, chatStarted, draftChanged} = chatSlice.actions;
export default chatSlice.reducer;
