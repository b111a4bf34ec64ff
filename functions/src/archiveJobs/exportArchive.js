import {enqueueJob} from './jobRecords.js';

/** Queues the job that builds the ZIP of the whole archive, and returns `{jobId}`. */
export function exportArchive(context) {
  return context.db.runTransaction(transaction =>
    enqueueJob(context, transaction, {kind: 'export', year: null}),
  );
}
