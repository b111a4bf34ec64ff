import {deliverDueMail} from '~server/mail/deliverDueMail';
import {
  createDraftInvoice,
  createInvoiceFixture,
  createSentInvoice,
  createTestLineItem,
  recordTestPayment,
  reloadInvoice,
  sendTestInvoice,
  voidTestInvoice,
} from '~support/invoices';
import {
  createTestRecord,
  getTestRecord,
  TEST_TIME,
  updateTestRecord,
} from '~support/server';

// The emulator resolves each lock conflict by a timeout of several seconds.
jest.setTimeout(180000);

let fixture;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
});

const getBusiness = () =>
  getTestRecord(fixture.context, 'businesses', fixture.business.id);
const updateBusiness = changes =>
  updateTestRecord(fixture.context, 'businesses', fixture.business.id, changes);
const updateClient = changes =>
  updateTestRecord(fixture.context, 'clients', fixture.client.id, changes);

async function deliverMail() {
  await deliverDueMail(fixture.context);
  return fixture.context.mailer.sentMessages;
}

describe('first send', () => {
  test('issues the draft with the date of the business time zone', async () => {
    const draft = await createDraftInvoice(fixture);
    fixture.context.clock.setTime('2027-03-16T04:30Z');

    const result = await sendTestInvoice(fixture, draft);

    const invoice = await reloadInvoice(fixture, draft);
    expect(invoice).toMatchObject({
      status: 'sent',
      publicToken: expect.stringMatching(/^[\w-]{22}$/),
      issueDate: '2027-03-15',
      sentAt: Date.parse('2027-03-16T04:30Z'),
      updatedAt: TEST_TIME,
      taxRatePct: 10,
      snapshot: {business: {currency: 'USD'}, client: {name: 'Maria Lopez'}},
      nextReminderAt: Date.parse('2027-03-26T14:00Z'),
    });
    expect(result).toEqual({
      number: 'INV-1001',
      publicUrl: `https://crewslip.test/i/${invoice.publicToken}`,
    });
  });

  test('advances nextNumber and locks the currency', async () => {
    await createSentInvoice(fixture);

    expect(await getBusiness()).toMatchObject({
      nextNumber: 1002,
      nextQuoteNumber: 1001,
      currencyLocked: true,
    });
  });

  test('emails the link and the balance after a deposit', async () => {
    const draft = await createDraftInvoice(fixture);
    await recordTestPayment(fixture, draft, {amount: 5000});

    const {publicUrl} = await sendTestInvoice(fixture, draft);

    const [{to, text}] = await deliverMail();
    expect(to).toBe(fixture.client.email);
    expect(text).toContain(publicUrl);
    expect(text).toContain('$150.00');
  });

  test('delivery link needs no client email', async () => {
    await updateClient({email: ''});

    expect((await createSentInvoice(fixture)).number).toBe('INV-1001');
    expect(await deliverMail()).toEqual([]);
  });

  test('marks a zero-total invoice paid', async () => {
    const lineItems = [createTestLineItem({unitPrice: 0})];

    expect(await createSentInvoice(fixture, {lineItems})).toMatchObject({
      status: 'paid',
      paidAt: TEST_TIME,
      nextReminderAt: null,
    });
  });

  test.each([
    [5000, 'partial', null],
    [20000, 'paid', Date.parse('2027-02-01T18:00Z')],
  ])('a deposit of %i gives status %s', async (amount, status, paidAt) => {
    const draft = await createDraftInvoice(fixture);
    await recordTestPayment(fixture, draft, {
      amount,
      paidAt: Date.parse('2027-02-01T18:00Z'),
    });

    await sendTestInvoice(fixture, draft);

    expect(await reloadInvoice(fixture, draft)).toMatchObject({status, paidAt});
  });
});

describe('numbers', () => {
  test('20 concurrent sends receive 20 consecutive numbers', async () => {
    const drafts = await Promise.all(
      Array.from({length: 20}, () => createDraftInvoice(fixture)),
    );

    const results = await Promise.all(
      drafts.map(draft => sendTestInvoice(fixture, draft)),
    );

    expect(results.map(result => result.number).sort()).toEqual(
      drafts.map((_, index) => `INV-${1001 + index}`),
    );
  });

  test('a repeated requestId issues one number and one email', async () => {
    const draft = await createDraftInvoice(fixture);
    const sendDraft = () => sendTestInvoice(fixture, draft, {requestId: 'r1'});

    const results = await Promise.all([sendDraft(), sendDraft()]);
    await deliverMail();
    const retryResult = await sendDraft();

    expect(results).toEqual([retryResult, retryResult]);
    expect((await getBusiness()).nextNumber).toBe(1002);
    expect(await deliverMail()).toHaveLength(1);
  });

  test('skips a number that an earlier prefix produced', async () => {
    await updateBusiness({invoicePrefix: 'A1'});
    const first = await createSentInvoice(fixture);
    await updateBusiness({invoicePrefix: 'A', nextNumber: 11001});

    const second = await createSentInvoice(fixture);

    expect([first.number, second.number]).toEqual(['A11001', 'A11002']);
  });

  test('ignores the numbers of another business', async () => {
    await createSentInvoice(await createInvoiceFixture({}, fixture.context));

    expect((await createSentInvoice(fixture)).number).toBe('INV-1001');
  });
});

