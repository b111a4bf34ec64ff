import {messageSchema} from '../../domain/schemas/message.js';
import {OperationError} from '../operations/OperationError.js';
import {parseInput} from '../operations/parseInput.js';
import {applyContentOp} from '../sync/applyContentOp.js';
import {assertChannelAccess} from './assertChannelAccess.js';

const IMMUTABLE_FIELDS = {channel: true, sentAt: true};

/** Unlike a direct write, a repeated op leaves `syncedAt`, and so the order, unchanged. */
export async function applyMessageOp(context, syncOp) {
  const {db, member} = context;
  const {recordId, payload} = syncOp;
  const stored = (await db.doc(`messages/${recordId}`).get()).data();
  if (stored && stored.senderId !== member.id) {
    throw new OperationError(
      'not-found',
      `messageId ${recordId} does not exist with senderId ${member.id}`,
    );
  }
  const {channel, sentAt} = parseInput(
    messageSchema.pick(IMMUTABLE_FIELDS),
    stored ?? payload,
  );
  await assertChannelAccess(context, channel);

  return applyContentOp(context, syncOp, {
    schema: messageSchema.omit(IMMUTABLE_FIELDS),
    ownerField: 'senderId',
    initialFields: {channel, sentAt, clientTempId: recordId},
  });
}
