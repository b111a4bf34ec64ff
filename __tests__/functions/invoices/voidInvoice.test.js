import {deliverDueMail} from '~server/mail/deliverDueMail';
import {
  createDraftInvoice,
  createInvoiceFixture,
  createSentInvoice,
  createTestLineItem,
  recordTestPayment,
  reloadInvoice,
  reverseTestPayment,
  sendTestInvoice,
  voidTestInvoice,
} from '~support/invoices';
import {
  createTestRecord,
  getTestRecord,
  TEST_TIME,
  updateTestRecord,
} from '~support/server';

const DUPLICATE = {id: 'duplicate'};
const TAXABLE_LINES = [createTestLineItem({taxable: true})];

let fixture;
let context;
let invoice;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
  ({context} = fixture);
  invoice = await createSentInvoice(fixture, {lineItems: TAXABLE_LINES});
});

test('voids once and clears nextReminderAt', async () => {
  await voidTestInvoice(fixture, invoice);
  context.clock.advanceTime(1000);
  await voidTestInvoice(fixture, invoice);

  expect(await reloadInvoice(fixture, invoice)).toMatchObject({
    status: 'void',
    voidedAt: TEST_TIME,
    nextReminderAt: null,
  });
});

test('does not release the number', async () => {
  await voidTestInvoice(fixture, invoice);

  expect((await createSentInvoice(fixture)).number).toBe('INV-1002');
});

test('cancels an undelivered email', async () => {
  await sendTestInvoice(fixture, invoice);

  await voidTestInvoice(fixture, invoice);
  await deliverDueMail(context);

  expect(context.mailer.sentMessages).toEqual([]);
});

test('rejects a draft', async () => {
  const draft = await createDraftInvoice(fixture);

  await expect(voidTestInvoice(fixture, draft)).rejects.toMatchObject({
    code: 'invoice-not-sent',
  });
});

test('rejects an invoice with an online payment', async () => {
  const {id} = await recordTestPayment(fixture, invoice, {amount: 5000});
  await updateTestRecord(context, 'payments', id, {method: 'online'});

  await expect(voidTestInvoice(fixture, invoice)).rejects.toMatchObject({
    code: 'has-online-payment',
  });
});

describe('with duplicateId', () => {
  test('creates an unissued draft at the current tax rate', async () => {
    await updateTestRecord(context, 'businesses', fixture.business.id, {
      taxRatePct: 20,
    });

    await voidTestInvoice(fixture, invoice, DUPLICATE.id);

    const draft = await reloadInvoice(fixture, DUPLICATE);
    expect(draft).toMatchObject({
      status: 'draft',
      lineItems: TAXABLE_LINES,
      total: 24000,
    });
    for (const field of ['number', 'publicToken', 'snapshot', 'taxRatePct']) {
      expect(draft).not.toHaveProperty(field);
    }
  });

  test('moves the active payments to the draft', async () => {
    const reversed = await recordTestPayment(fixture, invoice, {amount: 100});
    await reverseTestPayment(fixture, reversed);
    const {id} = await recordTestPayment(fixture, invoice);

    await voidTestInvoice(fixture, invoice, DUPLICATE.id);

    expect((await reloadInvoice(fixture, invoice)).amountPaid).toBe(0);
    expect(await reloadInvoice(fixture, DUPLICATE)).toMatchObject({
      status: 'draft',
      amountPaid: 22000,
      paymentIds: [id],
    });
    expect((await getTestRecord(context, 'payments', id)).invoiceId).toBe(
      DUPLICATE.id,
    );
  });

  test('excludes a moved payment from later totals of the void invoice', async () => {
    const {id} = await recordTestPayment(fixture, invoice);
    await voidTestInvoice(fixture, invoice, DUPLICATE.id);

    await recordTestPayment(fixture, invoice, {id});
    await recordTestPayment(fixture, invoice, {amount: 700});

    expect((await reloadInvoice(fixture, invoice)).amountPaid).toBe(700);
  });

  test('returns the first duplicate to a second request', async () => {
    await voidTestInvoice(fixture, invoice, DUPLICATE.id);

    expect(await voidTestInvoice(fixture, invoice, 'second')).toEqual({
      duplicateId: DUPLICATE.id,
    });
    expect(await reloadInvoice(fixture, {id: 'second'})).toBeNull();
  });

  test('rejects an invoice that was voided without a duplicate', async () => {
    await voidTestInvoice(fixture, invoice);

    await expect(
      voidTestInvoice(fixture, invoice, DUPLICATE.id),
    ).rejects.toMatchObject({code: 'invoice-void'});
  });

  test('changes nothing if duplicateId exists', async () => {
    const draft = await createDraftInvoice(fixture);

    await expect(voidTestInvoice(fixture, invoice, draft.id)).rejects.toThrow(
      'ALREADY_EXISTS',
    );
    expect(await reloadInvoice(fixture, invoice)).toEqual(invoice);
  });
});

describe('invoice made from a quote and a work order', () => {
  const ORIGIN = {quoteId: 'q1', workOrderId: 'w1', taxRatePct: 5};

  beforeEach(async () => {
    invoice = await createSentInvoice(fixture, {
      taxRatePct: ORIGIN.taxRatePct,
      lineItems: TAXABLE_LINES,
    });
    await updateTestRecord(context, 'invoices', invoice.id, ORIGIN);
    await createTestRecord(context, 'quotes', {
      id: 'q1',
      invoiceId: invoice.id,
    });
    await createTestRecord(context, 'workOrders', {
      id: 'w1',
      invoiceId: invoice.id,
    });
  });

  test('the duplicate keeps the origin and its tax rate', async () => {
    await voidTestInvoice(fixture, invoice, DUPLICATE.id);

    expect(await reloadInvoice(fixture, DUPLICATE)).toMatchObject({
      ...ORIGIN,
      total: 21000,
    });
  });

  test.each([null, DUPLICATE.id])(
    'sets their invoiceId to duplicateId %s',
    async invoiceId => {
      await voidTestInvoice(fixture, invoice, invoiceId);

      expect(await getTestRecord(context, 'quotes', 'q1')).toMatchObject({
        invoiceId,
      });
      expect(await getTestRecord(context, 'workOrders', 'w1')).toMatchObject({
        invoiceId,
      });
    },
  );
});
