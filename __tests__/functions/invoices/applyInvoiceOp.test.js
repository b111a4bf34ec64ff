import {
  createDraftInvoice,
  createInvoiceFixture,
  createSentInvoice,
  createTestLineItem,
  recordTestPayment,
  reloadInvoice,
  reverseTestPayment,
  voidTestInvoice,
} from '~support/invoices';
import {applySyncOpAs, createTestMember, TEST_TIME} from '~support/server';

let fixture;
let secondOwner;

beforeAll(async () => {
  fixture = await createInvoiceFixture();
  secondOwner = await createTestMember(fixture.context, fixture.business, {
    role: 'owner',
  });
});

function applyOp(invoice, fields) {
  return applySyncOpAs(fixture.context, secondOwner, {
    table: 'invoices',
    recordId: invoice.id,
    ...fields,
  });
}

describe('draft', () => {
  test('creates an empty draft and ignores server fields', async () => {
    const payload = {
      clientId: null,
      lineItems: [],
      notes: '',
      subtotal: 0,
      tax: 0,
      total: 0,
      dueDate: '2027-03-29',
      reminderDays: [],
      createdAt: TEST_TIME,
      status: 'paid',
      amountPaid: 100,
    };

    await applyOp({id: 'empty'}, {payload});

    expect(await reloadInvoice(fixture, {id: 'empty'})).toMatchObject({
      status: 'draft',
      amountPaid: 0,
    });
  });

  test('applies the edit of a second owner', async () => {
    const draft = await createDraftInvoice(fixture);

    await applyOp(draft, {payload: {notes: 'Side gate'}});

    expect(await reloadInvoice(fixture, draft)).toMatchObject({
      notes: 'Side gate',
      ownerId: fixture.owner.id,
    });
  });

  test('rejects content above MAX_DOCUMENT_BYTES', async () => {
    const lineItems = Array(300).fill(
      createTestLineItem({description: 'x'.repeat(5000)}),
    );

    const {error} = await applyOp(await createDraftInvoice(fixture), {
      payload: {lineItems},
    });

    expect(error.details.message).toContain('200 KB');
  });

  test('rejects deletion until the deposit is reversed', async () => {
    const draft = await createDraftInvoice(fixture);
    const deposit = await recordTestPayment(fixture, draft, {amount: 5000});

    const {error} = await applyOp(draft, {op: 'delete'});
    await reverseTestPayment(fixture, deposit);

    expect(error.code).toBe('draft-has-payments');
    expect(await applyOp(draft, {op: 'delete'})).toEqual({status: 'applied'});
  });
});

describe('sent invoice', () => {
  test.each([
    [{dueDate: '2027-04-10'}, Date.parse('2027-04-07T14:00Z')],
    [{reminderDays: [7]}, Date.parse('2027-04-05T14:00Z')],
    [{reminderDays: []}, null],
  ])(
    'recalculates nextReminderAt after %j',
    async (changes, nextReminderAt) => {
      const invoice = await createSentInvoice(fixture);

      await applyOp(invoice, {
        payload: {lineItems: invoice.lineItems, ...changes},
      });

      expect(await reloadInvoice(fixture, invoice)).toMatchObject({
        ...changes,
        nextReminderAt,
      });
    },
  );

  test.each([
    {payload: {total: 1}},
    {payload: {lineItems: []}},
    {op: 'delete'},
  ])('rejects %j', async fields => {
    const {error} = await applyOp(await createSentInvoice(fixture), fields);

    expect(error.code).toBe('invoice-sent');
  });

  test.each([
    ['invoice-paid', recordTestPayment],
    ['invoice-void', voidTestInvoice],
  ])('rejects a later edit with %s', async (expectedCode, changeStatus) => {
    const invoice = await createSentInvoice(fixture);
    await changeStatus(fixture, invoice);

    const {error} = await applyOp(invoice, {
      payload: {dueDate: '2027-04-10', updatedAt: TEST_TIME + 1},
    });

    expect(error.code).toBe(expectedCode);
  });

  test('applies an edit that precedes a part payment', async () => {
    const invoice = await createSentInvoice(fixture, {
      createdAt: TEST_TIME - 2,
    });
    await recordTestPayment(fixture, invoice, {amount: 5000});

    await applyOp(invoice, {
      payload: {dueDate: '2027-04-10', updatedAt: TEST_TIME - 1},
    });

    expect(await reloadInvoice(fixture, invoice)).toMatchObject({
      dueDate: '2027-04-10',
      amountPaid: 5000,
    });
  });
});
