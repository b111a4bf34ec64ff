import {
  closeInvite,
  getReceivedInvite,
  getVerifiedEmail,
} from './inviteRecords.js';

/** Succeeds for an invite that is already closed, so that the caller can move on. */
export async function declineInvite(context, {inviteId}) {
  const email = await getVerifiedEmail(context);
  await context.db.runTransaction(async transaction => {
    const invite = await getReceivedInvite(context, transaction, {
      inviteId,
      email,
    });
    if (invite.status === 'pending') {
      closeInvite(context, transaction, {invite, status: 'declined'});
    }
  });
}
