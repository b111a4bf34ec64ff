import {timingSafeEqual} from 'node:crypto';
import {MINUTE_MS} from '../../domain/dates/durations.js';
import {OperationError} from '../operations/OperationError.js';
import {ensureVerifiedUser} from './ensureVerifiedUser.js';
import {
  assertNotLocked,
  createLockError,
  getSignInCodeRef,
  hashCode,
} from './signInCodes.js';

const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

/** Returns null if `code` is valid. */
async function findCodeError(activeCode, code, now) {
  if (!activeCode || now >= activeCode.expiresAt) {
    return new OperationError('code-expired', 'email has no unexpired code');
  }
  const hash = await hashCode(code, activeCode.salt);
  return timingSafeEqual(hash, activeCode.hash)
    ? null
    : new OperationError(
        'code-incorrect',
        'code does not match the stored hash',
      );
}

export async function verifySignInCode({db, auth, clock}, {email, code}) {
  const ref = getSignInCodeRef(db, email);

  // The error is returned, because a throw would roll back `failureCount`.
  const error = await db.runTransaction(async transaction => {
    const stored = (await transaction.get(ref)).data();
    if (!stored) {
      throw new OperationError('code-expired', 'email has requested no code');
    }
    const now = clock.now();
    assertNotLocked(stored, now);

    const codeError = await findCodeError(stored.activeCode, code, now);
    if (!codeError) {
      transaction.update(ref, {activeCode: null, failureCount: 0});
      return null;
    }
    const failureCount = stored.failureCount + 1;
    if (failureCount < MAX_FAILURE_COUNT) {
      transaction.update(ref, {failureCount});
      return codeError;
    }
    transaction.update(ref, {
      activeCode: null,
      failureCount: 0,
      lockedUntil: now + LOCK_DURATION_MS,
    });
    return createLockError(LOCK_DURATION_MS);
  });
  if (error) {
    throw error;
  }

  const uid = await ensureVerifiedUser(auth, email);
  return {customToken: await auth.createCustomToken(uid)};
}
