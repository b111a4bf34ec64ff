import {getJobStatus} from '../../domain/archive/jobs.js';
import {SECOND_MS} from '../../domain/dates/durations.js';
import {writeFile} from '../files/fileStorage.js';
import {getMediaUrl} from '../files/mediaUrls.js';
import {readRecord, updateRecord} from '../firestore/records.js';
import {createZipStream} from './createZipStream.js';
import {claimJob, failJob, getJobFileId, getJobRef} from './jobRecords.js';
import {listCurrentItems} from './listCurrentItems.js';
import {planExport} from './planExport.js';
import {planYearClose} from './planYearClose.js';
import {readItemEntries} from './readItemEntries.js';

/**
 * A planner returns `{fileName, generatedEntries, items, publishZip}`.
 * `publishZip(transaction, fileFields)` makes the stored ZIP reachable.
 */
const PLANNERS = {export: planExport, year_close: planYearClose};

const PROGRESS_INTERVAL_MS = SECOND_MS;

async function* readEntries(
  context,
  job,
  {generatedEntries, items, fileCount},
) {
  const {db, clock} = context;
  let writtenFileCount = generatedEntries.length;
  let nextReportAt = 0;

  yield* generatedEntries;
  for await (const entry of readItemEntries(context, items)) {
    if (clock.now() >= nextReportAt) {
      const batch = db.batch();
      updateRecord(batch, getJobRef(db, job.id), {fileCount, writtenFileCount});
      await batch.commit();
      nextReportAt = clock.now() + PROGRESS_INTERVAL_MS;
    }
    yield entry;
    writtenFileCount += 1;
  }
}

function completeJob({db, clock}, job, {fileCount, publishZip}, file) {
  const jobRef = getJobRef(db, job.id);
  return db.runTransaction(async transaction => {
    const storedJob = readRecord(await transaction.get(jobRef));
    // The SDK repeats a transaction whose commit response was lost.
    if (storedJob?.status === 'completed') {
      return;
    }
    if (!storedJob || getJobStatus(storedJob, clock.now()) !== 'running') {
      throw new Error(`jobId ${job.id} is no longer running`);
    }
    updateRecord(transaction, jobRef, {
      status: 'completed',
      deadlineAt: null,
      fileCount,
      writtenFileCount: fileCount,
    });
    publishZip(transaction, {
      fileUrl: getMediaUrl(file.id),
      fileName: file.fileName,
      byteLength: file.byteLength,
    });
  });
}

async function buildZip(serverContext, job) {
  const {db} = serverContext;
  const business = readRecord(
    await db.doc(`businesses/${job.businessId}`).get(),
  );
  const context = {...serverContext, business};

  const plan = await PLANNERS[job.kind](
    context,
    job,
    await listCurrentItems(context),
  );
  const fileCount = plan.generatedEntries.length + plan.items.length;
  const metadata = {
    id: getJobFileId(job.id),
    businessId: business.id,
    contentType: 'application/zip',
    fileName: plan.fileName,
    scope: 'owner',
  };
  const entries = readEntries(context, job, {...plan, fileCount});
  const file = await writeFile(db, metadata, await createZipStream(entries));
  await completeJob(context, job, {...plan, fileCount}, file);
}

/** Builds the ZIP of a queued job. A failed job leaves no file. Idempotent. */
export async function runArchiveJob(context, {id: jobId}) {
  const job = await claimJob(context, jobId);
  if (!job) {
    return;
  }
  try {
    await buildZip(context, job);
  } catch (error) {
    await failJob(context, job);
    throw error;
  }
}
