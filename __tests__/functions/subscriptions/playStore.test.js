import {checkDuePurchases} from '~server/subscriptions/checkDuePurchases';
import {createStoreFixture, EXPIRES_AT} from '~support/stores';

jest.mock('firebase-functions/logger');

let fixture;

beforeEach(async () => {
  fixture = await createStoreFixture();
});

function getAcknowledgementState({token}) {
  return fixture.playStore.purchases.get(token).acknowledgementState;
}

test('activates the business for an active subscription', async () => {
  await fixture.verifyPurchase(fixture.setPlayStorePurchase());

  expect(await fixture.getBusiness()).toMatchObject({
    subscriptionActive: true,
    subscription: {
      store: 'play_store',
      state: 'active',
      expiresAt: EXPIRES_AT,
      autoRenews: true,
    },
  });
});

test.each([
  ['IN_GRACE_PERIOD', 'grace_period', true],
  ['CANCELED', 'active', true],
  ['ON_HOLD', 'on_hold', false],
  ['PAUSED', 'on_hold', false],
  ['EXPIRED', 'expired', false],
  ['PENDING_PURCHASE_CANCELED', 'expired', false],
])('maps %s to %s', async (playState, state, subscriptionActive) => {
  await fixture.verifyPurchase(
    fixture.setPlayStorePurchase({state: playState}),
  );

  expect(await fixture.getBusiness()).toMatchObject({
    subscriptionActive,
    subscription: {state},
  });
});

test('treats a cancelled subscription as expired after expiryTime', async () => {
  fixture.context.clock.setTime(EXPIRES_AT);
  const purchase = fixture.setPlayStorePurchase({state: 'CANCELED'});

  expect(await fixture.verifyPurchase(purchase)).toEqual({state: 'expired'});
});

test('grants no access for a pending purchase without expiryTime', async () => {
  await fixture.verifyPurchase(
    fixture.setPlayStorePurchase({
      state: 'PENDING',
      lineItem: {expiryTime: undefined},
    }),
  );

  expect(await fixture.getBusiness()).toMatchObject({
    subscriptionActive: false,
    subscription: {state: 'pending', expiresAt: null},
  });
});

test('acknowledges a verified purchase', async () => {
  const purchase = fixture.setPlayStorePurchase();

  await fixture.verifyPurchase(purchase);

  expect(getAcknowledgementState(purchase)).toBe(
    'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  );
});

test('retries a failed acknowledgement in the next scheduled run', async () => {
  const purchase = fixture.setPlayStorePurchase();
  fixture.playStore.errorStatuses.POST = 503;
  await fixture.verifyPurchase(purchase);
  fixture.playStore.errorStatuses.POST = null;

  await checkDuePurchases(fixture.context);

  expect(getAcknowledgementState(purchase)).toBe(
    'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  );
});

test.each([
  [400, 'purchase-not-found'],
  [410, 'purchase-not-found'],
  [403, 'store-unavailable'],
  [503, 'store-unavailable'],
])('reports HTTP status %i as %s', async (status, code) => {
  fixture.playStore.errorStatuses.GET = status;

  await expect(
    fixture.verifyPurchase(fixture.setPlayStorePurchase()),
  ).rejects.toMatchObject({code});
});

test('rejects a subscription to another product', async () => {
  const purchase = fixture.setPlayStorePurchase({
    lineItem: {productId: 'other'},
  });

  await expect(fixture.verifyPurchase(purchase)).rejects.toMatchObject({
    code: 'purchase-not-found',
  });
});
