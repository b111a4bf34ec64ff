import {DAY_MS, HOUR_MS} from '~domain/dates/durations';
import {failOverdueJobs} from '~server/archiveJobs/failOverdueJobs';
import {claimJob, getJobFileId} from '~server/archiveJobs/jobRecords';
import {runArchiveJob} from '~server/archiveJobs/runArchiveJob';
import {deleteExpiredFiles} from '~server/files/deleteExpiredFiles';
import {CHUNK_BYTES, getFile, getFileRef} from '~server/files/fileStorage';
import {getFileId} from '~server/files/mediaUrls';
import {
  createTestArchiveItem,
  enqueueTestJob,
  extractZip,
  readStoredFile,
  reloadJob,
  runTestJob,
} from '~support/archive';
import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
} from '~support/invoices';
import {extractPdfText} from '~support/pdf';
import {getTestRecord} from '~support/server';

let fixture;
let context;

beforeEach(async () => {
  fixture = await createInvoiceFixture({invoicePrefix: 'INV/27/'});
  context = fixture.context;
});

async function exportFiles() {
  const job = await runTestJob(fixture, 'exportArchive');
  return extractZip(await readStoredFile(fixture, job));
}

function getChunks(fileId) {
  return getFileRef(context.db, fileId).collection('chunks');
}

async function expectFailedWithoutFile(job) {
  const fileId = getJobFileId(job.id);
  expect(await reloadJob(fixture, job)).toMatchObject({status: 'failed'});
  expect(await getFile(context.db, fileId)).toBeNull();
  expect((await getChunks(fileId).get()).size).toBe(0);
}

test('archives a due invoice first, with no directory from its prefix', async () => {
  await recordTestPayment(fixture, await createSentInvoice(fixture));

  expect(Object.keys(await exportFiles())).toEqual([
    '2027/03/INV-27-1001 Maria Lopez.pdf',
  ]);
});

test.each([
  ['item', item => `archiveItems/${item.id}`],
  ['file', item => `files/${getFileId(item.fileUrl)}`],
])('renders a paid invoice whose %s is missing', async (_, getPath) => {
  const invoice = await createSentInvoice(fixture);
  await recordTestPayment(fixture, invoice);
  await exportFiles();
  const item = await getTestRecord(context, 'archiveItems', invoice.id);
  await context.db.doc(getPath(item)).delete();

  const [pdf] = Object.values(await exportFiles());

  expect(extractPdfText(pdf)).toContain('INV/27/1001');
});

test('keeps each file with its path across read batches', async () => {
  const items = await Promise.all(
    Array.from({length: 60}, (_, index) =>
      createTestArchiveItem(fixture, {fileName: `${index}.pdf`}),
    ),
  );

  expect(await exportFiles()).toEqual(
    Object.fromEntries(
      items.map(item => [`2026/03/${item.fileName}`, item.bytes]),
    ),
  );
});

test("excludes another business's items", async () => {
  await createTestArchiveItem(await createInvoiceFixture({}, context));

  expect(await exportFiles()).toEqual({});
});

test('ignores a repeated event for a completed job', async () => {
  const job = await runTestJob(fixture, 'exportArchive');

  await runArchiveJob(context, job);

  expect(await reloadJob(fixture, job)).toEqual(job);
});

test('leaves no partial ZIP when a read fails mid-stream', async () => {
  const item = await createTestArchiveItem(fixture, {
    byteLength: 8 * CHUNK_BYTES,
  });
  const {docs} = await getChunks(getFileId(item.fileUrl)).select().get();
  await docs.at(-1).ref.delete();
  const job = await enqueueTestJob(fixture, 'exportArchive');

  await expect(runArchiveJob(context, job)).rejects.toThrow(TypeError);

  await expectFailedWithoutFile(job);
});

test('deletes the chunks of an interrupted job after deadlineAt', async () => {
  const job = await enqueueTestJob(fixture, 'exportArchive');
  await claimJob(context, job.id);
  await getChunks(getJobFileId(job.id)).add({data: Buffer.from('PK')});
  context.clock.advanceTime(HOUR_MS);

  await failOverdueJobs(context);

  await expectFailedWithoutFile(job);
});

test.each([
  [DAY_MS - 1, true],
  [DAY_MS, false],
])('after %i ms the ZIP exists: %s', async (elapsedMs, expected) => {
  const job = await runTestJob(fixture, 'exportArchive');
  context.clock.advanceTime(elapsedMs);

  await deleteExpiredFiles(context);

  expect(Boolean(await getFile(context.db, getJobFileId(job.id)))).toBe(
    expected,
  );
});
