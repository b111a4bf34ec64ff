import * as logger from 'firebase-functions/logger';
import {HOUR_MS, MINUTE_MS} from '../../domain/dates/durations.js';
import {readRecord, updateRecord} from '../firestore/records.js';
import {closeMailJob, getMailJobRef, upsertEmailEntry} from './mailJobs.js';

/** Longer than a function can run, so an expired lease has no live holder. */
export const LEASE_MS = 10 * MINUTE_MS;

/** With the delays below, the attempts span about five days. */
export const MAX_ATTEMPT_COUNT = 20;
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 12 * HOUR_MS;

function getRetryDelayMs(attemptCount) {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

/** A first attempt is always due: another instance's clock set `nextAttemptAt`. */
function isAttemptDue({attemptCount, nextAttemptAt}, now) {
  return nextAttemptAt !== null && (attemptCount === 0 || nextAttemptAt <= now);
}

/** Returns the job, or null if it is closed, leased or not due. */
function acquireLease({db, clock}, jobRef) {
  return db.runTransaction(async transaction => {
    const job = readRecord(await transaction.get(jobRef));
    if (!job || !isAttemptDue(job, clock.now())) {
      return null;
    }
    const attemptCount = job.attemptCount + 1;
    transaction.update(jobRef, {
      attemptCount,
      nextAttemptAt: clock.now() + LEASE_MS,
    });
    return {...job, attemptCount};
  });
}

/** Returns the status of the attempt: `sent` or `failed`. */
async function attemptDelivery({mailer, config}, job) {
  // A constant Message-ID lets mail clients discard a repeated delivery.
  const messageId = `<${job.id}@${new URL(config.serverUrl).hostname}>`;
  try {
    await mailer.sendMail({...job.message, to: job.to, messageId});
    return 'sent';
  } catch (error) {
    logger.warn(
      `attempt ${job.attemptCount} of mailJobs/${job.id} failed`,
      error,
    );
    return 'failed';
  }
}

function recordAttempt({db, clock}, jobRef, job) {
  const {status, attemptCount} = job;
  const recordRef = db.doc(job.recordPath);

  return db.runTransaction(async transaction => {
    // Locks in the same order as the callers of `enqueueMail`.
    const record = readRecord(await transaction.get(recordRef));
    const storedJob = readRecord(await transaction.get(jobRef));
    // A job that was cancelled during the attempt is recorded only if it was sent.
    if (
      !storedJob ||
      (storedJob.status === 'cancelled' && status === 'failed')
    ) {
      return;
    }

    if (status === 'sent' || attemptCount >= MAX_ATTEMPT_COUNT) {
      closeMailJob(transaction, jobRef, status);
    } else {
      const nextAttemptAt = clock.now() + getRetryDelayMs(attemptCount);
      transaction.update(jobRef, {status, nextAttemptAt});
    }
    if (record) {
      updateRecord(transaction, recordRef, {
        emails: upsertEmailEntry(record.emails, job),
        // A delayed reminder counts against the day of its delivery.
        ...(job.kind === 'reminder' &&
          status === 'sent' && {lastReminderAt: clock.now()}),
      });
    }
  });
}

/**
 * Makes one delivery attempt. Delivery is at least once: if the instance stops
 * before it records the attempt, the job is due again when the lease expires.
 */
export async function deliverMailJob(context, {id}) {
  const jobRef = getMailJobRef(context.db, id);
  const job = await acquireLease(context, jobRef);
  if (job) {
    const status = await attemptDelivery(context, job);
    await recordAttempt(context, jobRef, {...job, status});
  }
}
