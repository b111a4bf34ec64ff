import {createStoreFixture, EXPIRES_AT} from '~support/stores';

jest.mock('firebase-functions/logger');

let fixture;

beforeEach(async () => {
  fixture = await createStoreFixture();
});

test('activates the business for an active subscription', async () => {
  await fixture.verifyPurchase(fixture.setAppStorePurchase());

  expect(await fixture.getBusiness()).toMatchObject({
    subscriptionActive: true,
    subscription: {
      store: 'app_store',
      state: 'active',
      expiresAt: EXPIRES_AT,
      autoRenews: true,
    },
  });
});

test.each([
  [2, 'expired'],
  [3, 'on_hold'],
  [5, 'refunded'],
])('grants no access for status %i (%s)', async (status, state) => {
  await fixture.verifyPurchase(fixture.setAppStorePurchase({status}));

  expect(await fixture.getBusiness()).toMatchObject({
    subscriptionActive: false,
    subscription: {state},
  });
});

test('grants access until gracePeriodExpiresDate', async () => {
  await fixture.verifyPurchase(
    fixture.setAppStorePurchase({
      status: 4,
      renewal: {gracePeriodExpiresDate: 1809000000000},
    }),
  );

  expect(await fixture.getBusiness()).toMatchObject({
    subscriptionActive: true,
    subscription: {state: 'grace_period', expiresAt: 1809000000000},
  });
});

test('keeps access after auto-renewal is turned off', async () => {
  await fixture.verifyPurchase(
    fixture.setAppStorePurchase({renewal: {autoRenewStatus: 0}}),
  );

  expect(await fixture.getBusiness()).toMatchObject({
    subscriptionActive: true,
    subscription: {autoRenews: false},
  });
});

test.each([401, 404])(
  'finds a sandbox purchase when production answers %i',
  async status => {
    fixture.appStore.errorStatuses.production = status;
    const purchase = fixture.setAppStorePurchase({environment: 'sandbox'});

    expect(await fixture.verifyPurchase(purchase)).toEqual({state: 'active'});
  },
);

test.each([401, 429, 500])(
  'reports HTTP status %i as store-unavailable',
  async status => {
    fixture.appStore.errorStatuses.production = status;

    await expect(
      fixture.verifyPurchase(fixture.setAppStorePurchase()),
    ).rejects.toMatchObject({code: 'store-unavailable'});
  },
);

test.each(['999', 'fake:active:1'])(
  'rejects the unknown transaction id %s',
  async token => {
    await expect(
      fixture.verifyPurchase({store: 'app_store', token}),
    ).rejects.toMatchObject({code: 'purchase-not-found'});
  },
);

test('rejects a subscription to another product', async () => {
  const purchase = fixture.setAppStorePurchase({
    transaction: {productId: 'other'},
  });

  await expect(fixture.verifyPurchase(purchase)).rejects.toMatchObject({
    code: 'purchase-not-found',
  });
});
