import {postWebhook} from '~dev/fakes/stripe/webhooks';
import {DAY_MS, HOUR_MS} from '~domain/dates/durations';
import {pollCheckouts} from '~server/onlinePayments/pollCheckouts';
import {runScheduledJobs} from '~server/scheduled/runScheduledJobs';
import {reloadInvoice, voidTestInvoice} from '~support/invoices';
import {
  createOpenCheckout,
  listPayments,
  runOwnerOperation,
  runSessionAction,
} from '~support/onlinePayments';
import {getTestRecord, TEST_ADDRESSES, TEST_TIME} from '~support/server';

jest.mock('firebase-functions/logger');

/** Adds the `event` of a payment whose webhook was dropped. */
async function createUnreportedPayment() {
  const fixture = await createOpenCheckout({webhookMode: 'drop'});
  await runSessionAction(fixture, 'payCheckout');
  return {...fixture, event: fixture.stripe.state.events[0]};
}

test('records one Payment for a webhook that is delivered twice and polled', async () => {
  const fixture = await createOpenCheckout({webhookMode: 'repeat'});

  await runSessionAction(fixture, 'payCheckout');
  await pollCheckouts(fixture.context);

  const id = fixture.session.payment_intent;
  expect(await listPayments(fixture)).toMatchObject([
    {id, processorRef: id, method: 'online', amount: 20000, feeAmount: 100},
  ]);
  expect(await reloadInvoice(fixture, fixture.invoice)).toMatchObject({
    status: 'paid',
    amountPaid: 20000,
    nextReminderAt: null,
  });
});

test('after a dropped webhook, the next run pays and archives the invoice', async () => {
  const fixture = await createUnreportedPayment();
  const {context, invoice} = fixture;
  expect((await reloadInvoice(fixture, invoice)).status).toBe('sent');

  context.clock.advanceTime(HOUR_MS);
  await runScheduledJobs(context);

  expect(await reloadInvoice(fixture, invoice)).toMatchObject({
    status: 'paid',
    paidAt: TEST_TIME,
  });
  expect(
    await getTestRecord(context, 'archiveItems', invoice.id),
  ).toMatchObject({year: 2027, month: 3});
});

test('a run sends the receipt, not the due reminder, for an unreported payment', async () => {
  const {context, client} = await createUnreportedPayment();

  context.clock.advanceTime(11 * DAY_MS);
  await runScheduledJobs(context);

  expect(context.mailer.sentMessages).toMatchObject([
    {
      to: client.email,
      replyTo: 'office@example.com',
      subject: 'Receipt for invoice INV-1001 from Reyes Plumbing',
      text: expect.stringContaining('$200.00, plus a $1.00 online payment fee'),
    },
  ]);
});

test('a concurrent webhook, poll and return make one Payment and one receipt', async () => {
  const fixture = await createUnreportedPayment();

  const [webhookStatus, returnResponse] = await Promise.all([
    postWebhook(fixture.webhookUrl, fixture.event),
    fetch(`${fixture.url}/return`),
    pollCheckouts(fixture.context),
  ]);

  expect([webhookStatus, returnResponse.status]).toEqual([204, 200]);
  expect(await listPayments(fixture)).toHaveLength(1);
  expect(await reloadInvoice(fixture, fixture.invoice)).toMatchObject({
    amountPaid: 20000,
    emails: [{kind: 'receipt'}],
  });
});

test.each([
  ['a wrong signature', {}, {secret: 'whsec_other'}, 400],
  ['a timestamp older than 300 s', {}, {signedAt: Date.now() - 302000}, 400],
  ['another account', {account: 'acct_other'}, {}, 204],
  ['an unknown session', {data: {object: {id: 'cs_other'}}}, {}, 204],
  ['an unrelated type', {type: 'payout.paid'}, {}, 204],
])(
  'an event with %s changes nothing',
  async (_, changes, signing, expectedStatus) => {
    const fixture = await createUnreportedPayment();

    const status = await postWebhook(
      fixture.webhookUrl,
      {...fixture.event, ...changes},
      signing,
    );

    expect(status).toBe(expectedStatus);
    expect(await listPayments(fixture)).toEqual([]);
  },
);

