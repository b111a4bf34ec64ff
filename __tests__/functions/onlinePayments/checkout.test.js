import {DAY_MS} from '~domain/dates/durations';
import {pollCheckouts} from '~server/onlinePayments/pollCheckouts';
import {
  recordTestPayment,
  reloadInvoice,
  voidTestInvoice,
} from '~support/invoices';
import {
  connectTestAccount,
  createOpenCheckout,
  createPayableInvoice,
  listPayments,
  runOwnerOperation,
  runSessionAction,
  submitPayForm,
} from '~support/onlinePayments';
import {updateTestRecord} from '~support/server';

jest.mock('firebase-functions/logger');

function listSessions({stripe}) {
  return Object.values(stripe.state.sessions);
}

describe('Pay', () => {
  test('charges 15075 after a deposit of 5000, with an application fee of 75', async () => {
    const fixture = await createPayableInvoice();
    await recordTestPayment(fixture, fixture.invoice, {amount: 5000});

    await submitPayForm(fixture, 15075);

    expect(listSessions(fixture)).toMatchObject([
      {
        account: fixture.accountId,
        amount_total: 15075,
        payment_intent_data: {application_fee_amount: 75},
      },
    ]);
  });

  test('charges one fee after an abandoned checkout', async () => {
    const fixture = await createOpenCheckout();

    expect(await submitPayForm(fixture)).toBe(fixture.session.url);
    expect(listSessions(fixture)).toMatchObject([{amount_total: 20100}]);
  });

  test('sends two concurrent tabs to the same session', async () => {
    const fixture = await createPayableInvoice();

    const [firstUrl, secondUrl] = await Promise.all([
      submitPayForm(fixture),
      submitPayForm(fixture),
    ]);

    expect(firstUrl).toContain('/checkout/cs_');
    expect(secondUrl).toBe(firstUrl);
  });

  test('in a second tab, records the first tab’s unreported payment', async () => {
    const fixture = await createOpenCheckout({webhookMode: 'drop'});
    await runSessionAction(fixture, 'payCheckout');

    expect(await submitPayForm(fixture)).toContain(fixture.url);
    expect(await listPayments(fixture)).toHaveLength(1);
  });

  test('creates no session while a payment is processing', async () => {
    const fixture = await createOpenCheckout();
    await runSessionAction(fixture, 'payCheckout', {status: 'processing'});

    expect(await submitPayForm(fixture)).toContain(fixture.url);
    expect(listSessions(fixture)).toHaveLength(1);
  });

  test('replaces the session of a revoked and disconnected account', async () => {
    const fixture = await createOpenCheckout();
    const {stripe, accountId} = fixture;
    stripe.actions.setAccountStatus({accountId, status: 'revoked'});
    await runOwnerOperation(fixture, 'disconnectProcessor');
    await connectTestAccount(fixture);

    expect(await submitPayForm(fixture)).toBe(listSessions(fixture)[1].url);
  });

  test('replaces an expired session', async () => {
    const fixture = await createOpenCheckout();
    fixture.context.clock.advanceTime(DAY_MS);

    expect(await submitPayForm(fixture)).toBe(listSessions(fixture)[1].url);
  });

  test.each([20000, 'text'])(
    'creates no session for expectedTotal %j',
    async expectedTotal => {
      const fixture = await createPayableInvoice();

      expect(await submitPayForm(fixture, expectedTotal)).toBe(
        `${fixture.url}?notice=changed#notice`,
      );
      expect(listSessions(fixture)).toEqual([]);
    },
  );

  test('creates one session when the API’s first response is lost', async () => {
    const fixture = await createPayableInvoice();
    fixture.stripe.actions.setApiMode({mode: 'dropNextResponse'});

    const url = await submitPayForm(fixture);

    expect(listSessions(fixture)).toMatchObject([{url}]);
  });

  test('works after the subscription lapses', async () => {
    const fixture = await createPayableInvoice();
    await updateTestRecord(fixture.context, 'businesses', fixture.business.id, {
      subscriptionActive: false,
    });

    expect(await submitPayForm(fixture)).toContain('/checkout/cs_');
  });
});

describe.each([
  [
    'a cash payment',
    fixture => recordTestPayment(fixture, fixture.invoice, {amount: 5000}),
    {status: 'paid', amountPaid: 25000},
  ],
  [
    'a void',
    fixture => voidTestInvoice(fixture, fixture.invoice),
    {status: 'void', amountPaid: 20000},
  ],
  [
    'a fee change',
    fixture =>
      runOwnerOperation(fixture, 'setClientFee', {clientFeeEnabled: false}),
    {status: 'paid', amountPaid: 20000},
  ],
  [
    'a disconnection',
    fixture => runOwnerOperation(fixture, 'disconnectProcessor'),
    {status: 'paid', amountPaid: 20000},
  ],
])('%s during an open checkout', (_, applyChange, expectedInvoice) => {
  async function applyChangeDuringOutage(fixture) {
    fixture.stripe.actions.setApiMode({mode: 'down'});
    await applyChange(fixture);
    fixture.stripe.actions.setApiMode({mode: 'up'});
  }

  test('expires the session', async () => {
    const fixture = await createOpenCheckout();

    await applyChange(fixture);

    expect(fixture.session.status).toBe('expired');
  });

  test('leaves the expiry to the poll if the API is down', async () => {
    const fixture = await createOpenCheckout();
    await applyChangeDuringOutage(fixture);

    await pollCheckouts(fixture.context);

    expect(fixture.session.status).toBe('expired');
  });

  test('records a payment that precedes the expiry', async () => {
    const fixture = await createOpenCheckout();
    await applyChangeDuringOutage(fixture);

    await runSessionAction(fixture, 'payCheckout');

    expect(await listPayments(fixture)).toContainEqual(
      expect.objectContaining({
        method: 'online',
        amount: 20000,
        feeAmount: 100,
      }),
    );
    expect(await reloadInvoice(fixture, fixture.invoice)).toMatchObject(
      expectedInvoice,
    );
  });
});

test('records a payment made between the retrieval and the expiry of its session', async () => {
  const fixture = await createOpenCheckout({webhookMode: 'drop'});
  await runSessionAction(fixture, 'payCheckout');
  jest
    .spyOn(fixture.context.paymentProcessor, 'getCheckoutState')
    .mockResolvedValueOnce({status: 'open'});

  await runOwnerOperation(fixture, 'disconnectProcessor');

  expect(await listPayments(fixture)).toMatchObject([{amount: 20000}]);
});
