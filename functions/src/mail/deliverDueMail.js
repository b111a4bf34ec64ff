import {processDueRecords} from '../scheduled/processDueRecords.js';
import {deliverMailJob} from './deliverMailJob.js';

/** Retries failed jobs, and delivers those whose trigger did not finish. */
export function deliverDueMail(context) {
  return processDueRecords(
    context,
    {table: 'mailJobs', dueField: 'nextAttemptAt'},
    deliverMailJob,
  );
}
