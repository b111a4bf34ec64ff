import {getVerifiedEmail} from './getVerifiedEmail.js';
import {closeInvite, getReceivedInvite} from './inviteRecords.js';

/** Succeeds without a write if the invite's `status` is not `pending`. */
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
