/** Bounds the size of a record that is sent again and again. */
const MAX_EMAIL_ENTRY_COUNT = 100;

export function getMailJobRef(db, jobId) {
  return db.collection('mailJobs').doc(jobId);
}

/** Ends a job's attempts. The document remains, so its id is never sent again. */
export function closeMailJob(transaction, jobRef, status) {
  transaction.update(jobRef, {status, nextAttemptAt: null, message: null});
}

/** Returns `emails` with the entry of `job` added or replaced, oldest first. */
export function upsertEmailEntry(emails, {id, kind, to, queuedAt, status}) {
  const entriesById = new Map(emails.map(entry => [entry.id, entry]));
  entriesById.set(id, {id, kind, to, queuedAt, status});
  return [...entriesById.values()]
    .sort((first, second) => first.queuedAt - second.queuedAt)
    .slice(-MAX_EMAIL_ENTRY_COUNT);
}
