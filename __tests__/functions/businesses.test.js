import {
  applySyncOpAs,
  createTestBusiness,
  createTestContext,
  createTestMember,
  createTestUser,
  getTestRecord,
  runOperationAs,
  TEST_BUSINESS_CONTENT,
} from '~support/server';

let context;

beforeEach(() => {
  context = createTestContext();
});

function getBusiness(id) {
  return getTestRecord(context, 'businesses', id);
}

describe('createBusiness', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser(context, 'dana@example.com');
  });

  function createBusiness(caller, overrides) {
    return runOperationAs(context, caller, 'createBusiness', {
      ...TEST_BUSINESS_CONTENT,
      ownerName: 'Dana Reyes',
      ...overrides,
    });
  }

  test('stores the business under a UUID', async () => {
    const {businessId} = await createBusiness(user);

    expect(businessId).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
    expect(await getBusiness(businessId)).toMatchObject({
      ...TEST_BUSINESS_CONTENT,
      businessId,
      ownerId: user.uid,
    });
  });

  test('makes the caller an active owner', async () => {
    const {businessId} = await createBusiness(user);

    expect(await getTestRecord(context, 'members', user.uid)).toMatchObject({
      businessId,
      authUserId: user.uid,
      name: 'Dana Reyes',
      email: 'dana@example.com',
      role: 'owner',
      active: true,
    });
  });

  test('ignores server fields in the input', async () => {
    const {businessId} = await createBusiness(user, {
      subscriptionActive: true,
      clientFeeEnabled: true,
      nextNumber: 1,
    });

    expect(await getBusiness(businessId)).toMatchObject({
      subscriptionActive: false,
      clientFeeEnabled: false,
      nextNumber: 1001,
    });
  });

  test('creates one business for two concurrent requests', async () => {
    const [first, second] = await Promise.all([
      createBusiness(user),
      createBusiness(user),
    ]);

    expect(second).toEqual(first);
    expect((await context.db.collection('businesses').get()).size).toBe(1);
  });

  test('rejects an active crew member', async () => {
    const {business} = await createTestBusiness(context);
    const crew = await createTestMember(context, business);

    await expect(createBusiness(crew)).rejects.toMatchObject({
      code: 'already-a-member',
    });
  });

  test('moves an inactive member to a new business', async () => {
    const {business} = await createTestBusiness(context);
    const member = await createTestMember(context, business, {
      role: 'owner',
      active: false,
    });

    const {businessId} = await createBusiness(member);

    expect(businessId).not.toBe(business.id);
    expect(await getTestRecord(context, 'members', member.id)).toMatchObject({
      businessId,
      active: true,
    });
  });

  test('rejects a signed-out caller', async () => {
    await expect(createBusiness(null)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test.each([
    ['name', ' '],
    ['taxRatePct', 30.001],
    ['termsDays', 91],
    ['timeZone', 'Mars/Olympus'],
    ['logoUrl', '/media/missing'],
  ])('rejects %s %p', async (field, value) => {
    await expect(createBusiness(user, {[field]: value})).rejects.toMatchObject({
      code: 'invalid-input',
      details: {field},
    });
  });
});

describe('SyncOp on businesses', () => {
  function applyEdit(member, business, payload) {
    return applySyncOpAs(context, member, {
      table: 'businesses',
      recordId: business.id,
      payload,
    });
  }

  test('applies only the content fields of a second owner’s op', async () => {
    const {business} = await createTestBusiness(context);
    const secondOwner = await createTestMember(context, business, {
      role: 'owner',
    });

    await applyEdit(secondOwner, business, {
      currency: 'CAD',
      nextNumber: 1,
      ownerId: secondOwner.id,
    });

    expect(await getBusiness(business.id)).toMatchObject({
      currency: 'CAD',
      nextNumber: 1001,
      ownerId: business.ownerId,
    });
  });

  test('rejects a change to a locked currency', async () => {
    const {business, owner} = await createTestBusiness(context, {
      currencyLocked: true,
    });

    const {error} = await applyEdit(owner, business, {currency: 'CAD'});

    expect(error.code).toBe('currency-locked');
  });

  test('accepts an op that repeats the locked currency', async () => {
    const {business, owner} = await createTestBusiness(context, {
      currencyLocked: true,
    });

    const {status} = await applyEdit(owner, business, {
      currency: 'USD',
      template: 'B',
    });

    expect(status).toBe('applied');
  });

  test('rejects a crew member', async () => {
    const {business} = await createTestBusiness(context);
    const crew = await createTestMember(context, business);

    const {error} = await applyEdit(crew, business, {template: 'B'});

    expect(error.code).toBe('owner-only');
  });

  test('rejects the owner of another business', async () => {
    const {business} = await createTestBusiness(context);
    const {owner} = await createTestBusiness(context);

    const {error} = await applyEdit(owner, business, {template: 'B'});

    expect(error.code).toBe('not-found');
  });

  test('rejects a delete op', async () => {
    const {business, owner} = await createTestBusiness(context);

    const {error} = await applySyncOpAs(context, owner, {
      table: 'businesses',
      recordId: business.id,
      op: 'delete',
    });

    expect(error.code).toBe('read-only');
  });
});

describe('setNextInvoiceNumber', () => {
  function setNextNumber(member, nextNumber) {
    return runOperationAs(context, member, 'setNextInvoiceNumber', {
      nextNumber,
    });
  }

  test.each([1001, 5200])('stores %i', async nextNumber => {
    const {business, owner} = await createTestBusiness(context);

    await setNextNumber(owner, nextNumber);

    expect(await getBusiness(business.id)).toMatchObject({
      nextNumber,
      nextQuoteNumber: 1001,
    });
  });

  test.each([1000, 2000.5, 1e9, '2000'])('rejects %p', async nextNumber => {
    const {owner} = await createTestBusiness(context);

    await expect(setNextNumber(owner, nextNumber)).rejects.toMatchObject({
      code: 'invalid-input',
      details: {field: 'nextNumber'},
    });
  });

  test('requires an active subscription', async () => {
    const {owner} = await createTestBusiness(context, {
      subscriptionActive: false,
    });

    await expect(setNextNumber(owner, 2000)).rejects.toMatchObject({
      code: 'subscription-inactive',
    });
  });
});
