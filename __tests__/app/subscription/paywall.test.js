import {waitFor} from '@testing-library/react-native';
import {createFakePurchase} from '~dev/fakes/purchaseVerifier';
import {AppError} from '~errors/AppError';
import {launchAppAs, relaunchApp, server} from '~support/app';
import {waitForRecord} from '~support/appActions';
import {createTestBusiness} from '~support/server';

let app;
let billing;
let businessId;

beforeEach(async () => {
  const {business, owner} = await createTestBusiness(server, {
    subscriptionActive: false,
  });
  businessId = business.id;
  app = await launchAppAs(owner);
  billing = app.device.billing;
});

async function openPaywallBySavingName() {
  await app.press('More');
  await app.press('Settings');
  await app.press(/Business profile/);
  await app.enterText('Business name', 'Reyes & Sons');
  await app.press(/^Save/);
  await app.findByText('One plan. Every tool.');
}

function waitForBusiness(expectedFields) {
  return waitForRecord('businesses', businessId, expectedFields);
}

test('continues the interrupted action after a purchase', async () => {
  await openPaywallBySavingName();

  await app.press('Subscribe');

  await waitForBusiness({subscriptionActive: true, name: 'Reyes & Sons'});
  expect(app.queryByText('One plan. Every tool.')).toBeNull();
});

test("shows the store's price after Retry when billing failed", async () => {
  billing.setMode('failing');
  await openPaywallBySavingName();
  await app.findByText('We couldn’t reach the app store. Try again.');
  billing.setMode('active');

  await app.press('Retry');

  expect(await app.findByText('$29.00 / month')).toBeOnTheScreen();
});

test('retries a failed verification without a second purchase', async () => {
  await openPaywallBySavingName();
  jest.spyOn(billing, 'purchase');
  const runOperation = jest
    .spyOn(app.adapters.backend, 'runOperation')
    .mockRejectedValue(new AppError('store-unavailable', 'simulated outage'));
  await app.press('Subscribe');
  await app.findByText(/We couldn’t confirm your purchase/);
  runOperation.mockRestore();

  await app.press('Retry');

  await waitForBusiness({subscriptionActive: true});
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test('allows another attempt after a cancelled purchase', async () => {
  await openPaywallBySavingName();
  billing.setMode('cancelled');
  jest.spyOn(billing, 'purchase');

  await app.press('Subscribe');
  await waitFor(() => expect(billing.purchase).toHaveBeenCalled());

  expect(
    await app.findByRole('button', {name: 'Subscribe', disabled: false}),
  ).toBeOnTheScreen();
  expect(app.queryByRole('button', {name: 'Retry'})).toBeNull();
});

test('activates an approved pending purchase at the next launch', async () => {
  await openPaywallBySavingName();
  billing.setMode('pending');
  await app.press('Subscribe');
  await app.findByText('Waiting for your payment');

  billing.setPurchase(createFakePurchase({id: businessId}));
  await relaunchApp(app);

  await waitForBusiness({subscriptionActive: true});
});

test('restores only when the store account has a purchase', async () => {
  await openPaywallBySavingName();
  await app.press('Restore purchase');
  await app.findByText('This app store account has no active Crewslip plan.');
  billing.setPurchase(createFakePurchase({id: businessId}));

  await app.press('Restore purchase');

  await waitForBusiness({subscriptionActive: true});
});

test('refers to the phone when billing is unavailable', async () => {
  jest
    .spyOn(billing, 'getStatus')
    .mockResolvedValue({isAvailable: false, plan: null, purchase: null});

  await openPaywallBySavingName();

  expect(await app.findByText('Subscribe on your phone')).toBeOnTheScreen();
  expect(app.queryByRole('button', {name: 'Subscribe'})).toBeNull();
});
