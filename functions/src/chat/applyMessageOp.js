import {messageSchema} from '../../domain/schemas/message.js';
import {isCreateOp} from '../../domain/sync/syncOps.js';
import {requireRecord} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';
import {parseInput} from '../operations/parseInput.js';
import {applyContentOp} from '../sync/applyContentOp.js';
import {assertChannelAccess} from './assertChannelAccess.js';

const IMMUTABLE_FIELDS = {channel: true, hasPhoto: true, sentAt: true};

/**
 * Leaves `syncedAt` unchanged, because it orders the channel. Phones still
 * receive the change: an open thread's listener has no cursor.
 */
async function attachPhoto({member}, snapshot, payload) {
  const message = requireRecord(snapshot, member.businessId);
  const {photoUrl} = parseInput(messageSchema.pick({photoUrl: true}), payload);
  if (!message.photoUrl) {
    await snapshot.ref.update({photoUrl, updatedAt: payload.updatedAt});
  }
  return [snapshot.ref];
}

/** Creates a message, attaches its uploaded photo, or deletes it. A repeated op changes nothing. */
export async function applyMessageOp(context, syncOp) {
  const {db, member} = context;
  const {op, recordId, payload} = syncOp;
  const snapshot = await db.doc(`messages/${recordId}`).get();
  const stored = snapshot.data();
  if (stored && stored.senderId !== member.id) {
    throw new OperationError(
      'not-found',
      `messageId ${recordId} does not exist with senderId ${member.id}`,
    );
  }
  const immutableFields = parseInput(
    messageSchema.pick(IMMUTABLE_FIELDS),
    stored ?? payload,
  );
  await assertChannelAccess(context, immutableFields.channel);

  if (op === 'upsert' && !isCreateOp(syncOp)) {
    return attachPhoto(context, snapshot, payload);
  }
  return applyContentOp(context, syncOp, {
    schema: messageSchema.omit(IMMUTABLE_FIELDS),
    ownerField: 'senderId',
    initialFields: {...immutableFields, clientTempId: recordId},
  });
}
