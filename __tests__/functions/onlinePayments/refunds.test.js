import {HOUR_MS} from '~domain/dates/durations';
import {pollAccounts} from '~server/onlinePayments/pollAccounts';
import {reloadInvoice} from '~support/invoices';
import {
  createOpenCheckout,
  listPayments,
  runOwnerOperation,
  runSessionAction,
} from '~support/onlinePayments';
import {TEST_TIME} from '~support/server';

async function createPaidCheckout(webhookMode) {
  const fixture = await createOpenCheckout();
  await runSessionAction(fixture, 'payCheckout');
  await fixture.stripe.actions.setWebhookMode({mode: webhookMode});
  fixture.context.clock.advanceTime(HOUR_MS);
  return fixture;
}

async function listRefunds(fixture) {
  const [{refunds}] = await listPayments(fixture);
  return refunds;
}

test('records a full refund without reopening the invoice', async () => {
  const fixture = await createPaidCheckout('repeat');

  await runSessionAction(fixture, 'refundPayment');

  expect(await listRefunds(fixture)).toMatchObject([
    {amount: 20000, feeAmount: 100, refundedAt: TEST_TIME + HOUR_MS},
  ]);
  expect((await reloadInvoice(fixture, fixture.invoice)).status).toBe('paid');
});

test('prints a refund on the receipt', async () => {
  const fixture = await createPaidCheckout('deliver');

  await runSessionAction(fixture, 'refundPayment', {amount: 4500});

  expect(await (await fetch(fixture.url)).text()).toContain(
    '<dt>Refunded to your card, Mar 15</dt> <dd>$45.00</dd>',
  );
});

test('removes a refund that fails', async () => {
  const fixture = await createPaidCheckout('deliver');
  await runSessionAction(fixture, 'refundPayment');
  const [{id: refundId}] = await listRefunds(fixture);

  await fixture.stripe.actions.failRefund({refundId});

  expect(await listRefunds(fixture)).toEqual([]);
});

test('polls more refunds than one page holds', async () => {
  const fixture = await createPaidCheckout('drop');
  for (let index = 0; index < 12; index += 1) {
    await runSessionAction(fixture, 'refundPayment', {amount: 100});
  }

  await pollAccounts(fixture.context);

  expect(await listRefunds(fixture)).toHaveLength(12);
});

test('polls the refunds of a disconnected account', async () => {
  const fixture = await createPaidCheckout('drop');
  await runOwnerOperation(fixture, 'disconnectProcessor');
  await runSessionAction(fixture, 'refundPayment', {amount: 4500});

  await pollAccounts(fixture.context);

  expect(await listRefunds(fixture)).toMatchObject([{amount: 4500}]);
});
