import {once} from 'node:events';
import {SECOND_MS} from '../../domain/dates/durations.js';
import {purgeOldRecords} from '../accounts/purgeOldRecords.js';
import {runDueBusinessDeletions} from '../accounts/runBusinessDeletion.js';
import {archiveDueInvoices} from '../archive/archiveDueInvoices.js';
import {failOverdueJobs} from '../archiveJobs/failOverdueJobs.js';
import {deleteExpiredFiles} from '../files/deleteExpiredFiles.js';
import {deliverDueMail} from '../mail/deliverDueMail.js';
import {pollAccounts} from '../onlinePayments/pollAccounts.js';
import {pollCheckouts} from '../onlinePayments/pollCheckouts.js';
import {sendDueReminders} from '../reminders/sendDueReminders.js';
import {checkDuePurchases} from '../subscriptions/checkDuePurchases.js';
import {runIsolated} from './runIsolated.js';

// `pollCheckouts` precedes the reminders, so that a paid invoice gets none.
// `deliverDueMail` follows every job that queues mail, so that a new email
// supersedes a failed one before that one is retried.
const SCHEDULED_JOBS = [
  checkDuePurchases,
  pollCheckouts,
  sendDueReminders,
  deliverDueMail,
  archiveDueInvoices,
  failOverdueJobs,
  deleteExpiredFiles,
  pollAccounts,
  purgeOldRecords,
  runDueBusinessDeletions,
];

export const RUN_TIMEOUT_SECONDS = 540;

/** Reserved for each job, and once more for the pages in progress at the end. */
const MIN_JOB_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Starts each job when the previous one ends or times out. A job may use all the
 * time that is not reserved; after its timeout it finishes only its current page.
 */
export async function runScheduledJobs(context) {
  const {clock} = context;
  const deadline = clock.now() + RUN_TIMEOUT_SECONDS * SECOND_MS;
  const tasks = [];

  for (const [index, runJob] of SCHEDULED_JOBS.entries()) {
    const reservedMs = (SCHEDULED_JOBS.length - index) * MIN_JOB_TIMEOUT_MS;
    const signal = AbortSignal.timeout(
      Math.max(deadline - clock.now() - reservedMs, MIN_JOB_TIMEOUT_MS),
    );
    const task = runIsolated(runJob.name, () => runJob({...context, signal}));
    tasks.push(task);
    await Promise.race([task, once(signal, 'abort')]);
  }
  await Promise.all(tasks);
}
