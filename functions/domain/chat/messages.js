/** Every other channel is the id of a work order. */
export const TEAM_CHANNEL = 'team';

export const TEAM_CHANNEL_TITLE = 'Team chat';

export const MESSAGE_PAGE_SIZE = 50;

function getArrivalTime(message) {
  return message.syncedAt ?? Number.MAX_SAFE_INTEGER;
}

/**
 * Orders by arrival at the server, and by `sentAt` within one commit. A message
 * that has not arrived yet is last.
 */
export function compareMessages(first, second) {
  return (
    getArrivalTime(first) - getArrivalTime(second) ||
    first.sentAt - second.sentAt
  );
}

/** Returns `sentAt`, capped because the sender's clock can be fast. */
export function getMessageTime(message) {
  return Math.min(message.sentAt, getArrivalTime(message));
}

/** `url` is null until the photo is uploaded. */
export function getMessagePhoto({id, photoUrl, body}) {
  return {id, url: photoUrl, caption: body};
}

export function summarizeMessage({body}) {
  return body.replace(/\s+/g, ' ') || 'Photo';
}

/** A phone may hold only one page of a channel's unread messages. */
export function formatUnreadCount(count) {
  return count < MESSAGE_PAGE_SIZE ? String(count) : `${MESSAGE_PAGE_SIZE}+`;
}