test('answers a webhook with an error status while the API is down', async () => {
  const {stripe, webhookUrl, event} = await createUnreportedPayment();
  stripe.actions.setApiMode({mode: 'down'});

  expect(await postWebhook(webhookUrl, event)).toBe(503);
});

test('records no Payment for a completed session that is unpaid', async () => {
  const fixture = await createOpenCheckout();

  await runSessionAction(fixture, 'payCheckout', {status: 'processing'});

  expect(await reloadInvoice(fixture, fixture.invoice)).toMatchObject({
    amountPaid: 0,
    checkout: {status: 'processing'},
  });
});

test('applies events that arrive in reverse order', async () => {
  const fixture = await createOpenCheckout({webhookMode: 'reorder'});
  await runSessionAction(fixture, 'payCheckout', {status: 'processing'});
  await runSessionAction(fixture, 'completePayment', {status: 'succeeded'});
  await runSessionAction(fixture, 'refundPayment', {amount: 500});

  await fixture.stripe.actions.setWebhookMode({mode: 'deliver'});

  expect(await listPayments(fixture)).toMatchObject([
    {amount: 20000, refunds: [{amount: 500}]},
  ]);
});

test('stops polling a session that has expired', async () => {
  const {context, sessionId} = await createOpenCheckout();

  context.clock.advanceTime(DAY_MS);
  await pollCheckouts(context);

  expect(
    await getTestRecord(context, 'checkoutSessions', sessionId),
  ).toMatchObject({
    status: 'expired',
    nextPollAt: null,
  });
});

test('replaces an undelivered reminder with the receipt', async () => {
  const fixture = await createOpenCheckout();
  await runOwnerOperation(fixture, 'sendReminder', {
    invoiceId: fixture.invoice.id,
  });

  await runSessionAction(fixture, 'payCheckout');

  expect((await reloadInvoice(fixture, fixture.invoice)).emails).toMatchObject([
    {kind: 'receipt', status: 'queued'},
  ]);
});

test('records the payment and its receipt at the daily email limit', async () => {
  const fixture = await createOpenCheckout();
  await fixture.context.db
    .doc(`mailQuotas/${fixture.business.id}`)
    .set({date: '2027-03-15', emailCount: 500});

  await runSessionAction(fixture, 'payCheckout');

  expect(await reloadInvoice(fixture, fixture.invoice)).toMatchObject({
    status: 'paid',
    emails: [{kind: 'receipt'}],
  });
});

test.each([
  ['succeeded', 'deliver', 'has-online-payment'],
  ['succeeded', 'drop', 'has-online-payment'],
  ['processing', 'drop', 'payment-processing'],
])(
  'rejects voidInvoice after a payment with status %s and webhookMode %s',
  async (status, webhookMode, expectedCode) => {
    const fixture = await createOpenCheckout({webhookMode});
    await runSessionAction(fixture, 'payCheckout', {status});

    await expect(
      voidTestInvoice(fixture, fixture.invoice),
    ).rejects.toMatchObject({code: expectedCode});
  },
);

test('accepts voidInvoice after the unreported failure of a payment', async () => {
  const fixture = await createOpenCheckout();
  await runSessionAction(fixture, 'payCheckout', {status: 'processing'});
  await fixture.stripe.actions.setWebhookMode({mode: 'drop'});
  await runSessionAction(fixture, 'completePayment', {
    status: 'requires_payment_method',
  });

  await voidTestInvoice(fixture, fixture.invoice);

  expect((await reloadInvoice(fixture, fixture.invoice)).status).toBe('void');
});

test('rejects sendReminder after an unreported payment', async () => {
  const fixture = await createUnreportedPayment();

  await expect(
    runOwnerOperation(fixture, 'sendReminder', {invoiceId: fixture.invoice.id}),
  ).rejects.toMatchObject({code: 'nothing-due'});
});

test('verifies a signature over the raw body in the Functions runtime', async () => {
  const url = `${TEST_ADDRESSES.serverUrl}/stripe/webhook`;

  expect(await postWebhook(url, {object: 'event', type: 'payout.paid'})).toBe(
    204,
  );
});
