// `fixture` is the result of `createInvoiceFixture`.
import {randomBytes, randomUUID} from 'node:crypto';
import {unzipSync} from 'fflate';
import {runArchiveJob} from '~server/archiveJobs/runArchiveJob';
import {getFile, readFile, writeFile} from '~server/files/fileStorage';
import {getFileId, getMediaUrl} from '~server/files/mediaUrls';
import {createTestRecord, getTestRecord, runOperationAs} from './server';

/** Returns each file's Buffer by path. The server writes with another library. */
export function extractZip(zipBytes) {
  return Object.fromEntries(
    Object.entries(unzipSync(zipBytes)).map(([path, bytes]) => [
      path,
      Buffer.from(bytes),
    ]),
  );
}

/** Returns the bytes of an archive item or a completed export. */
export async function readStoredFile({context: {db}}, {fileUrl}) {
  return readFile(db, await getFile(db, getFileId(fileUrl)));
}

/** Stores an archive item without an invoice. Returns it with its random `bytes`. */
export async function createTestArchiveItem(
  {context, business},
  {byteLength = 100, ...overrides} = {},
) {
  const bytes = randomBytes(byteLength);
  const metadata = {id: randomUUID(), businessId: business.id};
  await writeFile(context.db, metadata, bytes);
  const item = await createTestRecord(context, 'archiveItems', {
    ...metadata,
    kind: 'invoice_pdf',
    year: 2026,
    month: 3,
    label: null,
    fileUrl: getMediaUrl(metadata.id),
    fileName: 'INV-1001.pdf',
    ...overrides,
  });
  return {...item, bytes};
}

export function reloadJob({context}, {id}) {
  return getTestRecord(context, 'archiveJobs', id);
}

export async function enqueueTestJob(fixture, operationName, input) {
  const {context, owner} = fixture;
  const {jobId} = await runOperationAs(context, owner, operationName, input);
  return reloadJob(fixture, {id: jobId});
}

/** Queues a job and runs it, as its trigger would. Returns the finished job. */
export async function runTestJob(fixture, operationName, input) {
  const job = await enqueueTestJob(fixture, operationName, input);
  await runArchiveJob(fixture.context, job);
  return reloadJob(fixture, job);
}
