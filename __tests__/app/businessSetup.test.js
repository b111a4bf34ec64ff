import {waitFor} from '@testing-library/react-native';
import {AppError} from '~errors/AppError';
import {getSetupDefaults} from '~screens/setup/getSetupDefaults';
import {launchAppAs, server} from '~support/app';
import {createTestUser, getTestRecord} from '~support/server';

const LOGO_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAAFklEQVQI12NkaGhgYGBgYmBgYGBgAAALqgEEphYuvwAAAABJRU5ErkJggg==',
  'base64',
);

async function launchSetup() {
  const user = await createTestUser(server);
  return {user, app: await launchAppAs(user)};
}

async function completeProfileStep(app) {
  await app.enterText('Your name', 'Dana Ortiz');
  await app.enterText('Business name', 'Ortiz Electric');
  await app.press('Continue');
  await app.findByText('Step 2 of 3');
}

test('requires the owner name and the business name', async () => {
  const {app} = await launchSetup();

  await app.press('Continue');

  expect(await app.findByText('Enter your name')).toBeOnTheScreen();
  expect(app.getByText('Enter your business name')).toBeOnTheScreen();
});

test.each([
  ['Tax rate', '30.5', /^Enter a rate from 0 to 30/],
  ['Payment terms', '91', 'Enter a number of days from 0 to 90'],
])('rejects %s %s', async (label, text, expectedError) => {
  const {app} = await launchSetup();
  await completeProfileStep(app);

  await app.enterText(label, text);
  await app.press('Continue');

  expect(await app.findByText(expectedError)).toBeOnTheScreen();
});

test('keeps the input of a step after going back', async () => {
  const {app} = await launchSetup();
  await completeProfileStep(app);
  await app.enterText('Tax rate', '7.5');

  await app.press('Back');
  await app.press('Continue');

  expect(await app.findByLabelText('Tax rate')).toHaveDisplayValue('7.5');
});

test('previews the template with the entered details', async () => {
  const {app} = await launchSetup();
  await completeProfileStep(app);
  await app.press('Continue');

  await app.enterText('Invoice prefix', 'OE-');
  await app.press('Preview Classic at full size');

  const {html} = (await app.findByTestId('HtmlView')).props;
  expect(html).toContain('Invoice OE-1001 from Ortiz Electric');
});

test('stores the fields of every step, the logo and the device region', async () => {
  const {app, user} = await launchSetup();
  const uri = app.device.fileStore.storeBytes('picked.png', LOGO_PNG);
  app.device.imagePicker.pickImages.mockResolvedValue([
    {uri, contentType: 'image/png'},
  ]);

  await app.press('Add logo');
  await app.findByLabelText('Remove logo');
  await completeProfileStep(app);
  await app.press(/^Currency/);
  await app.press('Euro (EUR)');
  await app.enterText('Tax rate', '8,25');
  await app.enterText('Payment terms', '30');
  await app.press('Continue');
  await app.press('Minimal');
  await app.enterText('Invoice prefix', 'OE-');
  await app.press('Finish setup');
  await app.findByText('Welcome, Dana');

  const {businessId} = await getTestRecord(server, 'members', user.uid);
  expect(await getTestRecord(server, 'businesses', businessId)).toMatchObject({
    name: 'Ortiz Electric',
    logoUrl: expect.stringMatching(/^\/media\//),
    currency: 'EUR',
    taxRatePct: 8.25,
    termsDays: 30,
    template: 'C',
    invoicePrefix: 'OE-',
    timeZone: 'America/Chicago',
  });
});

test('offers the system settings when photo access is denied', async () => {
  const {app} = await launchSetup();
  app.device.imagePicker.pickImages.mockRejectedValue(
    new AppError('permission-denied', 'source library is blocked'),
  );

  await app.press('Add logo');
  await app.press('Open Settings');

  await waitFor(() =>
    expect(app.adapters.device.openSettings).toHaveBeenCalledTimes(1),
  );
});

test('signs out from the first step', async () => {
  const {app} = await launchSetup();

  await app.press('Sign out');
  await app.findByText('Sign out?');
  await app.press('Sign out');

  expect(await app.findByText('Email me a code')).toBeOnTheScreen();
});

test('replaces device settings that the schema rejects', () => {
  const regionalSettings = {
    locale: 'ar-KW',
    country: undefined,
    currency: 'KWD',
    timeZone: 'Asia/Kuwait',
  };

  expect(getSetupDefaults({email: '', regionalSettings})).toMatchObject({
    locale: 'ar-KW',
    country: 'US',
    currency: 'USD',
    timeZone: 'Asia/Kuwait',
  });
});
