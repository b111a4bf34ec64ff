import {readRecord} from '../firestore/records.js';
import {
  removeFormerMemberName,
  startMembership,
} from '../members/memberRecords.js';
import {OperationError} from '../operations/OperationError.js';
import {getVerifiedEmail} from './getVerifiedEmail.js';
import {closeInvite, getReceivedInvite} from './inviteRecords.js';

/** A repeated request changes nothing. */
export async function acceptInvite(context, {inviteId}) {
  const {db, user} = context;
  const email = await getVerifiedEmail(context);

  await db.runTransaction(async transaction => {
    const invite = await getReceivedInvite(context, transaction, {
      inviteId,
      email,
    });
    const {businessId, name, role} = invite;
    const memberSnapshot = await transaction.get(db.doc(`members/${user.uid}`));
    const member = readRecord(memberSnapshot);
    if (member?.active && member.businessId === businessId) {
      return;
    }
    if (member?.active) {
      throw new OperationError(
        'already-a-member',
        `uid ${user.uid} is a member of businessId ${member.businessId}`,
      );
    }

    closeInvite(context, transaction, {invite, status: 'accepted'});
    removeFormerMemberName(context, transaction, {id: user.uid, businessId});
    startMembership(context, transaction, {
      memberSnapshot,
      businessId,
      name,
      role,
    });
  });
}
