import {readRecord} from '../firestore/records.js';
import {OperationError} from './OperationError.js';

export function assertOwnerRole(member) {
  if (member.role !== 'owner') {
    throw new OperationError(
      'owner-only',
      `role must be owner, received ${member.role}`,
    );
  }
}

/**
 * Checks `user` (`{uid, email}` or null) against `access`, which is `public`,
 * `signedIn`, `member` or `owner`. Returns `{user}`, and for the last two
 * `{user, member, business}`.
 */
export async function authorizeCaller(
  {db},
  user,
  {access, requiresSubscription},
) {
  if (access === 'public') {
    return {user};
  }
  if (!user) {
    throw new OperationError(
      'unauthenticated',
      'request has no valid ID token',
    );
  }
  if (access === 'signedIn') {
    return {user};
  }

  const member = readRecord(await db.doc(`members/${user.uid}`).get());
  if (!member?.active) {
    throw new OperationError(
      'not-a-member',
      `uid ${user.uid} is not an active member`,
    );
  }
  if (access !== 'member') {
    assertOwnerRole(member);
  }

  const business = readRecord(
    await db.doc(`businesses/${member.businessId}`).get(),
  );
  if (requiresSubscription && !business.subscriptionActive) {
    throw new OperationError(
      'subscription-inactive',
      `businessId ${business.id} has no active subscription`,
    );
  }
  return {user, member, business};
}
