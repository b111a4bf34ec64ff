import {waitFor} from '@testing-library/react-native';
import {launchAppAs, relaunchApp, server} from '~support/app';
import {getStoredText, pressControls} from '~support/appActions';
import {createTestBusiness, updateTestRecord} from '~support/server';

async function launchOwnerApp() {
  const {owner} = await createTestBusiness(server);
  const app = await launchAppAs(owner);
  await app.findByText('Welcome, Dana');
  return {app, owner};
}

test('opens Home from the stored data after an offline relaunch', async () => {
  const {app} = await launchOwnerApp();
  app.device.network.setMode('offline');

  const relaunchedApp = await relaunchApp(app);

  expect(await relaunchedApp.findByText('Welcome, Dana')).toBeOnTheScreen();
});

test('opens Home while every request hangs', async () => {
  const {app} = await launchOwnerApp();
  app.device.network.setMode('hanging');

  const relaunchedApp = await relaunchApp(app);

  expect(await relaunchedApp.findByText('Welcome, Dana')).toBeOnTheScreen();
});

test('removes the stored records of a deactivated member', async () => {
  const {app, owner} = await launchOwnerApp();

  await updateTestRecord(server, 'members', owner.id, {active: false});

  await app.findByText('Your access has ended');
  expect(getStoredText(app)).not.toContain('Reyes Plumbing');
});

test('returns to Home on Retry after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const {app, owner} = await launchOwnerApp();
  const setCurrency = currency =>
    updateTestRecord(server, 'businesses', owner.businessId, {currency});
  await setCurrency('unknown');
  await app.findByText('This screen didn’t open');

  await setCurrency('EUR');
  await waitFor(() => expect(getStoredText(app)).toContain('"currency":"EUR"'));
  await app.press('Retry');

  expect(await app.findByText('Welcome, Dana')).toBeOnTheScreen();
});

test('clears the temporary files at sign-out', async () => {
  const {app} = await launchOwnerApp();
  await pressControls(app, ['More', 'Settings', 'Sign out']);
  await app.findByText('Sign out?');

  await app.press('Sign out');

  await app.findByText('Email me a code');
  expect(app.device.fileStore.clearTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('removes every storage key of the user at sign-out', async () => {
  const {app, owner} = await launchOwnerApp();
  await pressControls(app, ['More', 'Settings', 'Sign out']);
  await app.findByText('Sign out?');

  await app.press('Sign out');

  await app.findByText('Email me a code');
  const keys = await app.device.storage.getAllKeys();
  expect(keys.filter(key => key.includes(owner.id))).toEqual([]);
});
