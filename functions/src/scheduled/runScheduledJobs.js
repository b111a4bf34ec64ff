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

export async function runScheduledJobs(context) {
  for (const runJob of SCHEDULED_JOBS) {
    await runIsolated(runJob.name, () => runJob(context));
  }
}
