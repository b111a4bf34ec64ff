import {randomUUID} from 'node:crypto';
import {
  createRecord,
  queryByBusiness,
  readRecords,
  updateRecord,
} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';
import {queryPendingInvites} from './inviteRecords.js';
import {sendInvite} from './sendInvite.js';

/** Checks only this business, so that no owner learns who else uses Crewslip. */
async function assertNotMember({db, business}, transaction, email) {
  const member = readRecords(
    await transaction.get(
      queryByBusiness(db, 'members', business.id).where('email', '==', email),
    ),
  ).find(({leftAt}) => !leftAt);
  if (member) {
    throw new OperationError(
      'member-exists',
      `email belongs to memberId ${member.id}`,
      {name: member.name, active: member.active},
    );
  }
}

/** Inviting an email again updates and resends its pending invite. */
export async function inviteMember(context, {requestId, ...content}) {
  const {db, clock, business} = context;
  const fields = {...content, businessName: business.name};

  const inviteId = await db.runTransaction(async transaction => {
    await assertNotMember(context, transaction, content.email);
    const {
      docs: [pendingSnapshot],
    } = await transaction.get(
      queryPendingInvites(db, content.email).where(
        'businessId',
        '==',
        business.id,
      ),
    );
    if (pendingSnapshot) {
      updateRecord(transaction, pendingSnapshot.ref, fields);
      return pendingSnapshot.id;
    }
    const inviteRef = db.doc(`invites/${randomUUID()}`);
    createRecord(transaction, inviteRef, {
      ...fields,
      businessId: business.id,
      status: 'pending',
      emails: [],
      createdAt: clock.now(),
    });
    return inviteRef.id;
  });

  // enqueueMail updates an existing record, so it needs a second transaction.
  await sendInvite(context, {inviteId, requestId});
  return {inviteId};
}
