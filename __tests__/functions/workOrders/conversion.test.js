import {
  convertTestQuote,
  createApprovedQuote,
  createSentQuote,
  reloadQuote,
} from '~support/quotes';
import {
  applySyncOpAs,
  createTestContext,
  getTestRecord,
  listTestRecords,
  runOperationAs,
} from '~support/server';
import {
  createWorkOrderFixture,
  reloadWorkOrder,
  TEST_JOB_FIELDS,
} from '~support/workOrders';

const context = createTestContext();
let fixture;

beforeEach(async () => {
  fixture = await createWorkOrderFixture(context);
});

function convertToWorkOrder({id}, caller = fixture.owner) {
  return runOperationAs(context, caller, 'convertQuoteToWorkOrder', {
    ...TEST_JOB_FIELDS,
    start: 1000,
    end: 2000,
    quoteId: id,
  });
}

async function createInvoice(workOrderId, caller = fixture.owner) {
  const {invoiceId} = await runOperationAs(
    context,
    caller,
    'createWorkOrderInvoice',
    {workOrderId},
  );
  return getTestRecord(context, 'invoices', invoiceId);
}

describe('convertQuoteToWorkOrder', () => {
  test('marks the quote as converted', async () => {
    const quote = await createApprovedQuote(fixture);

    const {workOrderId} = await convertToWorkOrder(quote);

    expect(await reloadQuote(fixture, quote)).toMatchObject({
      status: 'converted',
      workOrderId,
    });
  });

  test('returns the existing work order on a second call', async () => {
    const quote = await createApprovedQuote(fixture);
    const firstResult = await convertToWorkOrder(quote);

    expect(await convertToWorkOrder(quote)).toEqual(firstResult);
  });

  test('links an invoice that was created first', async () => {
    const quote = await createApprovedQuote(fixture);
    const {invoiceId} = await convertTestQuote(fixture, quote);

    const {workOrderId} = await convertToWorkOrder(quote);

    expect(
      await getTestRecord(context, 'workOrders', workOrderId),
    ).toMatchObject({invoiceId});
    expect(await createInvoice(workOrderId)).toMatchObject({
      id: invoiceId,
      workOrderId,
    });
  });

  test('rejects a quote that is not approved', async () => {
    await expect(
      convertToWorkOrder(await createSentQuote(fixture)),
    ).rejects.toMatchObject({code: 'quote-not-approved'});
  });

  test('rejects a crew member', async () => {
    await expect(
      convertToWorkOrder({id: 'quote'}, fixture.assignee),
    ).rejects.toMatchObject({code: 'owner-only'});
  });
});

describe('createWorkOrderInvoice', () => {
  test('copies the prices of the work order’s quote', async () => {
    const {workOrderId} = await convertToWorkOrder(
      await createApprovedQuote(fixture),
    );

    expect(await createInvoice(workOrderId)).toMatchObject({
      workOrderId,
      total: 22000,
    });
  });

  test('creates a draft with one unpriced line without a quote', async () => {
    expect(await createInvoice(fixture.workOrder.id)).toMatchObject({
      status: 'draft',
      clientId: fixture.client.id,
      lineItems: [{description: 'Kitchen sink repipe', unitPrice: 0}],
    });
  });

  test('creates one invoice for concurrent calls', async () => {
    const {id} = fixture.workOrder;

    await Promise.all([createInvoice(id), createInvoice(id)]);

    expect(
      await listTestRecords(context, 'invoices', fixture.business.id),
    ).toHaveLength(1);
  });

  test('replaces a deleted draft', async () => {
    const deletedInvoice = await createInvoice(fixture.workOrder.id);
    await applySyncOpAs(context, fixture.owner, {
      table: 'invoices',
      recordId: deletedInvoice.id,
      op: 'delete',
    });

    const invoice = await createInvoice(fixture.workOrder.id);

    expect(invoice.id).not.toBe(deletedInvoice.id);
    expect((await reloadWorkOrder(fixture)).invoiceId).toBe(invoice.id);
  });

  test('rejects the assignee', async () => {
    await expect(
      createInvoice(fixture.workOrder.id, fixture.assignee),
    ).rejects.toMatchObject({code: 'owner-only'});
  });
});
