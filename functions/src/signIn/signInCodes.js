import {createHash, randomInt, scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import {MINUTE_MS} from '../../domain/dates/durations.js';
import {CODE_LENGTH} from '../../domain/schemas/signIn.js';
import {OperationError} from '../operations/OperationError.js';

export const CODE_TTL_MS = 10 * MINUTE_MS;

const HASH_BYTES = 32;

/** The id is a hash, so the collection holds no email address. */
export function getSignInCodeRef(db, email) {
  return db
    .collection('signInCodes')
    .doc(createHash('sha256').update(email).digest('hex'));
}

export function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Uses scrypt, because a fast hash of six digits is reversed in a second. */
export function hashCode(code, salt) {
  return promisify(scrypt)(code, salt, HASH_BYTES);
}

export function createLockError(retryAfterMs) {
  return new OperationError(
    'sign-in-locked',
    `email is locked for ${retryAfterMs} ms`,
    {retryAfterMs},
  );
}

export function assertNotLocked({lockedUntil = 0}, now) {
  if (now < lockedUntil) {
    throw createLockError(lockedUntil - now);
  }
}
