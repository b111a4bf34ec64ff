import {
  createTestBusiness,
  createTestContext,
  createTestMember,
  createTestRecord,
  createTestUser,
  getTestRecord,
  listTestRecords,
  runOperationAs,
} from '~support/server';

let context, business, owner;

beforeEach(async () => {
  context = createTestContext();
  ({business, owner} = await createTestBusiness(context, {
    name: "José's Plumbing",
    subscriptionActive: false,
  }));
});

function deleteAccount(caller, input) {
  return runOperationAs(context, caller, 'deleteAccount', input);
}

function getBusiness() {
  return getTestRecord(context, 'businesses', business.id);
}

async function hasAuthUser({email}) {
  const {users} = await context.auth.getUsers([{email}]);
  return users.length > 0;
}

test('deletes a user without a business', async () => {
  const user = await createTestUser(context);

  await deleteAccount(user);

  expect(await hasAuthUser(user)).toBe(false);
});

test.each([
  {role: 'crew', active: true},
  {role: 'owner', active: true},
  {role: 'owner', active: false},
])('keeps the business when another member %j is deleted', async fields => {
  const member = await createTestMember(context, business, fields);

  await deleteAccount(member, {businessName: business.name});

  expect(await hasAuthUser(member)).toBe(false);
  expect(await getBusiness()).toEqual(business);
});

test('replaces the member with a tombstone without personal fields', async () => {
  const crew = await createTestMember(context, business);

  await deleteAccount(crew);

  expect(await getTestRecord(context, 'members', crew.id)).toEqual({
    id: crew.id,
    businessId: business.id,
    active: false,
    createdAt: crew.createdAt,
    updatedAt: crew.updatedAt,
    deletedAt: context.clock.now(),
    syncedAt: expect.any(Number),
  });
});

test('removes the name from a business that the user left', async () => {
  const crew = await createTestMember(context, business);
  await runOperationAs(context, crew, 'leaveBusiness');

  await deleteAccount(crew);

  expect((await getBusiness()).formerMemberNames).toEqual({});
});

test("deletes only the user's notifications", async () => {
  const crew = await createTestMember(context, business);
  for (const {id: ownerId} of [crew, owner]) {
    await createTestRecord(context, 'notifications', {
      businessId: business.id,
      ownerId,
    });
  }

  await deleteAccount(crew);

  expect(
    await listTestRecords(context, 'notifications', business.id),
  ).toMatchObject([{ownerId: owner.id}]);
});

test.each([{}, {businessName: 'Other Plumbing'}])(
  'rejects %j from the last active owner',
  async input => {
    await createTestMember(context, business, {role: 'owner', active: false});

    await expect(deleteAccount(owner, input)).rejects.toMatchObject({
      code: 'business-name-required',
    });
    expect(await hasAuthUser(owner)).toBe(true);
    expect(await getBusiness()).toEqual(business);
  },
);

test('ignores case, accents, whitespace and quotes in businessName', async () => {
  await deleteAccount(owner, {businessName: ' jose’s  plumbing '});

  expect(await getBusiness()).toBeNull();
});

test("ends the crew's memberships and keeps their accounts", async () => {
  const crew = await createTestMember(context, business);

  await deleteAccount(owner, {businessName: business.name});

  expect(await listTestRecords(context, 'members', business.id)).toEqual([]);
  expect(await hasAuthUser(crew)).toBe(true);
});

test('accepts a repeated request', async () => {
  const input = {businessName: business.name};
  await deleteAccount(owner, input);

  await expect(deleteAccount(owner, input)).resolves.toBeUndefined();
});

test('keeps one of two owners who delete their accounts concurrently', async () => {
  const secondOwner = await createTestMember(context, business, {
    role: 'owner',
  });

  const results = await Promise.allSettled([
    deleteAccount(owner),
    deleteAccount(secondOwner),
  ]);

  expect(results.map(({status}) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});
