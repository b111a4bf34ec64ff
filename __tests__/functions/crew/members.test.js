import {getMemberName, listMembers} from '~domain/members/roster';
import {createTestCrew, inviteTestUser} from '~support/crew';
import {
  createTestBusiness,
  createTestContext,
  getTestRecord,
  listTestRecords,
  runOperationAs,
  TEST_BUSINESS_CONTENT,
  updateTestRecord,
} from '~support/server';

const context = createTestContext();
const runAs = (...args) => runOperationAs(context, ...args);

let business, owner, member;

beforeEach(async () => {
  ({business, owner, member} = await createTestCrew(context));
});

const getStoredMember = () => getTestRecord(context, 'members', member.id);
const getStoredBusiness = () =>
  getTestRecord(context, 'businesses', business.id);

test.each([
  'changeMemberRole',
  'deactivateMember',
  'reactivateMember',
  'inviteMember',
  'revokeInvite',
  'sendInvite',
])('%s rejects crew', async name => {
  await expect(runAs(member, name)).rejects.toMatchObject({code: 'owner-only'});
});

test.each(['changeMemberRole', 'deactivateMember', 'reactivateMember'])(
  '%s rejects the owner of another business',
  async name => {
    const {owner: otherOwner} = await createTestBusiness(context);

    await expect(
      runAs(otherOwner, name, {memberId: member.id, role: 'owner'}),
    ).rejects.toMatchObject({code: 'not-found'});
  },
);

test.each(['changeMemberRole', 'deactivateMember', 'leaveBusiness'])(
  '%s rejects removing the last owner',
  async name => {
    await expect(
      runAs(owner, name, {memberId: owner.id, role: 'crew'}),
    ).rejects.toMatchObject({code: 'last-owner'});
  },
);

test('keeps one owner when two owners remove each other concurrently', async () => {
  await runAs(owner, 'changeMemberRole', {memberId: member.id, role: 'owner'});

  await Promise.allSettled([
    runAs(owner, 'deactivateMember', {memberId: member.id}),
    runAs(member, 'changeMemberRole', {memberId: owner.id, role: 'crew'}),
  ]);

  const members = await listTestRecords(context, 'members', business.id);
  expect(
    members.filter(({active, role}) => active && role === 'owner'),
  ).toHaveLength(1);
});

test.each([
  ['deactivateMember', () => owner],
  ['leaveBusiness', () => member],
])('%s ends access without a subscription', async (name, getCaller) => {
  await updateTestRecord(context, 'businesses', business.id, {
    subscriptionActive: false,
  });

  await runAs(getCaller(), name, {memberId: member.id});

  await expect(runAs(member, 'applySyncOps')).rejects.toMatchObject({
    code: 'not-a-member',
  });
});

test('reactivates a deactivated member', async () => {
  await runAs(owner, 'deactivateMember', {memberId: member.id});

  await runAs(owner, 'reactivateMember', {memberId: member.id});

  expect((await getStoredMember()).active).toBe(true);
});

test('rejects reactivating a member who left', async () => {
  await runAs(member, 'leaveBusiness');

  await expect(
    runAs(owner, 'reactivateMember', {memberId: member.id}),
  ).rejects.toMatchObject({code: 'not-found'});
});

test('lists a member who left and accepted a new invite', async () => {
  await runAs(member, 'leaveBusiness');

  await runAs(
    member,
    'acceptInvite',
    await inviteTestUser(context, owner, member),
  );

  expect(
    listMembers([await getStoredMember()], await getStoredBusiness()),
  ).toMatchObject([{active: true, leftAt: null}]);
});

describe('after a member record has moved to a new business', () => {
  beforeEach(async () => {
    await runAs(owner, 'deactivateMember', {memberId: member.id});
    await runAs(member, 'createBusiness', {
      ...TEST_BUSINESS_CONTENT,
      ownerName: 'Samuel Carter',
    });
  });

  test('the previous business keeps the name', async () => {
    expect(getMemberName(member.id, [], await getStoredBusiness())).toBe(
      'Sam Carter',
    );
  });

  test('the previous business omits a stale copy of the record', async () => {
    expect(listMembers([member], await getStoredBusiness())).toEqual([]);
  });
});
