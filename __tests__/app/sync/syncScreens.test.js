import {waitFor} from '@testing-library/react-native';
import {launchApp, launchAppAs, server} from '~support/app';
import {
  createTestBusiness,
  createTestClient,
  getTestRecord,
  updateTestRecord,
} from '~support/server';

let app;
let client;

beforeEach(async () => {
  const {business, owner} = await createTestBusiness(server);
  client = await createTestClient(server, business);
  app = await launchAppAs(owner);
  await app.press('More');
  await app.press('Clients');
  await app.press(/Maria Lopez/);
  app.device.network.setMode('offline');
  await app.press('Edit');
  await app.enterText('Phone', '555-0199');
  await app.press('Save client');
  await app.findByText('555-0199');
});

test('shows pendingOpCount in the offline banner', () => {
  expect(app.getByText('Offline – 1 change will sync')).toBeOnTheScreen();
});

test('marks the unsynced record in its list', async () => {
  await app.press('Back');

  expect(await app.findByText(/^Not synced yet/)).toBeOnTheScreen();
});

test('opens the stored queue on Retry after a failed read', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await app.kill();
  app.device.storage.setFailure('read');
  app = launchApp(app.device);
  await app.findByText('Your saved work didn’t open');

  app.device.storage.setFailure(null);
  await app.press('Retry');

  expect(
    await app.findByText('Offline – 1 change will sync'),
  ).toBeOnTheScreen();
});

describe('after the server rejects the edit', () => {
  beforeEach(async () => {
    await updateTestRecord(server, 'clients', client.id, {
      phone: '555-0111',
      updatedAt: Date.now(),
    });
    app.device.network.setMode('online');
    await app.findByText(
      'Change not saved. A newer change was made on another device.',
    );
    await app.press('1 change not saved – tap to review');
  });

  test('lists the typed text under Changes not saved', async () => {
    expect(await app.findByText('555-0199')).toBeOnTheScreen();
  });

  test('saves the edit on Retry', async () => {
    await app.press('Retry');

    await waitFor(async () =>
      expect((await getTestRecord(server, 'clients', client.id)).phone).toBe(
        '555-0199',
      ),
    );
  });

  test('removes the edit on a confirmed Discard', async () => {
    await app.press('Discard');
    await app.press('Discard change');

    expect(await app.findByText('Nothing left to review')).toBeOnTheScreen();
  });
});
