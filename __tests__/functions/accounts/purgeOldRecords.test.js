import {
  COUNTER_RETENTION_MS,
  MAIL_JOB_RETENTION_MS,
  purgeOldRecords,
} from '~server/accounts/purgeOldRecords';
import {
  createTestContext,
  createTestRecord,
  runOperationAs,
} from '~support/server';

let context;

beforeEach(() => {
  context = createTestContext();
});

async function listIds(collection) {
  const {docs} = await context.db.collection(collection).get();
  return docs.map(({id}) => id);
}

test.each([
  [COUNTER_RETENTION_MS, 1],
  [COUNTER_RETENTION_MS + 1, 0],
])(
  '%i ms after a code request, keeps %i sign-in records',
  async (ageMs, expectedCount) => {
    await runOperationAs(context, null, 'requestSignInCode', {
      email: 'dana@example.com',
    });
    context.clock.advanceTime(ageMs);

    await purgeOldRecords(context);

    expect(await listIds('signInCodes')).toHaveLength(expectedCount);
  },
);

test('deletes the mail quotas older than COUNTER_RETENTION_MS', async () => {
  for (const date of ['2027-03-12', '2027-03-13']) {
    await createTestRecord(context, 'mailQuotas', {id: date, date});
  }

  await purgeOldRecords(context);

  expect(await listIds('mailQuotas')).toEqual(['2027-03-13']);
});

test('deletes the sent and cancelled jobs older than MAIL_JOB_RETENTION_MS', async () => {
  const cutoff = context.clock.now() - MAIL_JOB_RETENTION_MS;
  for (const status of ['cancelled', 'failed', 'queued', 'sent']) {
    await createTestRecord(context, 'mailJobs', {
      id: status,
      status,
      queuedAt: cutoff - 1,
    });
  }
  await createTestRecord(context, 'mailJobs', {
    id: 'recent',
    status: 'sent',
    queuedAt: cutoff,
  });

  await purgeOldRecords(context);

  expect(await listIds('mailJobs')).toEqual(['failed', 'queued', 'recent']);
});
