import {pollAccounts} from '~server/onlinePayments/pollAccounts';
import {
  connectTestAccount,
  createStripeFixture,
  reloadBusiness,
  runOwnerOperation,
} from '~support/onlinePayments';
import {createTestMember, runOperationAs} from '~support/server';

jest.mock('firebase-functions/logger');

test('resumes onboarding on the same account', async () => {
  const fixture = await createStripeFixture();

  await runOwnerOperation(fixture, 'connectProcessor');
  await runOwnerOperation(fixture, 'refreshProcessorStatus');
  await runOwnerOperation(fixture, 'connectProcessor');

  const {processorAccountId, processorStatus} = await reloadBusiness(fixture);
  expect(processorStatus).toBe('incomplete');
  expect(Object.keys(fixture.stripe.state.accounts)).toEqual([
    processorAccountId,
  ]);
});

test('explains an onboarding link that is opened a second time', async () => {
  const {url} = await runOwnerOperation(
    await createStripeFixture(),
    'connectProcessor',
  );
  await fetch(url);

  expect(await (await fetch(url)).text()).toContain(
    'This Stripe link has expired',
  );
});

test.each(['restricted', 'rejected', 'revoked'])(
  'the poll restricts an active business whose account becomes %s',
  async status => {
    const fixture = await createStripeFixture();
    const accountId = await connectTestAccount(fixture);
    fixture.stripe.actions.setAccountStatus({accountId, status});

    await pollAccounts(fixture.context);

    expect((await reloadBusiness(fixture)).processorStatus).toBe('restricted');
  },
);

test('the poll does not reconnect a disconnected account', async () => {
  const fixture = await createStripeFixture();
  await connectTestAccount(fixture);
  await runOwnerOperation(fixture, 'disconnectProcessor');

  await pollAccounts(fixture.context);

  expect(await reloadBusiness(fixture)).toMatchObject({
    processorAccountId: null,
    processorStatus: 'not_connected',
  });
});

test('connectProcessor reports an outage', async () => {
  const fixture = await createStripeFixture();
  fixture.stripe.actions.setApiMode({mode: 'down'});

  await expect(
    runOwnerOperation(fixture, 'connectProcessor'),
  ).rejects.toMatchObject({code: 'processor-unavailable'});
});

test('connectProcessor reports the processor’s reason for a rejection', async () => {
  const fixture = await createStripeFixture({country: 'CU'});

  await expect(
    runOwnerOperation(fixture, 'connectProcessor'),
  ).rejects.toMatchObject({
    code: 'processor-rejected',
    details: {reason: 'This country is not supported. (identity.country)'},
  });
});

test('connectProcessor requires a subscription', async () => {
  const fixture = await createStripeFixture({subscriptionActive: false});

  await expect(
    runOwnerOperation(fixture, 'connectProcessor'),
  ).rejects.toMatchObject({code: 'subscription-inactive'});
});

test.each([
  'connectProcessor',
  'refreshProcessorStatus',
  'disconnectProcessor',
  'setClientFee',
  'sendReminder',
])('%s rejects a crew member', async name => {
  const {context, business} = await createStripeFixture();
  const crewMember = await createTestMember(context, business);

  await expect(runOperationAs(context, crewMember, name)).rejects.toMatchObject(
    {code: 'owner-only'},
  );
});
