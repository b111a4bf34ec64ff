import {launchAppAs, server} from '~support/app';
import {bookTestJob, launchAppAtSchedule} from '~support/app/schedule';
import {getStoredText, launchAndPress} from '~support/appActions';
import {createTestCrew, inviteTestUser} from '~support/crew';
import {createTestBusiness, runOperationAs} from '~support/server';

let business, owner, member;

beforeEach(async () => {
  ({business, owner, member} = await createTestCrew(server));
  await bookTestJob(business, {title: 'Panel swap', member, time: '10:00'});
});

const deactivateMember = () =>
  runOperationAs(server, owner, 'deactivateMember', {memberId: member.id});

test('deactivating a member removes the work orders from their phone', async () => {
  const crewApp = await launchAppAtSchedule(member);
  await crewApp.findByText('Panel swap');
  await launchAndPress(owner, [
    'More',
    'Settings',
    /^Crew/,
    /Sam Carter/,
    'Deactivate',
    'End access',
  ]);

  await crewApp.findByText('Your access has ended');
  expect(getStoredText(crewApp)).not.toContain('Panel swap');
});

test('warns a deactivated member before sign-out deletes an unsynced change', async () => {
  const app = await launchAppAtSchedule(member);
  await app.press(/^Panel swap/);
  app.device.network.setMode('offline');
  await app.press('Remove old trap and lines');
  await deactivateMember();
  app.device.network.setMode('online');
  await app.findByText('Your access has ended');

  await app.press('Sign out');

  expect(await app.findByText('1 change hasn’t synced')).toBeOnTheScreen();
});

test('a deactivated member accepts the invite of another business', async () => {
  await deactivateMember();
  const {owner: otherOwner} = await createTestBusiness(server);
  await inviteTestUser(server, otherOwner, member);
  const app = await launchAppAs(member);

  await app.press('Accept invite');

  expect(await app.findByText('0 jobs today')).toBeOnTheScreen();
});

test('a member leaves and opens Business Setup', async () => {
  const app = await launchAndPress(member, [
    'More',
    'Settings',
    'Leave this business',
    'Leave',
    'Start my own business',
  ]);

  expect(await app.findByText('Tell us about your business')).toBeOnTheScreen();
});