describe('resend', () => {
  test('emails the current address of the client', async () => {
    const invoice = await createSentInvoice(fixture);
    await updateClient({email: 'new@example.com'});

    await sendTestInvoice(fixture, invoice);

    expect(await deliverMail()).toMatchObject([{to: 'new@example.com'}]);
  });

  test('keeps the issued fields after settings and client edits', async () => {
    const {syncedAt, ...invoice} = await createSentInvoice(fixture, {
      lineItems: [createTestLineItem({taxable: true})],
    });
    await updateBusiness({taxRatePct: 20, template: 'B', invoicePrefix: 'X'});
    await updateClient({address: '1 New Street'});
    fixture.context.clock.setTime('2027-03-27T15:00Z');

    await sendTestInvoice(fixture, invoice);

    expect(await reloadInvoice(fixture, invoice)).toMatchObject(invoice);
  });

  test('rejects a void invoice', async () => {
    const invoice = await createSentInvoice(fixture);
    await voidTestInvoice(fixture, invoice);

    await expect(sendTestInvoice(fixture, invoice)).rejects.toMatchObject({
      code: 'invoice-void',
    });
  });
});

describe('version check', () => {
  test.each([{notes: 'Gate code 4411'}, {dueDate: '2027-05-01'}])(
    'rejects after the stored edit %j',
    async changes => {
      const draft = await createDraftInvoice(fixture);
      await updateTestRecord(fixture.context, 'invoices', draft.id, changes);

      await expect(sendTestInvoice(fixture, draft)).rejects.toMatchObject({
        code: 'version-mismatch',
      });
    },
  );

  describe('after a tax rate change', () => {
    let draft;

    beforeEach(async () => {
      draft = await createDraftInvoice(fixture, {
        lineItems: [createTestLineItem({taxable: true})],
      });
      await updateBusiness({taxRatePct: 20});
    });

    test('rejects the stale totals', async () => {
      await expect(sendTestInvoice(fixture, draft)).rejects.toMatchObject({
        code: 'version-mismatch',
      });
    });

    test('stores the recalculated totals', async () => {
      await sendTestInvoice(fixture, {...draft, tax: 4000, total: 24000});

      expect(await reloadInvoice(fixture, draft)).toMatchObject({
        taxRatePct: 20,
        tax: 4000,
        total: 24000,
      });
    });
  });
});

describe('rejections', () => {
  const createLines = (count, fields) => ({
    lineItems: Array(count).fill(createTestLineItem(fields)),
  });

  test.each([
    ['Choose a client', {clientId: null}],
    ['Add at least one line', createLines(0)],
    ['Enter a quantity above 0', createLines(1, {qty: 'two'})],
    ['The total is below zero', createLines(1, {unitPrice: -1})],
    ['at most 500 lines', createLines(501)],
    ['200 KB', createLines(50, {description: 'x'.repeat(5000)})],
    ['$999,999,999.99', createLines(2, {unitPrice: 99999999999})],
  ])('reports "%s" for the stored content', async (message, changes) => {
    const draft = await createDraftInvoice(fixture);
    await updateTestRecord(fixture.context, 'invoices', draft.id, changes);

    await expect(sendTestInvoice(fixture, draft)).rejects.toMatchObject({
      code: 'invalid-input',
      details: {message: expect.stringContaining(message)},
    });
  });

  test('rejects a clientId of another business', async () => {
    const {client} = await createInvoiceFixture({}, fixture.context);

    await expect(
      createSentInvoice(fixture, {clientId: client.id}),
    ).rejects.toMatchObject({details: {field: 'clientId'}});
  });

  test.each([
    ['client-has-no-email', () => updateClient({email: ''})],
    [
      'email-limit',
      () =>
        createTestRecord(fixture.context, 'mailQuotas', {
          id: fixture.business.id,
          date: '2027-03-15',
          emailCount: 500,
        }),
    ],
  ])('%s consumes no number', async (code, setUpFailure) => {
    const draft = await createDraftInvoice(fixture);
    await setUpFailure();

    await expect(sendTestInvoice(fixture, draft)).rejects.toMatchObject({code});
    expect(await reloadInvoice(fixture, draft)).toEqual(draft);
    expect((await getBusiness()).nextNumber).toBe(1001);
  });
});
