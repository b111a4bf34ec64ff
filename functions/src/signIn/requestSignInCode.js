import {randomBytes} from 'node:crypto';
import {FieldValue} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {HOUR_MS} from '../../domain/dates/durations.js';
import {CODE_REQUEST_INTERVAL_MS} from '../../domain/schemas/signIn.js';
import {renderSignInEmail} from '../emails/renderSignInEmail.js';
import {OperationError} from '../operations/OperationError.js';
import {
  assertNotLocked,
  CODE_TTL_MS,
  generateCode,
  getSignInCodeRef,
  hashCode,
} from './signInCodes.js';

const MAX_HOURLY_REQUEST_COUNT = 10;
const SALT_BYTES = 16;

/** `requestTimes` holds the latest requests, oldest first. */
function assertWithinRateLimit(requestTimes, now) {
  const allowedAt = Math.max(
    (requestTimes.at(-1) ?? -Infinity) + CODE_REQUEST_INTERVAL_MS,
    (requestTimes.at(-MAX_HOURLY_REQUEST_COUNT) ?? -Infinity) + HOUR_MS,
  );
  if (now < allowedAt) {
    const retryAfterMs = allowedAt - now;
    throw new OperationError(
      'code-rate-limit',
      `the next code request is allowed in ${retryAfterMs} ms`,
      {retryAfterMs},
    );
  }
}

/** Replaces the email's code, and keeps its failure count. */
export async function requestSignInCode({db, clock, mailer}, {email}) {
  const ref = getSignInCodeRef(db, email);
  const code = generateCode();
  const salt = randomBytes(SALT_BYTES);
  const now = clock.now();

  await db.runTransaction(async transaction => {
    const stored = (await transaction.get(ref)).data() ?? {
      failureCount: 0,
      requestTimes: [],
    };
    assertNotLocked(stored, now);
    assertWithinRateLimit(stored.requestTimes, now);
    transaction.set(ref, {
      ...stored,
      activeCode: {
        hash: await hashCode(code, salt),
        salt,
        expiresAt: now + CODE_TTL_MS,
      },
      requestedAt: now,
      requestTimes: [...stored.requestTimes, now].slice(
        -MAX_HOURLY_REQUEST_COUNT,
      ),
    });
  });

  // A mail job would store the code, so this email is sent directly.
  try {
    await mailer.sendMail({to: email, ...renderSignInEmail(code)});
  } catch (error) {
    // An SMTP server's response can quote the message.
    logger.error(
      `sign-in email failed: ${error.message.replaceAll(code, '[redacted]')}`,
    );
    await ref.update({requestTimes: FieldValue.arrayRemove(now)});
    throw new OperationError('code-not-sent', 'mailer.sendMail rejected');
  }
}
