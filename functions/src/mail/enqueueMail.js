import {getLocalDate} from '../../domain/dates/calendar.js';
import {MAX_DAILY_EMAIL_COUNT} from '../../domain/limits.js';
import {updateRecord} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';
import {cancelUndeliveredMail} from './cancelUndeliveredMail.js';
import {getMailJobRef, upsertEmailEntry} from './mailJobs.js';

/** `date` never decreases, so alternating time zones cannot reset the count. */
function incrementQuota(storedQuota, today) {
  const {date, emailCount} =
    storedQuota?.date >= today ? storedQuota : {date: today, emailCount: 0};
  if (emailCount >= MAX_DAILY_EMAIL_COUNT) {
    throw new OperationError(
      'email-limit',
      `emailCount on ${date} has reached ${MAX_DAILY_EMAIL_COUNT}`,
    );
  }
  return {date, emailCount: emailCount + 1};
}

/**
 * Queues `message` (`{to, subject, text, html, fromName, replyTo}`) once per
 * `id`, and lists it in the `emails` of `record`, where it supersedes an
 * undelivered email of the same `kind`.
 *
 * It reads and then writes, so call it after `transaction` has read `record`
 * and before its first write. It throws `email-limit` before writing anything.
 */
export async function enqueueMail(
  context,
  transaction,
  {id, kind, business, table, record, message},
) {
  const {db, clock} = context;
  const jobRef = getMailJobRef(db, id);
  const quotaRef = db.doc(`mailQuotas/${business.id}`);
  const [jobSnapshot, quotaSnapshot] = await transaction.getAll(
    jobRef,
    quotaRef,
  );
  if (jobSnapshot.exists) {
    return;
  }

  const queuedAt = clock.now();
  // The limit must not prevent the recording of a card payment.
  if (kind !== 'receipt') {
    const today = getLocalDate(queuedAt, business.timeZone);
    const quota = incrementQuota(quotaSnapshot.data(), today);
    transaction.set(quotaRef, {...quota, businessId: business.id});
  }

  const {to, subject, text, html, fromName = null, replyTo = null} = message;
  const job = {
    businessId: business.id,
    recordPath: `${table}/${record.id}`,
    kind,
    to,
    message: {subject, text, html, fromName, replyTo},
    status: 'queued',
    queuedAt,
    attemptCount: 0,
    nextAttemptAt: queuedAt,
  };
  transaction.create(jobRef, job);

  const emails = cancelUndeliveredMail(context, transaction, {
    table,
    record,
    kinds: [kind],
  });
  updateRecord(transaction, db.doc(job.recordPath), {
    emails: upsertEmailEntry(emails, {...job, id}),
  });
}
