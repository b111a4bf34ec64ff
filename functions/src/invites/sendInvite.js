import {renderInviteEmail} from '../emails/renderInviteEmail.js';
import {requireRecord} from '../firestore/records.js';
import {enqueueMail} from '../mail/enqueueMail.js';
import {assertInvitePending} from './inviteRecords.js';

/** Emails a pending invite, once per `requestId`. */
export function sendInvite(context, {inviteId, requestId}) {
  const {db, business, member} = context;
  return db.runTransaction(async transaction => {
    const invite = requireRecord(
      await transaction.get(db.doc(`invites/${inviteId}`)),
      business.id,
    );
    assertInvitePending(invite);
    const email = renderInviteEmail({
      invite,
      business,
      senderName: member.name,
    });
    await enqueueMail(context, transaction, {
      id: `${inviteId}_${requestId}`,
      kind: 'invite',
      business,
      table: 'invites',
      record: invite,
      message: {...email, to: invite.email},
    });
  });
}
