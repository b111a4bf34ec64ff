import {TEAM_CHANNEL} from '~domain/chat/messages';
import {createId} from '~utils/createId';
import {selectMessages} from '../selectors/chat';
import {selectServerTime} from '../selectors/sync';
import {createRecord} from '../sync/enqueue';
import {enqueueUpload} from '../uploads/uploadQueue';

/** With a picked `image`, the thunk returns a promise, because the file is copied first. */
export function sendMessage({channel, body, image}) {
  return (dispatch, getState, {adapters}) => {
    // `sentAt` orders the messages of one commit, so it increases along the queue.
    const sentAt = Math.max(
      selectServerTime(getState(), adapters.clock),
      ...selectMessages(getState(), channel)
        .filter(message => !message.syncedAt)
        .map(message => message.sentAt + 1),
    );
    const id = createId();
    const fields = {
      channel,
      body,
      hasPhoto: Boolean(image),
      photoUrl: null,
      sentAt,
      clientTempId: id,
    };
    if (!image) {
      return dispatch(createRecord('messages', fields, id));
    }
    const workOrderId = channel === TEAM_CHANNEL ? undefined : channel;
    return dispatch(
      enqueueUpload({id, image, purpose: 'message', workOrderId, fields}),
    );
  };
}
