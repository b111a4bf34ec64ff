import {FieldValue} from 'firebase-admin/firestore';
import {isLastOwner} from '../../domain/members/roles.js';
import {
  createRecord,
  queryByBusiness,
  readRecord,
  readRecords,
  requireRecord,
  updateRecord,
} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';

/** A member with `leftAt` is reported as not found: only a new invite reactivates it. */
export async function getMember({db, business}, transaction, memberId) {
  const member = requireRecord(
    await transaction.get(db.doc(`members/${memberId}`)),
    business.id,
  );
  if (member.leftAt) {
    throw new OperationError('not-found', `memberId ${memberId} has left`);
  }
  return member;
}

/**
 * Reads the owners in `transaction`, so that of two owners who remove each other
 * only one succeeds.
 */
export async function assertAnotherOwnerRemains({db}, transaction, member) {
  const owners = readRecords(
    await transaction.get(
      queryByBusiness(db, 'members', member.businessId)
        .where('role', '==', 'owner')
        .where('active', '==', true),
    ),
  );
  if (isLastOwner(member, owners)) {
    throw new OperationError(
      'last-owner',
      `memberId ${member.id} is the last active owner`,
    );
  }
}

export function storeFormerMemberName({db}, transaction, member) {
  updateRecord(transaction, db.doc(`businesses/${member.businessId}`), {
    [`formerMemberNames.${member.id}`]: member.name,
  });
}

export function removeFormerMemberName({db}, transaction, {id, businessId}) {
  updateRecord(transaction, db.doc(`businesses/${businessId}`), {
    [`formerMemberNames.${id}`]: FieldValue.delete(),
  });
}

/**
 * Makes the caller an active member of `businessId`. `memberSnapshot` is their
 * member document: missing, a tombstone, or inactive in their previous business.
 */
export function startMembership(
  context,
  transaction,
  {memberSnapshot, businessId, name, role},
) {
  const {clock, user} = context;
  const previousMember = readRecord(memberSnapshot);
  if (previousMember && previousMember.businessId !== businessId) {
    storeFormerMemberName(context, transaction, previousMember);
  }
  const writeMember = memberSnapshot.exists ? updateRecord : createRecord;
  writeMember(transaction, memberSnapshot.ref, {
    businessId,
    authUserId: user.uid,
    name,
    email: user.email,
    role,
    active: true,
    leftAt: null,
    deletedAt: null,
    createdAt: clock.now(),
  });
}
