import {waitFor} from '@testing-library/react-native';
import {launchAppAs, server} from '~support/app';
import {
  launchAndPress,
  mockPickedPhotos,
  waitForRecord,
} from '~support/appActions';
import {
  createTestBusiness,
  listTestRecords,
  updateTestRecord,
} from '~support/server';
import {createWorkOrderFixture} from '~support/workOrders';

async function openSettings(businessOverrides) {
  const {business, owner} = await createTestBusiness(server, businessOverrides);
  const app = await launchAndPress(owner, ['More', 'Settings']);
  return {app, business};
}

test('saves only the changed profile fields', async () => {
  const {app, business} = await openSettings();
  await app.press(/Business profile/);
  await app.enterText('Business name', 'Reyes & Sons');
  await app.press(/^Time zone/);
  await app.enterText('Search', 'denver');
  await app.press('America / Denver');

  await updateTestRecord(server, 'businesses', business.id, {
    phone: '555-0199',
  });
  await app.press('Save');

  await waitForRecord('businesses', business.id, {
    name: 'Reyes & Sons',
    timeZone: 'America/Denver',
    phone: '555-0199',
  });
});

test('keeps the input when the discard is cancelled', async () => {
  const {app} = await openSettings();
  await app.press(/Tax and terms/);
  await app.enterText('Tax rate', '5');

  await app.press('Back');
  await app.press('Keep editing');

  expect(await app.findByLabelText('Tax rate')).toHaveDisplayValue('5');
});

test('leaves without saving when the discard is confirmed', async () => {
  const {app} = await openSettings();
  await app.press(/Tax and terms/);
  await app.enterText('Tax rate', '5');

  await app.press('Back');
  await app.press('Discard');

  expect(
    await app.findByText('USD · 10% tax · Due in 14 days'),
  ).toBeOnTheScreen();
});

test('disables the currency when currencyLocked is set', async () => {
  const {app} = await openSettings({currencyLocked: true});

  await app.press(/Tax and terms/);

  expect(await app.findByRole('button', {name: /^Currency/})).toBeDisabled();
});

test('saves a queued field and nextNumber in one submit', async () => {
  const {app} = await openSettings();
  await app.press(/Template and numbers/);

  await app.press('Bold');
  await app.enterText('Next invoice number', '2500');
  await app.press('Save');

  expect(await app.findByText('Bold · Next is INV-2500')).toBeOnTheScreen();
});

test('shows a lowered invoice number as a field error', async () => {
  const {app} = await openSettings({nextNumber: 1040});
  await app.press(/Template and numbers/);

  await app.enterText('Next invoice number', '1039');
  await app.press('Save');

  expect(await app.findByText('Enter 1040 or higher')).toBeOnTheScreen();
});

test('saves reminderDays in ascending order', async () => {
  const {app, business} = await openSettings();
  await app.press(/Payment reminders/);

  await app.press('Remove reminder: On the due date');
  await app.press('Add a reminder');
  await app.press('7 days before the due date');
  await app.press('Save');

  await waitForRecord('businesses', business.id, {reminderDays: [-7, -3, 7]});
});

test('saves an empty reminderDays', async () => {
  const {app, business} = await openSettings({reminderDays: [0]});
  await app.press(/Payment reminders/);

  await app.press('Remove reminder: On the due date');
  await app.press('Save');

  await waitForRecord('businesses', business.id, {reminderDays: []});
});

test('warns about unsynced changes before signing out', async () => {
  const {app} = await openSettings();
  app.device.network.setMode('offline');
  await app.press(/Tax and terms/);
  await app.enterText('Tax rate', '5');
  await app.press('Save');

  await app.press('Sign out');
  expect(await app.findByText('1 change hasn’t synced')).toBeOnTheScreen();
  await app.press('Delete and sign out');

  expect(await app.findByText('Email me a code')).toBeOnTheScreen();
});

test('counts a pending upload whose record has synced in the sign-out warning', async () => {
  const {assignee} = await createWorkOrderFixture(server);
  const app = await launchAppAs(assignee);
  app.adapters.mediaStore.setFailing(true);
  await mockPickedPhotos(app);
  await app.press('Jobs');
  await app.press(/Kitchen sink repipe/);
  await app.press('Add photo');
  await app.press('Choose from library');
  await waitFor(async () =>
    expect(
      await listTestRecords(server, 'photos', assignee.businessId),
    ).toHaveLength(1),
  );

  await app.press('Back');
  await app.press('More');
  await app.press('Settings');
  await app.press('Sign out');

  expect(await app.findByText('1 change hasn’t synced')).toBeOnTheScreen();
});

test('completes a save after the purchase that it required', async () => {
  const {app, business} = await openSettings({subscriptionActive: false});
  await app.press(/Tax and terms/);
  await app.enterText('Tax rate', '5');
  await app.press('Save');

  await app.press('Subscribe');

  expect(
    await app.findByText('USD · 5% tax · Due in 14 days'),
  ).toBeOnTheScreen();
  await waitForRecord('businesses', business.id, {taxRatePct: 5});
});
