import {requireRecord} from '../firestore/records.js';
import {closeInvite} from './inviteRecords.js';

export function revokeInvite(context, {inviteId}) {
  const {db, business} = context;
  return db.runTransaction(async transaction => {
    const invite = requireRecord(
      await transaction.get(db.doc(`invites/${inviteId}`)),
      business.id,
    );
    if (invite.status !== 'revoked') {
      closeInvite(context, transaction, {invite, status: 'revoked'});
    }
  });
}
