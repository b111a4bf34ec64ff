import {archiveDueInvoices} from '../archive/archiveDueInvoices.js';
import {deleteExpiredFiles} from '../files/deleteExpiredFiles.js';
import {deliverDueMail} from '../mail/deliverDueMail.js';
import {checkDuePurchases} from '../subscriptions/checkDuePurchases.js';
import {runIsolated} from './runIsolated.js';

// `deliverDueMail` follows every job that queues mail, so that a new email
// supersedes a failed one before that one is retried.
const SCHEDULED_JOBS = [
  checkDuePurchases,
  deliverDueMail,
  archiveDueInvoices,
  deleteExpiredFiles,
];

export async function runScheduledJobs(context) {
  for (const runJob of SCHEDULED_JOBS) {
    await runIsolated(runJob.name, () => runJob(context));
  }
}
