import {getLocalDate} from '../../domain/dates/calendar.js';
import {DAY_MS} from '../../domain/dates/durations.js';
import {deleteQueryResults} from '../firestore/deleteQueryResults.js';

/** Longer than any rate limit, lock or daily quota, in every time zone. */
export const COUNTER_RETENTION_MS = 2 * DAY_MS;

/** A closed job only keeps a retried request from sending its email again. */
export const MAIL_JOB_RETENTION_MS = 90 * DAY_MS;

export async function purgeOldRecords({db, clock}) {
  const counterCutoff = clock.now() - COUNTER_RETENTION_MS;
  await deleteQueryResults(
    db.collection('signInCodes').where('requestedAt', '<', counterCutoff),
  );
  await deleteQueryResults(
    db
      .collection('mailQuotas')
      .where('date', '<', getLocalDate(counterCutoff, 'UTC')),
  );
  // A failed job remains, because `cancelUndeliveredMail` updates it.
  await deleteQueryResults(
    db
      .collection('mailJobs')
      .where('status', 'in', ['sent', 'cancelled'])
      .where('queuedAt', '<', clock.now() - MAIL_JOB_RETENTION_MS),
  );
}
