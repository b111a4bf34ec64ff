import {DAY_MS, HOUR_MS} from '~domain/dates/durations';
import {failOverdueJobs} from '~server/archiveJobs/failOverdueJobs';
import {deleteExpiredFiles} from '~server/files/deleteExpiredFiles';
import {CHUNK_BYTES} from '~server/files/fileStorage';
import {
  createTestArchiveItem,
  extractZip,
  readStoredFile,
  runTestJob,
} from '~support/archive';
import {
  expectRecoveryFromEachFault,
  FAULT_TEST_TIMEOUT_MS,
} from '~support/faultInjection';
import {createInvoiceFixture} from '~support/invoices';
import {listTestRecords} from '~support/server';

jest.mock('firebase-functions/logger');
jest.setTimeout(FAULT_TEST_TIMEOUT_MS);

async function createArchive(byteLength) {
  const fixture = await createInvoiceFixture();
  await createTestArchiveItem(fixture, {byteLength});
  return fixture;
}

async function countStoredDocuments({context: {db}}) {
  const files = await db.collection('files').select().get();
  const chunks = await db.collectionGroup('chunks').select().get();
  return {fileCount: files.size, chunkCount: chunks.size};
}

/** The ZIP's `fileUrl` is on the record of `table` that has this `kind`. */
function createJobScenario(runJob, {table, kind}) {
  const findZipRecord = async fixture =>
    (await listTestRecords(fixture.context, table, fixture.business.id)).find(
      record => record.kind === kind && record.fileUrl,
    );
  return {
    runSteps: runJob,
    // The app offers Retry once an unfinished job has passed its deadline.
    async retrySteps(fixture) {
      fixture.context.clock.advanceTime(HOUR_MS);
      await failOverdueJobs(fixture.context);
      if (!(await findZipRecord(fixture))) {
        await runJob(fixture);
      }
    },
    async readState(fixture) {
      const zip = await readStoredFile(fixture, await findZipRecord(fixture));
      return {
        ...(await countStoredDocuments(fixture)),
        zipPaths: Object.keys(extractZip(zip)),
      };
    },
  };
}

test('a retried year close leaves one complete pack', () =>
  expectRecoveryFromEachFault(
    {
      ...createJobScenario(
        fixture => runTestJob(fixture, 'closeYear', {year: 2026}),
        {table: 'archiveItems', kind: 'year_close'},
      ),
      createFixture: () => createArchive(100),
    },
    {
      fileCount: 2,
      chunkCount: 0,
      zipPaths: [
        'Revenue summary 2026.pdf',
        'Payments 2026.csv',
        '2026/03/INV-1001.pdf',
      ],
    },
  ));

test('a retried export leaves one complete ZIP and no orphaned chunk', () =>
  expectRecoveryFromEachFault(
    {
      ...createJobScenario(fixture => runTestJob(fixture, 'exportArchive'), {
        table: 'archiveJobs',
        kind: 'export',
      }),
      createFixture: () => createArchive(CHUNK_BYTES),
    },
    {fileCount: 2, chunkCount: 2, zipPaths: ['2026/03/INV-1001.pdf']},
  ));

test('a retried deletion of an expired export leaves no orphaned chunk', () =>
  expectRecoveryFromEachFault(
    {
      async createFixture() {
        const fixture = await createArchive(CHUNK_BYTES);
        await runTestJob(fixture, 'exportArchive');
        fixture.context.clock.advanceTime(DAY_MS);
        return fixture;
      },
      runSteps: ({context}) => deleteExpiredFiles(context),
      readState: countStoredDocuments,
    },
    {fileCount: 1, chunkCount: 1},
  ));
