import {launchAppAtCodeEntry} from '~support/app/signInFlow';

test('a new owner completes Business Setup and sees an empty Home', async () => {
  const {app, code} = await launchAppAtCodeEntry();
  await app.enterText('Six-digit code', code);

  await app.enterText('Your name', 'Dana Ortiz');
  await app.enterText('Business name', 'Ortiz Electric');
  await app.press('Continue');
  await app.enterText('Tax rate', '8.25');
  await app.press('Continue');
  await app.press('Bold');
  await app.press('Finish setup');

  expect(await app.findByText('Welcome, Dana')).toBeOnTheScreen();
  expect(app.getByLabelText(/^Outstanding, \$0\.00,/)).toBeOnTheScreen();
  expect(app.getByLabelText(/^Overdue, 0,/)).toBeOnTheScreen();
  expect(app.getByLabelText(/^Today’s jobs, 0,/)).toBeOnTheScreen();
  expect(app.getByLabelText(/^Awaiting reply, 0,/)).toBeOnTheScreen();
  expect(app.getByText('No jobs booked yet')).toBeOnTheScreen();
  expect(app.getByRole('button', {name: 'Create a work order'})).toBeEnabled();
  expect(app.getByText('No quotes yet')).toBeOnTheScreen();
  expect(
    app.getByRole('button', {name: 'Create your first quote'}),
  ).toBeEnabled();
});
