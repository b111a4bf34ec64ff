import {deliverDueMail} from '~server/mail/deliverDueMail';
import {enqueueMail} from '~server/mail/enqueueMail';
import {
  createDraftInvoice,
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
  reloadInvoice,
  reverseTestPayment,
  voidTestInvoice,
} from '~support/invoices';
import {
  applySyncOpAs,
  getTestRecord,
  runOperationAs,
  TEST_TIME,
  updateTestRecord,
} from '~support/server';

let fixture;
let context;
let invoice;

beforeEach(async () => {
  fixture = await createInvoiceFixture({clientFeeEnabled: true});
  ({context} = fixture);
  invoice = await createSentInvoice(fixture);
});

describe('payment SyncOp', () => {
  test('returns the payment, without a fee, and the invoice', async () => {
    const content = {
      invoiceId: invoice.id,
      amount: 20000,
      method: 'check',
      paidAt: TEST_TIME - 1,
      note: 'No. 204',
    };
    const payload = {
      ...content,
      feeAmount: 100,
      createdAt: TEST_TIME,
      updatedAt: TEST_TIME,
    };

    const {changes} = await runOperationAs(
      context,
      fixture.owner,
      'applySyncOps',
      {
        syncOps: [
          {id: 'op1', table: 'payments', recordId: 'p1', op: 'upsert', payload},
        ],
      },
    );

    expect(changes).toMatchObject([
      {
        table: 'payments',
        record: {...content, feeAmount: 0, recordedBy: fixture.owner.id},
      },
      {
        table: 'invoices',
        record: {
          status: 'paid',
          amountPaid: 20000,
          paymentIds: ['p1'],
          paidAt: TEST_TIME - 1,
          nextReminderAt: null,
        },
      },
    ]);
  });

  test('a part payment keeps updatedAt and a reminder that is due', async () => {
    context.clock.setTime('2027-03-27T15:00Z');

    await recordTestPayment(fixture, invoice, {amount: 5000});

    expect(await reloadInvoice(fixture, invoice)).toMatchObject({
      status: 'partial',
      updatedAt: TEST_TIME,
      nextReminderAt: Date.parse('2027-03-26T14:00Z'),
    });
  });

  test('a full payment cancels an undelivered reminder', async () => {
    await context.db.runTransaction(transaction =>
      enqueueMail(context, transaction, {
        id: 'm1',
        kind: 'reminder',
        business: fixture.business,
        table: 'invoices',
        record: invoice,
        message: {to: fixture.client.email, subject: '', text: '', html: ''},
      }),
    );

    await recordTestPayment(fixture, invoice);
    await deliverDueMail(context);

    expect(context.mailer.sentMessages).toEqual([]);
  });

  test('counts each of concurrent and replayed payments once', async () => {
    await Promise.all(
      ['p1', 'p1', 'p2'].map(id =>
        recordTestPayment(fixture, invoice, {id, amount: 12500}),
      ),
    );

    expect((await reloadInvoice(fixture, invoice)).amountPaid).toBe(25000);
  });

  test('a deposit keeps status draft and locks the currency', async () => {
    const newFixture = await createInvoiceFixture({}, context);
    const draft = await createDraftInvoice(newFixture);

    await recordTestPayment(newFixture, draft);

    expect(await reloadInvoice(newFixture, draft)).toMatchObject({
      status: 'draft',
      amountPaid: 20000,
    });
    expect(
      await getTestRecord(context, 'businesses', draft.businessId),
    ).toMatchObject({currencyLocked: true});
  });

  test('records a payment for a void invoice', async () => {
    await voidTestInvoice(fixture, invoice);

    await recordTestPayment(fixture, invoice);

    expect(await reloadInvoice(fixture, invoice)).toMatchObject({
      status: 'void',
      amountPaid: 20000,
    });
  });

  test.each([
    ['amount', 0],
    ['amount', 10.5],
    ['amount', 100000000000],
    ['method', 'online'],
    ['paidAt', '2027-03-15'],
  ])('rejects %s %j', async (field, value) => {
    const {error} = await recordTestPayment(fixture, invoice, {[field]: value});

    expect(error).toMatchObject({code: 'invalid-input', details: {field}});
  });

  test.each([{op: 'delete'}, {payload: {amount: 1}}])(
    'rejects %j on a stored payment',
    async fields => {
      const {id} = await recordTestPayment(fixture, invoice);

      const {error} = await applySyncOpAs(context, fixture.owner, {
        table: 'payments',
        recordId: id,
        ...fields,
      });

      expect(error.code).toBe('read-only');
    },
  );
});

describe('reversePayment', () => {
  test('restores the balance, the status and the reminders', async () => {
    await reverseTestPayment(
      fixture,
      await recordTestPayment(fixture, invoice),
    );

    expect(await reloadInvoice(fixture, invoice)).toMatchObject({
      amountPaid: 0,
      status: 'sent',
      paidAt: null,
      nextReminderAt: Date.parse('2027-03-26T14:00Z'),
    });
  });

  test('is unaffected by a retry or by a replay of the payment', async () => {
    await recordTestPayment(fixture, invoice, {amount: 5000});
    const {id} = await recordTestPayment(fixture, invoice, {amount: 1000});
    await reverseTestPayment(fixture, {id});
    context.clock.advanceTime(1000);

    await reverseTestPayment(fixture, {id});
    await recordTestPayment(fixture, invoice, {id, amount: 1000});

    expect((await reloadInvoice(fixture, invoice)).amountPaid).toBe(5000);
    expect((await getTestRecord(context, 'payments', id)).reversedAt).toBe(
      TEST_TIME,
    );
  });

  test('rejects an online payment', async () => {
    const {id} = await recordTestPayment(fixture, invoice);
    await updateTestRecord(context, 'payments', id, {method: 'online'});

    await expect(reverseTestPayment(fixture, {id})).rejects.toMatchObject({
      code: 'online-payment',
    });
  });
});
