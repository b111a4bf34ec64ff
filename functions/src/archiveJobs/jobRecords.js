// A job's stored status goes from `queued` to `running` to `completed` or `failed`.
import {randomUUID} from 'node:crypto';
import {getJobStatus} from '../../domain/archive/jobs.js';
import {MINUTE_MS, SECOND_MS} from '../../domain/dates/durations.js';
import {deleteFile} from '../files/fileStorage.js';
import {
  createRecord,
  queryByBusiness,
  readRecord,
  readRecords,
  updateRecord,
} from '../firestore/records.js';

/** The maximum for an event function. */
export const JOB_TIMEOUT_SECONDS = 540;

function getDeadline(clock) {
  return clock.now() + JOB_TIMEOUT_SECONDS * SECOND_MS + MINUTE_MS;
}

export function getJobRef(db, jobId) {
  return db.doc(`archiveJobs/${jobId}`);
}

export function getJobFileId(jobId) {
  return `zip-${jobId}`;
}

/** Returns the `{jobId}` of a new job, or of the same job if it is running. */
export async function enqueueJob(
  {db, clock, business},
  transaction,
  {kind, year},
) {
  const pendingJobs = readRecords(
    await transaction.get(
      queryByBusiness(db, 'archiveJobs', business.id).where(
        'deadlineAt',
        '>',
        clock.now(),
      ),
    ),
  );
  const sameJob = pendingJobs.find(
    job => job.kind === kind && job.year === year,
  );
  if (sameJob) {
    return {jobId: sameJob.id};
  }

  const jobId = randomUUID();
  createRecord(transaction, getJobRef(db, jobId), {
    businessId: business.id,
    kind,
    year,
    status: 'queued',
    fileCount: null,
    writtenFileCount: 0,
    deadlineAt: getDeadline(clock),
    createdAt: clock.now(),
  });
  return {jobId};
}

/** Returns the job to only one of the deliveries of its event, and null to the rest. */
export function claimJob({db, clock}, jobId) {
  const jobRef = getJobRef(db, jobId);
  return db.runTransaction(async transaction => {
    const job = readRecord(await transaction.get(jobRef));
    if (
      job?.status !== 'queued' ||
      getJobStatus(job, clock.now()) === 'failed'
    ) {
      return null;
    }
    updateRecord(transaction, jobRef, {
      status: 'running',
      deadlineAt: getDeadline(clock),
    });
    return job;
  });
}

/**
 * Deletes whatever the job has written, unless it has completed. The job stays
 * overdue until the deletion succeeds, so the hourly run retries it.
 */
export async function failJob({db, clock}, {id: jobId}) {
  const jobRef = getJobRef(db, jobId);
  const markFailed = deadlineAt =>
    db.runTransaction(async transaction => {
      const job = readRecord(await transaction.get(jobRef));
      const hasFailed = job?.status !== 'completed';
      if (job && hasFailed) {
        updateRecord(transaction, jobRef, {status: 'failed', deadlineAt});
      }
      return hasFailed;
    });

  if (await markFailed(clock.now())) {
    await deleteFile(db, getJobFileId(jobId));
    await markFailed(null);
  }
}
