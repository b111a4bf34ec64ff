import * as logger from 'firebase-functions/logger';
import {deliverDueMail} from '~server/mail/deliverDueMail';
import {runScheduledJobs} from '~server/scheduled/runScheduledJobs';
import {countDocumentReads} from '~dev/countDocumentReads';
import {
  createDraftInvoice,
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
  reloadInvoice,
  reverseTestPayment,
  voidTestInvoice,
} from '~support/invoices';
import {applySyncOpAs, runOperationAs, updateTestRecord} from '~support/server';

jest.mock('firebase-functions/logger');

// 09:00 in Chicago at each default offset from the due date, 29 March.
const BEFORE_DUE_AT = Date.parse('2027-03-26T14:00:00Z');
const DUE_AT = Date.parse('2027-03-29T14:00:00Z');
const AFTER_DUE_AT = Date.parse('2027-04-05T14:00:00Z');

async function createFixture(context) {
  const fixture = await createInvoiceFixture({}, context);
  return {...fixture, invoice: await createSentInvoice(fixture)};
}

/** Returns every message sent so far. */
async function runJobsAt({context}, time) {
  context.clock.setTime(time);
  await runScheduledJobs(context);
  return context.mailer.sentMessages;
}

function sendReminder({context, owner, invoice}) {
  return runOperationAs(context, owner, 'sendReminder', {
    invoiceId: invoice.id,
  });
}

describe('the scheduled run', () => {
  test('emails the current balance, with the business as Reply-To', async () => {
    const fixture = await createFixture();
    await recordTestPayment(fixture, fixture.invoice, {amount: 5000});

    expect(await runJobsAt(fixture, BEFORE_DUE_AT)).toMatchObject([
      {
        to: fixture.client.email,
        replyTo: 'office@example.com',
        subject:
          'Reminder: invoice INV-1001 from Reyes Plumbing is due on Mar 29',
        text: expect.stringContaining('$150.00'),
      },
    ]);
  });

  test('sends nothing before 09:00 business time', async () => {
    expect(await runJobsAt(await createFixture(), BEFORE_DUE_AT - 1)).toEqual(
      [],
    );
  });

  test('sends one email for concurrent and repeated runs in a day', async () => {
    const fixture = await createFixture();

    await Promise.all([
      runJobsAt(fixture, BEFORE_DUE_AT),
      runJobsAt(fixture, BEFORE_DUE_AT),
    ]);

    expect(await runJobsAt(fixture, '2027-03-26T20:00:00Z')).toHaveLength(1);
    expect((await reloadInvoice(fixture, fixture.invoice)).nextReminderAt).toBe(
      DUE_AT,
    );
  });

  test('sends nothing for a paid, a void or a draft invoice', async () => {
    const fixture = await createFixture();
    await recordTestPayment(fixture, fixture.invoice);
    await voidTestInvoice(fixture, await createSentInvoice(fixture));
    await createDraftInvoice(fixture);

    expect(await runJobsAt(fixture, DUE_AT)).toEqual([]);
  });

  test('resumes after a payment is reversed', async () => {
    const fixture = await createFixture();
    await reverseTestPayment(
      fixture,
      await recordTestPayment(fixture, fixture.invoice),
    );

    expect(await runJobsAt(fixture, BEFORE_DUE_AT)).toHaveLength(1);
  });

  test('sends one email for three missed offsets', async () => {
    expect(await runJobsAt(await createFixture(), AFTER_DUE_AT)).toMatchObject([
      {subject: expect.stringContaining('was due on Mar 29')},
    ]);
  });

  test('sends one email after an SMTP outage across two offsets', async () => {
    const fixture = await createFixture();
    fixture.context.mailer.isFailing = true;
    await runJobsAt(fixture, BEFORE_DUE_AT);
    await runJobsAt(fixture, DUE_AT);

    fixture.context.mailer.isFailing = false;

    expect(await runJobsAt(fixture, '2027-03-30T14:00:00Z')).toHaveLength(1);
  });

  test.each([{dueDate: '2027-05-01'}, {reminderDays: []}])(
    'does not retry a failed reminder after the edit %j',
    async payload => {
      const fixture = await createFixture();
      const {context, owner, invoice} = fixture;
      context.mailer.isFailing = true;
      await runJobsAt(fixture, DUE_AT);
      context.mailer.isFailing = false;

      await applySyncOpAs(context, owner, {
        table: 'invoices',
        recordId: invoice.id,
        payload,
      });

      expect(await runJobsAt(fixture, '2027-03-30T14:00:00Z')).toEqual([]);
    },
  );

  test('counts a delayed reminder against the day of its delivery', async () => {
    const fixture = await createFixture();
    fixture.context.mailer.isFailing = true;
    await runJobsAt(fixture, BEFORE_DUE_AT);
    fixture.context.mailer.isFailing = false;
    await runJobsAt(fixture, '2027-03-29T12:00:00Z');

    expect(await runJobsAt(fixture, DUE_AT)).toHaveLength(1);
  });

  test('skips the offset of a client without an email', async () => {
    const fixture = await createFixture();
    await updateTestRecord(fixture.context, 'clients', fixture.client.id, {
      email: '',
    });

    expect(await runJobsAt(fixture, BEFORE_DUE_AT)).toEqual([]);
    expect((await reloadInvoice(fixture, fixture.invoice)).nextReminderAt).toBe(
      DUE_AT,
    );
  });

  test('postpones a reminder until the subscription is renewed', async () => {
    const fixture = await createFixture();
    const setSubscriptionActive = subscriptionActive =>
      updateTestRecord(fixture.context, 'businesses', fixture.business.id, {
        subscriptionActive,
      });
    await setSubscriptionActive(false);
    expect(await runJobsAt(fixture, AFTER_DUE_AT)).toEqual([]);

    await setSubscriptionActive(true);

    expect(await runJobsAt(fixture, '2027-04-06T14:00:00Z')).toHaveLength(1);
  });

  test('continues after one business fails', async () => {
    const {context, business} = await createFixture();
    await updateTestRecord(context, 'businesses', business.id, {
      timeZone: 'Invalid/Zone',
    });
    const fixture = await createFixture(context);
    logger.error.mockClear();

    expect(await runJobsAt(fixture, BEFORE_DUE_AT)).toMatchObject([
      {to: fixture.client.email},
    ]);
    expect(logger.error).toHaveBeenCalledTimes(1);
  });

  test('reads no invoice that is not due', async () => {
    async function countRunReads(otherInvoiceCount) {
      const fixture = await createFixture();
      for (let index = 0; index < otherInvoiceCount; index += 1) {
        await createSentInvoice(fixture, {dueDate: '2027-06-01'});
      }
      return countDocumentReads(() => runJobsAt(fixture, BEFORE_DUE_AT));
    }

    expect(await countRunReads(10)).toBe(await countRunReads(0));
  });
});

