import {DAY_MS, MINUTE_MS} from '~domain/dates/durations';
import {readRecord} from '~server/firestore/records';
import {cancelUndeliveredMail} from '~server/mail/cancelUndeliveredMail';
import {deliverDueMail} from '~server/mail/deliverDueMail';
import {
  deliverMailJob,
  LEASE_MS,
  MAX_ATTEMPT_COUNT,
} from '~server/mail/deliverMailJob';
import {enqueueMail} from '~server/mail/enqueueMail';
import {
  createTestContext,
  createTestRecord,
  getTestRecord,
  TEST_TIME,
} from '~support/server';

jest.mock('firebase-functions/logger');

const BUSINESS = {id: 'business-1', timeZone: 'America/Chicago'};

let context;

beforeEach(async () => {
  context = createTestContext();
  await createTestRecord(context, 'invoices', {
    id: 'invoice-1',
    businessId: BUSINESS.id,
  });
});

function runInTransaction(changeMail, options) {
  const {db} = context;
  return db.runTransaction(async transaction => {
    const record = readRecord(
      await transaction.get(db.doc('invoices/invoice-1')),
    );
    await changeMail(context, transaction, {
      table: 'invoices',
      record,
      ...options,
    });
  });
}

/** The subject is the job's id. */
function enqueueJob(id, kind = 'reminder', changeMail = enqueueMail) {
  return runInTransaction(changeMail, {
    id,
    kind,
    business: BUSINESS,
    message: {
      to: 'maria@example.com',
      subject: id,
      text: 'Text',
      html: '<p>Text</p>',
    },
  });
}

async function failDueMail() {
  context.mailer.isFailing = true;
  await deliverDueMail(context);
  context.mailer.isFailing = false;
}

/** Returns the subjects of all the messages sent so far. */
async function deliverAfter(delayMs) {
  context.clock.advanceTime(delayMs);
  await deliverDueMail(context);
  return context.mailer.sentMessages.map(({subject}) => subject);
}

function deliverWithMailer(sendMail) {
  return deliverDueMail({...context, mailer: {sendMail}});
}

async function getEntryStatuses() {
  const {emails} = await getTestRecord(context, 'invoices', 'invoice-1');
  return Object.fromEntries(emails.map(({id, status}) => [id, status]));
}

describe('enqueueMail', () => {
  test('adds a queued entry to the record', async () => {
    await enqueueJob('first');

    const {emails} = await getTestRecord(context, 'invoices', 'invoice-1');
    expect(emails).toEqual([
      {
        id: 'first',
        kind: 'reminder',
        to: 'maria@example.com',
        queuedAt: TEST_TIME,
        status: 'queued',
      },
    ]);
  });

  test('ignores an id that was delivered already', async () => {
    await enqueueJob('first');
    await deliverDueMail(context);
    await enqueueJob('first');

    expect(await deliverAfter(DAY_MS)).toEqual(['first']);
  });

  test('supersedes an undelivered email of the same kind', async () => {
    await enqueueJob('first');
    await failDueMail();
    await enqueueJob('second');

    expect(await deliverAfter(DAY_MS)).toEqual(['second']);
    expect(await getEntryStatuses()).toEqual({second: 'sent'});
  });

  test('keeps sent emails and emails of another kind', async () => {
    await enqueueJob('first');
    await deliverDueMail(context);
    await enqueueJob('second', 'document');
    await enqueueJob('third');

    expect(await getEntryStatuses()).toEqual({
      first: 'sent',
      second: 'queued',
      third: 'queued',
    });
  });

  test('combines with cancelUndeliveredMail in one transaction', async () => {
    await enqueueJob('first');

    await enqueueJob('second', 'receipt', async (...args) => {
      await enqueueMail(...args);
      cancelUndeliveredMail(...args);
    });

    expect(await getEntryStatuses()).toEqual({second: 'queued'});
  });
});

describe('daily limit', () => {
  beforeEach(async () => {
    await context.db
      .doc('mailQuotas/business-1')
      .set({date: '2027-03-15', emailCount: 499});
    await enqueueJob('email500');
  });

  test('rejects email 501 until midnight in the business’s time zone', async () => {
    context.clock.setTime('2027-03-16T04:59:59Z');

    await expect(enqueueJob('email501')).rejects.toMatchObject({
      code: 'email-limit',
    });
  });

  test('resets at midnight in the business’s time zone', async () => {
    context.clock.setTime('2027-03-16T05:00:00Z');

    await enqueueJob('email501');

    expect(await getEntryStatuses()).toEqual({email501: 'queued'});
  });

  test('does not apply to a repeated id', async () => {
    await enqueueJob('email500');

    expect(await getEntryStatuses()).toEqual({email500: 'queued'});
  });
});

describe('delivery', () => {
  beforeEach(() => enqueueJob('first'));

  test('sends one message for two concurrent trigger events', async () => {
    await Promise.all([
      deliverMailJob(context, {id: 'first'}),
      deliverMailJob(context, {id: 'first'}),
    ]);

    expect(context.mailer.sentMessages).toMatchObject([
      {
        to: 'maria@example.com',
        text: 'Text',
        messageId: '<first@crewslip.test>',
      },
    ]);
  });

  test('marks the entry failed at the first failure', async () => {
    await failDueMail();

    expect(await getEntryStatuses()).toEqual({first: 'failed'});
  });

  test('doubles the retry delay after each failure', async () => {
    await failDueMail();
    context.clock.advanceTime(MINUTE_MS);
    await failDueMail();

    expect(await deliverAfter(2 * MINUTE_MS - 1)).toEqual([]);
    expect(await deliverAfter(1)).toEqual(['first']);
  });

  test('stops after MAX_ATTEMPT_COUNT failures', async () => {
    await context.db
      .doc('mailJobs/first')
      .update({attemptCount: MAX_ATTEMPT_COUNT - 1});
    await failDueMail();

    expect(await deliverAfter(DAY_MS)).toEqual([]);
  });

  test.each([
    [LEASE_MS - 1, 0],
    [LEASE_MS, 1],
  ])(
    '%i ms into an unfinished attempt, another run sends %i messages',
    async (elapsedMs, expectedCount) => {
      await deliverWithMailer(() => deliverAfter(elapsedMs));

      expect(context.mailer.sentMessages).toHaveLength(expectedCount);
    },
  );

  test('does not send a cancelled job', async () => {
    await runInTransaction(cancelUndeliveredMail);

    await deliverMailJob(context, {id: 'first'});

    expect(context.mailer.sentMessages).toEqual([]);
    expect(await getEntryStatuses()).toEqual({});
  });

  test('does not retry a job that was cancelled during a failed attempt', async () => {
    await deliverWithMailer(async () => {
      await runInTransaction(cancelUndeliveredMail);
      throw new Error('connection reset');
    });

    expect(await deliverAfter(DAY_MS)).toEqual([]);
  });

  test('lists a job that was cancelled during a successful attempt', async () => {
    await deliverWithMailer(() => runInTransaction(cancelUndeliveredMail));

    expect(await getEntryStatuses()).toEqual({first: 'sent'});
  });
});
