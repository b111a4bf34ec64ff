import {OPERATIONS} from '~server/operations/operationTable';
import {
  createPayableInvoice,
  runOwnerOperation,
  submitPayForm,
} from '~support/onlinePayments';
import {getTestRecord, updateTestRecord} from '~support/server';

const ALLOWED_OPERATION_NAMES = [
  'changeMemberRole',
  'deactivateMember',
  'disconnectProcessor',
  'exportArchive',
  'leaveBusiness',
  'previewDocumentPdf',
  'refreshProcessorStatus',
  'revokeInvite',
  'setClientFee',
  'verifyPurchase',
];

const BLOCKED_OPERATION_NAMES = Object.keys(OPERATIONS)
  .filter(name => ['member', 'owner'].includes(OPERATIONS[name].access))
  .filter(name => !ALLOWED_OPERATION_NAMES.includes(name));

let fixture;

beforeAll(async () => {
  fixture = await createPayableInvoice();
  await updateTestRecord(fixture.context, 'businesses', fixture.business.id, {
    subscriptionActive: false,
  });
});

test.each(BLOCKED_OPERATION_NAMES)('rejects %s', async name => {
  await expect(runOwnerOperation(fixture, name)).rejects.toMatchObject({
    code: 'subscription-inactive',
  });
});

test("records a client's online payment", async () => {
  const {context, invoice, stripe} = fixture;
  await submitPayForm(fixture);
  const [sessionId] = Object.keys(stripe.state.sessions);

  await stripe.actions.payCheckout({sessionId});

  expect(await getTestRecord(context, 'invoices', invoice.id)).toMatchObject({
    status: 'paid',
    amountPaid: 20000,
  });
});
