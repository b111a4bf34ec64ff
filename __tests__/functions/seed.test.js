import {createFakeClock} from '~dev/fakes/clock';
import {createFakePurchaseVerifiers} from '~dev/fakes/purchaseVerifier';
import {seedBusiness} from '~dev/seed/seedBusiness';
import {TEST_LOGINS} from '~dev/testLogins';
import {getInvoiceStatus} from '~domain/invoices/status';
import {
  createTestContext,
  getTestRecord,
  listTestRecords,
  TEST_TIME,
} from '~support/server';

const SEED_TIMEOUT_MS = 180000;

let context;
let businessId;

beforeAll(async () => {
  const clock = createFakeClock(TEST_TIME);
  context = createTestContext({
    clock,
    purchaseVerifiers: createFakePurchaseVerifiers({clock}),
  });
  await seedBusiness(context);
  ({businessId} = await getTestRecord(
    context,
    'members',
    TEST_LOGINS.owner.uid,
  ));
}, SEED_TIMEOUT_MS);

test('leaves the subscription active', async () => {
  const business = await getTestRecord(context, 'businesses', businessId);

  expect(business.subscriptionActive).toBe(true);
});

test('creates an invoice in every status', async () => {
  const invoices = await listTestRecords(context, 'invoices', businessId);

  expect(
    new Set(invoices.map(invoice => getInvoiceStatus(invoice, '2027-03-15'))),
  ).toEqual(
    new Set(['draft', 'sent', 'viewed', 'partial', 'overdue', 'paid', 'void']),
  );
});

test('archives each of the 16 paid invoices', async () => {
  expect(
    await listTestRecords(context, 'archiveItems', businessId),
  ).toHaveLength(16);
});
