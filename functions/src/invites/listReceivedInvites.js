import {pickFields} from '../../domain/collections.js';
import {readRecords} from '../firestore/records.js';
import {getVerifiedEmail} from './getVerifiedEmail.js';
import {queryPendingInvites} from './inviteRecords.js';

/** Returns the caller's pending invites, newest first. */
export async function listReceivedInvites(context) {
  const email = await getVerifiedEmail(context);
  const invites = readRecords(
    await queryPendingInvites(context.db, email).get(),
  )
    .sort((first, second) => second.createdAt - first.createdAt)
    .map(invite => pickFields(invite, ['id', 'businessName', 'role']));
  return {invites};
}
