import {createTestMember, runOperationAs} from '~support/server';
import {createStoreFixture} from '~support/stores';

let fixture;

beforeEach(async () => {
  fixture = await createStoreFixture();
});

async function listActiveFlags(...subscribers) {
  const businesses = await Promise.all(
    subscribers.map(subscriber => subscriber.getBusiness()),
  );
  return businesses.map(business => business.subscriptionActive);
}

test('rejects a crew member', async () => {
  const {context, business} = fixture;
  const crew = await createTestMember(context, business);

  await expect(
    runOperationAs(
      context,
      crew,
      'verifyPurchase',
      fixture.setAppStorePurchase(),
    ),
  ).rejects.toMatchObject({code: 'owner-only'});
});

test.each([
  {store: 'other', token: '1'},
  {store: 'play_store', token: ''},
  {store: 'play_store', token: '..'},
])('rejects the input %j', async input => {
  await expect(fixture.verifyPurchase(input)).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test("rejects a renewal transaction of another business's purchase", async () => {
  const other = await fixture.createSubscriber();
  await fixture.verifyPurchase(fixture.setAppStorePurchase());

  await expect(
    other.verifyPurchase(fixture.setAppStorePurchase({token: '2000000002'})),
  ).rejects.toMatchObject({code: 'purchase-in-use'});
  expect(await listActiveFlags(fixture, other)).toEqual([true, false]);
});

test('activates one of two businesses that claim a purchase concurrently', async () => {
  const other = await fixture.createSubscriber();
  const purchase = fixture.setPlayStorePurchase();

  await Promise.allSettled([
    fixture.verifyPurchase(purchase),
    other.verifyPurchase(purchase),
  ]);

  expect((await listActiveFlags(fixture, other)).sort()).toEqual([false, true]);
});

test('binds a purchase to the business named at checkout', async () => {
  const other = await fixture.createSubscriber();
  const purchase = fixture.setPlayStorePurchase({
    externalAccountIdentifiers: {
      obfuscatedExternalAccountId: fixture.business.id,
    },
  });

  await expect(other.verifyPurchase(purchase)).rejects.toMatchObject({
    code: 'purchase-in-use',
  });
  expect(await listActiveFlags(fixture, other)).toEqual([true, false]);
});

test('moves a purchase when its account subscribes for another business', async () => {
  const other = await fixture.createSubscriber();
  await fixture.verifyPurchase(fixture.setAppStorePurchase());

  await other.verifyPurchase(
    fixture.setAppStorePurchase({
      transaction: {appAccountToken: other.business.id},
    }),
  );

  expect(await listActiveFlags(fixture, other)).toEqual([false, true]);
});

test('restores the purchase of a deleted business into a new one', async () => {
  const {context, business} = fixture;
  const other = await fixture.createSubscriber();
  const purchase = fixture.setAppStorePurchase({
    transaction: {appAccountToken: business.id},
  });
  await fixture.verifyPurchase(purchase);
  await context.db.doc(`businesses/${business.id}`).delete();

  await other.verifyPurchase(purchase);

  expect(await listActiveFlags(other)).toEqual([true]);
});

test('stays active when a second purchase is expired', async () => {
  await fixture.verifyPurchase(fixture.setAppStorePurchase());

  await fixture.verifyPurchase(
    fixture.setPlayStorePurchase({state: 'EXPIRED'}),
  );

  expect(await fixture.getBusiness()).toMatchObject({
    subscriptionActive: true,
    subscription: {store: 'app_store'},
  });
});
