import {FieldValue} from 'firebase-admin/firestore';
import {matchesBusinessName} from '../../domain/accounts/confirmation.js';
import {isLastOwner} from '../../domain/members/roles.js';
import {deleteQueryResults} from '../firestore/deleteQueryResults.js';
import {
  queryByBusiness,
  readRecord,
  readRecords,
} from '../firestore/records.js';
import {removeFormerMemberName} from '../members/memberRecords.js';
import {OperationError} from '../operations/OperationError.js';
import {startBusinessDeletion} from './startBusinessDeletion.js';

/** Reads in `transaction`, so that two owners cannot both leave at once. */
async function isLastActiveOwner(db, transaction, member) {
  if (!member.active || member.role !== 'owner') {
    return false;
  }
  const members = readRecords(
    await transaction.get(queryByBusiness(db, 'members', member.businessId)),
  );
  return isLastOwner(
    member,
    members.filter(({active}) => active),
  );
}

async function deleteMembership(context, transaction, businessName) {
  const {db, clock, user} = context;
  const memberRef = db.doc(`members/${user.uid}`);
  const member = readRecord(await transaction.get(memberRef));
  if (!member) {
    return;
  }
  const {businessId} = member;

  if (await isLastActiveOwner(db, transaction, member)) {
    const business = readRecord(
      await transaction.get(db.doc(`businesses/${businessId}`)),
    );
    if (!matchesBusinessName(businessName, business)) {
      throw new OperationError(
        'business-name-required',
        `businessName must match the name of businessId ${businessId}`,
      );
    }
    await startBusinessDeletion(context, transaction, businessId);
    return;
  }
  // A tombstone without personal fields removes the member from the other phones.
  transaction.set(memberRef, {
    businessId,
    active: false,
    createdAt: member.createdAt,
    updatedAt: member.updatedAt,
    deletedAt: clock.now(),
    syncedAt: FieldValue.serverTimestamp(),
  });
}

async function deleteFormerMemberNames(context, transaction) {
  const {db, user} = context;
  // `orderBy` returns only the documents that have the field.
  const {docs} = await transaction.get(
    db.collection('businesses').orderBy(`formerMemberNames.${user.uid}`),
  );
  for (const {id: businessId} of docs) {
    removeFormerMemberName(context, transaction, {id: user.uid, businessId});
  }
}

/** Every step is idempotent. The Auth user goes last, so the caller can retry. */
export async function deleteAccount(context, {businessName}) {
  const {db, auth, user} = context;
  await db.runTransaction(transaction =>
    deleteMembership(context, transaction, businessName),
  );
  await db.runTransaction(transaction =>
    deleteFormerMemberNames(context, transaction),
  );
  await deleteQueryResults(
    db.collection('notifications').where('ownerId', '==', user.uid),
  );
  try {
    await auth.deleteUser(user.uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}
