import {
  createInvoiceFixture,
  reloadInvoice,
  sendTestInvoice,
  voidTestInvoice,
} from '~support/invoices';
import {
  convertTestQuote,
  createApprovedQuote,
  createDraftQuote,
  createSentQuote,
  reloadQuote,
} from '~support/quotes';
import {
  applySyncOpAs,
  createTestRecord,
  getTestRecord,
  listTestRecords,
  TEST_TIME,
  updateTestRecord,
} from '~support/server';

let fixture;
let context;
let quote;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
  ({context} = fixture);
  quote = await createApprovedQuote(fixture, {notes: 'Garage'});
});

async function convertToInvoice() {
  const {invoiceId} = await convertTestQuote(fixture, quote);
  return reloadInvoice(fixture, {id: invoiceId});
}

async function sendAndVoidInvoice(invoice, duplicateId) {
  await sendTestInvoice(fixture, invoice);
  await voidTestInvoice(fixture, invoice, duplicateId);
}

function deleteInvoice({id}) {
  return applySyncOpAs(context, fixture.owner, {
    table: 'invoices',
    recordId: id,
    op: 'delete',
  });
}

test('copies the content to a draft and sets the status to converted', async () => {
  const invoice = await convertToInvoice();

  expect(invoice).toMatchObject({
    status: 'draft',
    quoteId: quote.id,
    clientId: quote.clientId,
    ownerId: fixture.owner.id,
    lineItems: quote.lineItems,
    notes: 'Garage',
    total: 22000,
    amountPaid: 0,
    dueDate: '2027-03-29',
    reminderDays: [-3, 0, 7],
  });
  expect(await reloadQuote(fixture, quote)).toMatchObject({
    status: 'converted',
    convertedAt: TEST_TIME,
    invoiceId: invoice.id,
  });
});

test('creates one invoice for two concurrent requests and a repeat', async () => {
  const results = await Promise.all([
    convertTestQuote(fixture, quote),
    convertTestQuote(fixture, quote),
  ]);
  results.push(await convertTestQuote(fixture, quote));

  const invoices = await listTestRecords(context, 'invoices', quote.businessId);
  expect(invoices).toHaveLength(1);
  expect(results).toEqual(Array(3).fill({invoiceId: invoices[0].id}));
});

test("keeps the quote's tax rate when the invoice is sent", async () => {
  await updateTestRecord(context, 'businesses', quote.businessId, {
    taxRatePct: 20,
  });
  const invoice = await convertToInvoice();

  await sendTestInvoice(fixture, invoice);

  expect(await reloadInvoice(fixture, invoice)).toMatchObject({
    status: 'sent',
    taxRatePct: 10,
    total: 22000,
  });
});

test.each([
  ['voided', sendAndVoidInvoice],
  ['deleted', deleteInvoice],
])('creates a new invoice after the first is %s', async (_, removeInvoice) => {
  const firstInvoice = await convertToInvoice();
  await removeInvoice(firstInvoice);

  expect((await convertToInvoice()).id).not.toBe(firstInvoice.id);
});

test('returns the duplicate that replaced a void invoice', async () => {
  await sendAndVoidInvoice(await convertToInvoice(), 'duplicate1');

  expect(await convertTestQuote(fixture, quote)).toEqual({
    invoiceId: 'duplicate1',
  });
});

test("links the invoice and the quote's work order", async () => {
  await createTestRecord(context, 'workOrders', {
    id: 'w1',
    businessId: quote.businessId,
    quoteId: quote.id,
  });
  await updateTestRecord(context, 'quotes', quote.id, {
    status: 'converted',
    workOrderId: 'w1',
  });

  const invoice = await convertToInvoice();

  expect(invoice.workOrderId).toBe('w1');
  expect((await getTestRecord(context, 'workOrders', 'w1')).invoiceId).toBe(
    invoice.id,
  );
});

test.each([
  ['draft', createDraftQuote],
  ['sent', createSentQuote],
])('rejects a %s quote', async (_, createQuote) => {
  await expect(
    convertTestQuote(fixture, await createQuote(fixture)),
  ).rejects.toMatchObject({code: 'quote-not-approved'});
});
