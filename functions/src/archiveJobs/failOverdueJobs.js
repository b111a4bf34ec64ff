import {processDueRecords} from '../scheduled/processDueRecords.js';
import {failJob} from './jobRecords.js';

/** Deletes the chunks that interrupted jobs have left. */
export function failOverdueJobs(context) {
  return processDueRecords(
    context,
    {table: 'archiveJobs', dueField: 'deadlineAt'},
    failJob,
  );
}
