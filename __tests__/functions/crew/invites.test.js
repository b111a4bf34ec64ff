import {createTestCrew, inviteTestUser} from '~support/crew';
import {
  createTestBusiness,
  createTestContext,
  createTestUser,
  getTestRecord,
  listTestRecords,
  runOperationAs,
} from '~support/server';

const context = createTestContext();
const runAs = (...args) => runOperationAs(context, ...args);

let business, owner, member, user;

beforeEach(async () => {
  ({business, owner, member} = await createTestCrew(context));
  user = await createTestUser(context);
});

const inviteUser = overrides => inviteTestUser(context, owner, user, overrides);
const listRecords = table => listTestRecords(context, table, business.id);

test('queues an email that names the business', async () => {
  await inviteUser({email: ` ${user.email.toUpperCase()} `});

  expect(await listRecords('mailJobs')).toMatchObject([
    {to: user.email, message: {subject: 'Join Reyes Plumbing on Crewslip'}},
  ]);
});

test('creates one invite and one email for a repeated requestId', async () => {
  await inviteUser({requestId: 'request-1'});
  await inviteUser({requestId: 'request-1'});

  expect(await listRecords('invites')).toHaveLength(1);
  expect(await listRecords('mailJobs')).toHaveLength(1);
});

test('queues another email for a new requestId', async () => {
  const {inviteId} = await inviteUser();

  await runAs(owner, 'sendInvite', {inviteId, requestId: 'request-2'});

  expect(await listRecords('mailJobs')).toHaveLength(2);
});

test('rejects the email of a member', async () => {
  await expect(inviteUser({email: member.email})).rejects.toMatchObject({
    code: 'member-exists',
  });
});

test('lists only the id, business name and role to the invited user', async () => {
  const {inviteId} = await inviteUser();

  expect(await runAs(user, 'listReceivedInvites')).toEqual({
    invites: [{id: inviteId, businessName: 'Reyes Plumbing', role: 'crew'}],
  });
});

test('creates a member with the invited role, whatever role the request names', async () => {
  const {inviteId} = await inviteUser();

  await runAs(user, 'acceptInvite', {inviteId, role: 'owner'});

  expect(await getTestRecord(context, 'members', user.uid)).toMatchObject({
    businessId: business.id,
    name: 'Priya Shah',
    role: 'crew',
    active: true,
  });
});

test.each(['listReceivedInvites', 'acceptInvite', 'declineInvite'])(
  '%s rejects an unverified email',
  async name => {
    const input = await inviteUser();
    await context.auth.updateUser(user.uid, {emailVerified: false});

    await expect(runAs(user, name, input)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  },
);

test.each(['acceptInvite', 'declineInvite', 'revokeInvite', 'sendInvite'])(
  '%s rejects the owner of another business',
  async name => {
    const {inviteId} = await inviteUser();
    const {owner: otherOwner} = await createTestBusiness(context);

    await expect(
      runAs(otherOwner, name, {inviteId, requestId: 'request-2'}),
    ).rejects.toMatchObject({code: 'not-found'});
  },
);

test('rejects accepting a revoked invite', async () => {
  const input = await inviteUser();
  await runAs(owner, 'revokeInvite', input);

  await expect(runAs(user, 'acceptInvite', input)).rejects.toMatchObject({
    code: 'invite-closed',
  });
});

test('cancels the queued email of a revoked invite', async () => {
  await runAs(owner, 'revokeInvite', await inviteUser());

  expect(await listRecords('mailJobs')).toMatchObject([{status: 'cancelled'}]);
});

test('rejects reusing an accepted invite after deactivation', async () => {
  const input = await inviteUser();
  await runAs(user, 'acceptInvite', input);
  await runAs(owner, 'deactivateMember', {memberId: user.uid});

  await expect(runAs(user, 'acceptInvite', input)).rejects.toMatchObject({
    code: 'invite-closed',
  });
});

test('accepts only one of two invites from different businesses', async () => {
  const {owner: otherOwner} = await createTestBusiness(context);
  const inputs = [
    await inviteUser(),
    await inviteTestUser(context, otherOwner, user),
  ];

  const results = await Promise.allSettled(
    inputs.map(input => runAs(user, 'acceptInvite', input)),
  );

  expect(results.filter(({reason}) => reason)).toMatchObject([
    {reason: {code: 'already-a-member'}},
  ]);
});
