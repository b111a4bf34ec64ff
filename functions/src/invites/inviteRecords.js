import {readRecord, updateRecord} from '../firestore/records.js';
import {cancelUndeliveredMail} from '../mail/cancelUndeliveredMail.js';
import {OperationError} from '../operations/OperationError.js';

export function queryPendingInvites(db, email) {
  return db
    .collection('invites')
    .where('email', '==', email)
    .where('status', '==', 'pending');
}

/** An invite for another email is reported as not found. */
export async function getReceivedInvite({db}, transaction, {inviteId, email}) {
  const invite = readRecord(
    await transaction.get(db.doc(`invites/${inviteId}`)),
  );
  if (invite?.email !== email) {
    throw new OperationError(
      'not-found',
      `inviteId ${inviteId} does not exist for the caller's email`,
    );
  }
  return invite;
}

export function assertInvitePending({id, status}) {
  if (status !== 'pending') {
    throw new OperationError(
      'invite-closed',
      `status of inviteId ${id} must be pending, received ${status}`,
      {status},
    );
  }
}

/** Gives a pending `invite` its final `status` and cancels its queued email. */
export function closeInvite(context, transaction, {invite, status}) {
  assertInvitePending(invite);
  cancelUndeliveredMail(context, transaction, {
    table: 'invites',
    record: invite,
  });
  updateRecord(transaction, context.db.doc(`invites/${invite.id}`), {status});
}
