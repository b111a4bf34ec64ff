import {createTestCatalogItem} from '~support/catalog';
import {
  applySyncOpAs,
  createTestBusiness,
  createTestContext,
  createTestMember,
  getTestRecord,
} from '~support/server';

const context = createTestContext();

async function applyOpAsRole(role, fields) {
  const {business} = await createTestBusiness(context);
  const member = await createTestMember(context, business, {role});
  const {id} = await createTestCatalogItem(context, business);
  const result = await applySyncOpAs(context, member, {
    table: 'catalogItems',
    recordId: id,
    ...fields,
  });
  return {...result, item: await getTestRecord(context, 'catalogItems', id)};
}

test('applies the edit of a second member with the owner role', async () => {
  expect(
    await applyOpAsRole('owner', {payload: {unitPrice: 9500}}),
  ).toMatchObject({status: 'applied', item: {unitPrice: 9500}});
});

test('stores a deletion as a tombstone', async () => {
  expect(await applyOpAsRole('owner', {op: 'delete'})).toMatchObject({
    status: 'applied',
    item: {deletedAt: expect.any(Number)},
  });
});

test.each([
  ['crew', 9500, 'owner-only'],
  ['owner', 95.5, 'invalid-input'],
])('rejects role %s with unitPrice %s as %s', async (role, unitPrice, code) => {
  expect(await applyOpAsRole(role, {payload: {unitPrice}})).toMatchObject({
    error: {code},
    item: {unitPrice: 8500},
  });
});
