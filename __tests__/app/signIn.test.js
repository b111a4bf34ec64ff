import {createTestDevice, launchApp, relaunchApp} from '~support/app';
import {launchAppAtCodeEntry} from '~support/app/signInFlow';

const getWrongCode = code => (code === '000000' ? '111111' : '000000');

async function submitWrongCode(app, code) {
  await app.enterText('Six-digit code', getWrongCode(code));
  // The input is cleared once the server has refused the code.
  await app.findByDisplayValue('');
}

test('shows a malformed email as a field error', async () => {
  const app = launchApp(await createTestDevice());

  await app.enterText('Email', 'dana@');
  await app.press('Email me a code');

  expect(
    await app.findByText('Enter an email like name@example.com'),
  ).toBeOnTheScreen();
});

test('shows "Needs connection" for an offline code request', async () => {
  const app = launchApp(await createTestDevice());
  app.device.network.setMode('offline');

  await app.enterText('Email', 'dana@example.com');
  await app.press('Email me a code');

  expect(await app.findByText('Needs connection')).toBeOnTheScreen();
});

test('accepts the correct code after a wrong one', async () => {
  const {app, code} = await launchAppAtCodeEntry();

  await submitWrongCode(app, code);
  expect(app.getByText(/That code isn’t right/)).toBeOnTheScreen();
  await app.enterText('Six-digit code', code);

  expect(await app.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test('shows the lock duration after five wrong codes', async () => {
  const {app, code} = await launchAppAtCodeEntry();

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await submitWrongCode(app, code);
  }

  expect(
    app.getByText('Too many wrong codes. Ask for a new one in 15 minutes.'),
  ).toBeOnTheScreen();
});

test('keeps a code entered offline, and submits it with Continue', async () => {
  const {app, code} = await launchAppAtCodeEntry();
  app.device.network.setMode('offline');
  await app.enterText('Six-digit code', code);
  await app.findByText('Needs connection');

  app.device.network.setMode('online');
  await app.press('Continue');

  expect(await app.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test('offers a resend after CODE_REQUEST_INTERVAL_MS', async () => {
  const {app} = await launchAppAtCodeEntry();
  expect(app.getByText(/^Resend in 0:\d\d$/)).toBeOnTheScreen();

  app.device.clock.advanceTime(30000);

  expect(await app.findByText('Resend code')).toBeOnTheScreen();
});

test('reopens code entry when the same email is submitted again', async () => {
  const {app, code} = await launchAppAtCodeEntry();

  await app.press('Change email');
  await app.press('Email me a code');
  await app.enterText('Six-digit code', code);

  expect(await app.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test('keeps the session after an offline relaunch', async () => {
  const {app, code, email} = await launchAppAtCodeEntry();
  await app.enterText('Six-digit code', code);
  await app.findByText('Step 1 of 3');
  app.device.network.setMode('offline');

  const relaunchedApp = await relaunchApp(app);

  expect(await relaunchedApp.findByText(email)).toBeOnTheScreen();
});
