import {launchAppAs, server} from '~support/app';
import {launchAndPress} from '~support/appActions';
import {createTestCrew, inviteTestUser} from '~support/crew';
import {createTestUser, waitForInboxMessage} from '~support/server';

async function submitInvite(owner, email) {
  const app = await launchAndPress(owner, [
    'More',
    'Settings',
    /^Crew/,
    'Invite someone',
  ]);
  await app.enterText('Name', 'Priya Shah');
  await app.enterText('Email', email);
  await app.press('Send invite');
  return app;
}

test('an invited user sees the business, accepts and lands on Schedule', async () => {
  const {owner} = await createTestCrew(server);
  const user = await createTestUser(server);
  const ownerApp = await submitInvite(owner, user.email);
  const {subject} = await waitForInboxMessage(user.email);
  await ownerApp.kill();

  const app = await launchAppAs(user);
  await app.findByText('Reyes Plumbing');
  await app.press('Accept invite');

  expect(subject).toBe('Join Reyes Plumbing on Crewslip');
  expect(await app.findByText('0 jobs today')).toBeOnTheScreen();
});

test('declining an invite continues to Business Setup', async () => {
  const {owner} = await createTestCrew(server);
  const user = await createTestUser(server);
  await inviteTestUser(server, owner, user);
  const app = await launchAppAs(user);

  await app.press('Decline');
  await app.press('Decline invite');

  expect(await app.findByText('Tell us about your business')).toBeOnTheScreen();
});

test('shows a field error for the email of a member', async () => {
  const {owner, member} = await createTestCrew(server);

  const app = await submitInvite(owner, member.email);

  expect(
    await app.findByText('Sam Carter is already on your crew.'),
  ).toBeOnTheScreen();
});
