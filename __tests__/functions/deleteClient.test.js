import {
  createTestBusiness,
  createTestClient,
  createTestContext,
  createTestMember,
  createTestRecord,
  getTestRecord,
  runOperationAs,
  TEST_TIME,
} from '~support/server';

let context, business, owner, client;

beforeEach(async () => {
  context = createTestContext();
  ({business, owner} = await createTestBusiness(context));
  client = await createTestClient(context, business, {id: 'client-1'});
});

/** Returns the stored client after the operation. */
async function deleteClient(member = owner) {
  await runOperationAs(context, member, 'deleteClient', {clientId: client.id});
  return getTestRecord(context, 'clients', client.id);
}

test('writes a tombstone', async () => {
  expect(await deleteClient()).toMatchObject({deletedAt: TEST_TIME});
});

test('keeps the first tombstone when the request is repeated', async () => {
  await deleteClient();
  context.clock.advanceTime(1000);

  expect(await deleteClient()).toMatchObject({deletedAt: TEST_TIME});
});

test.each([
  ['invoices', {clientId: 'client-1', status: 'void'}],
  ['quotes', {clientId: 'client-1', status: 'draft'}],
  ['quotes', {clientId: 'client-2', pendingRevision: {clientId: 'client-1'}}],
  ['workOrders', {clientId: 'client-1'}],
])('is blocked by a record of %s with %j', async (table, fields) => {
  await createTestRecord(context, table, {businessId: business.id, ...fields});

  await expect(deleteClient()).rejects.toMatchObject({
    code: 'client-has-documents',
  });
});

test.each([
  ['a deleted draft', {deletedAt: 1}],
  ['an invoice of another business', {businessId: 'other'}],
])('is not blocked by %s', async (description, fields) => {
  await createTestRecord(context, 'invoices', {
    businessId: business.id,
    clientId: client.id,
    ...fields,
  });

  expect(await deleteClient()).toMatchObject({deletedAt: TEST_TIME});
});

test('rejects a crew member', async () => {
  const crew = await createTestMember(context, business);

  await expect(deleteClient(crew)).rejects.toMatchObject({code: 'owner-only'});
});

test('rejects the owner of another business', async () => {
  const {owner: otherOwner} = await createTestBusiness(context);

  await expect(deleteClient(otherOwner)).rejects.toMatchObject({
    code: 'not-found',
  });
});
