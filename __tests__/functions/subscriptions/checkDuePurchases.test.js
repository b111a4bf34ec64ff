import {DAY_MS, HOUR_MS} from '~domain/dates/durations';
import {checkDuePurchases} from '~server/subscriptions/checkDuePurchases';
import {listTestRecords, TEST_TIME} from '~support/server';
import {createStoreFixture, EXPIRES_AT} from '~support/stores';

jest.mock('firebase-functions/logger');

let fixture;

beforeEach(async () => {
  fixture = await createStoreFixture();
  await fixture.verifyPurchase(fixture.setAppStorePurchase());
});

/** Returns the business after a scheduled run at `time`. */
async function runCheckAt(time) {
  fixture.context.clock.setTime(time);
  await checkDuePurchases(fixture.context);
  return fixture.getBusiness();
}

test('extends a renewed subscription at expiry', async () => {
  fixture.setAppStorePurchase({transaction: {expiresDate: 1810393200000}});

  expect(await runCheckAt(EXPIRES_AT)).toMatchObject({
    subscriptionActive: true,
    subscription: {expiresAt: 1810393200000},
  });
});

test('ends a subscription that the store reports as expired', async () => {
  fixture.setAppStorePurchase({status: 2});

  expect(await runCheckAt(EXPIRES_AT)).toMatchObject({
    subscriptionActive: false,
    subscription: {state: 'expired'},
  });
});

test('detects a refund within a day', async () => {
  fixture.setAppStorePurchase({status: 5});

  expect(await runCheckAt(TEST_TIME + DAY_MS)).toMatchObject({
    subscriptionActive: false,
    subscription: {state: 'refunded'},
  });
});

test('skips a purchase before nextCheckAt', async () => {
  fixture.setAppStorePurchase({status: 5});

  expect((await runCheckAt(TEST_TIME + HOUR_MS)).subscriptionActive).toBe(true);
});

test('keeps a subscription active past expiry during a store outage', async () => {
  fixture.appStore.errorStatuses.production = 503;

  expect((await runCheckAt(EXPIRES_AT + DAY_MS)).subscriptionActive).toBe(true);
});

test('repeats the check in the first run after an outage', async () => {
  fixture.setAppStorePurchase({status: 2});
  fixture.appStore.errorStatuses.production = 503;
  await runCheckAt(EXPIRES_AT);
  fixture.appStore.errorStatuses.production = null;

  expect((await runCheckAt(EXPIRES_AT + HOUR_MS)).subscriptionActive).toBe(
    false,
  );
});

test('reactivates a subscription whose payment recovers', async () => {
  fixture.setAppStorePurchase({status: 3});
  await runCheckAt(EXPIRES_AT);
  fixture.setAppStorePurchase({transaction: {expiresDate: 1810393200000}});

  expect((await runCheckAt(EXPIRES_AT + DAY_MS)).subscriptionActive).toBe(true);
});

test('ends a purchase unknown to the store only after its paid period', async () => {
  fixture.appStore.subscriptions.clear();

  expect((await runCheckAt(EXPIRES_AT - 1)).subscriptionActive).toBe(true);
  expect((await runCheckAt(EXPIRES_AT)).subscriptionActive).toBe(false);
});

test('deletes the purchase of a deleted business', async () => {
  const {context, business} = fixture;
  await context.db.doc(`businesses/${business.id}`).delete();

  await runCheckAt(EXPIRES_AT);

  expect(await listTestRecords(context, 'purchases', business.id)).toEqual([]);
});