describe('sendReminder', () => {
  test('replaces the scheduled reminder of the same day', async () => {
    const fixture = await createFixture();
    fixture.context.clock.setTime('2027-03-26T12:00:00Z');
    await sendReminder(fixture);
    await deliverDueMail(fixture.context);

    expect(await runJobsAt(fixture, BEFORE_DUE_AT)).toHaveLength(1);
  });

  test('rejects a second reminder in a day', async () => {
    const fixture = await createFixture();
    await runJobsAt(fixture, BEFORE_DUE_AT);

    await expect(sendReminder(fixture)).rejects.toMatchObject({
      code: 'reminder-limit',
    });
  });

  test('rejects a paid invoice', async () => {
    const fixture = await createFixture();
    await recordTestPayment(fixture, fixture.invoice);

    await expect(sendReminder(fixture)).rejects.toMatchObject({
      code: 'nothing-due',
    });
  });

  test('rejects another business’s invoice', async () => {
    const {context, invoice} = await createFixture();
    const {owner} = await createInvoiceFixture({}, context);

    await expect(sendReminder({context, owner, invoice})).rejects.toMatchObject(
      {code: 'not-found'},
    );
  });

  test('is cancelled by a part payment that precedes its delivery', async () => {
    const fixture = await createFixture();
    await sendReminder(fixture);

    await recordTestPayment(fixture, fixture.invoice, {amount: 5000});

    expect(await runJobsAt(fixture, '2027-03-15T16:00:00Z')).toEqual([]);
  });
});
