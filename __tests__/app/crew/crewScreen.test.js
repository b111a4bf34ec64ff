import {server} from '~support/app';
import {launchAndPress} from '~support/appActions';
import {createTestCrew, inviteTestUser} from '~support/crew';
import {createTestUser, getTestRecord, runOperationAs} from '~support/server';

let owner, member;

beforeEach(async () => {
  ({owner, member} = await createTestCrew(server));
});

/** Presses `controlNames` on the Crew screen, and waits for `expectedToast`. */
async function runCrewAction(controlNames, expectedToast) {
  const app = await launchAndPress(owner, [
    'More',
    'Settings',
    /^Crew/,
    ...controlNames,
  ]);
  await app.findByText(expectedToast);
}

describe('a pending invite', () => {
  let inviteId;

  beforeEach(async () => {
    const user = await createTestUser(server);
    ({inviteId} = await inviteTestUser(server, owner, user, {
      requestId: 'first',
    }));
  });

  test('is emailed again', async () => {
    await runCrewAction([/Priya Shah/, 'Resend invite'], /^Invite sent/);

    const {emails} = await getTestRecord(server, 'invites', inviteId);
    expect(emails.at(-1).id).not.toBe(`${inviteId}_first`);
  });

  test('is revoked', async () => {
    await runCrewAction(
      [/Priya Shah/, 'Revoke invite', 'Revoke'],
      'Invite revoked',
    );

    const {status} = await getTestRecord(server, 'invites', inviteId);
    expect(status).toBe('revoked');
  });
});

test('changes a member’s role', async () => {
  await runCrewAction(
    [/Sam Carter/, /^Change role to owner/, 'Change role'],
    'Role changed',
  );

  const {role} = await getTestRecord(server, 'members', member.id);
  expect(role).toBe('owner');
});

test('reactivates a member', async () => {
  await runOperationAs(server, owner, 'deactivateMember', {
    memberId: member.id,
  });

  await runCrewAction([/Sam Carter/, /^Reactivate/], /is back on the crew/);

  const {active} = await getTestRecord(server, 'members', member.id);
  expect(active).toBe(true);
});
