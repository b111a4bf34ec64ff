import {getPackId} from '~domain/archive/yearClose';
import {HOUR_MS} from '~domain/dates/durations';
import {runArchiveJob} from '~server/archiveJobs/runArchiveJob';
import {
  enqueueTestJob,
  extractZip,
  readStoredFile,
  runTestJob,
} from '~support/archive';
import {createInvoiceFixture, createSentInvoice} from '~support/invoices';
import {
  createTestMember,
  listTestRecords,
  runOperationAs,
} from '~support/server';

let fixture;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
});

const closeYear = year => runTestJob(fixture, 'closeYear', {year});
const listRecords = table =>
  listTestRecords(fixture.context, table, fixture.business.id);

test('makes one pack for two concurrent closes', async () => {
  const jobs = await Promise.all(
    [2026, 2026].map(year => enqueueTestJob(fixture, 'closeYear', {year})),
  );
  await Promise.all(jobs.map(job => runArchiveJob(fixture.context, job)));

  expect(await listRecords('archiveItems')).toMatchObject([
    {kind: 'year_close', year: 2026, month: null},
  ]);
  expect(await listRecords('files')).toHaveLength(1);
});

test('rejects a year that has a pack', async () => {
  await closeYear(2026);

  await expect(closeYear(2026)).rejects.toMatchObject({code: 'year-closed'});
});

test('issues no invoice whose archive item would have the id of a pack', async () => {
  const otherFixture = await createInvoiceFixture({}, fixture.context);
  const id = getPackId(fixture.business.id, 2026);

  await expect(createSentInvoice(otherFixture, {id})).rejects.toMatchObject({
    code: 'invalid-input',
    details: {field: 'invoiceId'},
  });
});

test('rejects a year until it ends in the business time zone', async () => {
  fixture.context.clock.setTime('2028-01-01T05:59:59Z');
  await expect(closeYear(2027)).rejects.toMatchObject({code: 'year-not-ended'});

  fixture.context.clock.setTime('2028-01-01T06:00:00Z');
  expect(await closeYear(2027)).toMatchObject({status: 'completed'});
});

test('leaves the year open after an interrupted job', async () => {
  await enqueueTestJob(fixture, 'closeYear', {year: 2026});
  fixture.context.clock.advanceTime(HOUR_MS);

  expect(await closeYear(2026)).toMatchObject({status: 'completed'});
});

test('exports the pack unchanged in its year directory', async () => {
  await closeYear(2026);
  const [pack] = await listRecords('archiveItems');

  const job = await runTestJob(fixture, 'exportArchive');

  expect(extractZip(await readStoredFile(fixture, job))).toEqual({
    '2026/Reyes Plumbing year-close 2026.zip': await readStoredFile(
      fixture,
      pack,
    ),
  });
});

test('rejects closeYear without a subscription', async () => {
  fixture = await createInvoiceFixture({subscriptionActive: false});

  await expect(closeYear(2026)).rejects.toMatchObject({
    code: 'subscription-inactive',
  });
});

test.each(['closeYear', 'exportArchive'])('rejects %s for crew', async name => {
  const {context, business} = fixture;
  const crewMember = await createTestMember(context, business);

  await expect(
    runOperationAs(context, crewMember, name, {year: 2026}),
  ).rejects.toMatchObject({code: 'owner-only'});
});
