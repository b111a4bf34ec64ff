import {randomUUID} from 'node:crypto';
import {calculateTotals} from '~domain/money/totals';
import {listRevenueEntries, sumRevenue} from '~domain/reports/revenue';
import {
  createInvoiceFixture,
  createTestLineItem,
  recordTestPayment,
  reloadInvoice,
  sendTestInvoice,
  voidTestInvoice,
} from '~support/invoices';
import {
  convertTestQuote,
  createApprovedQuote,
  createSentQuote,
  createTestProgressInvoice,
} from '~support/quotes';
import {
  applySyncOpAs,
  listTestRecords,
  runOperationAs,
  updateTestRecord,
} from '~support/server';
import {createTestWorkOrder} from '~support/workOrders';

let fixture;
let quote;

// The quote's subtotal is 30000, and its total 32000.
beforeEach(async () => {
  fixture = await createInvoiceFixture();
  quote = await createApprovedQuote(fixture, {
    lineItems: [
      createTestLineItem({unitPrice: 20000, taxable: true}),
      createTestLineItem({unitPrice: 10000, sort: 1}),
    ],
  });
});

function createProgressDraft(percentage) {
  return createTestProgressInvoice(fixture, quote, {
    portion: {unit: 'percent', value: percentage},
  });
}

async function createFinalDraft() {
  const {invoiceId} = await convertTestQuote(fixture, quote);
  return reloadInvoice(fixture, {id: invoiceId});
}

async function sendDraft(draft) {
  await sendTestInvoice(fixture, draft, {delivery: 'link'});
  return reloadInvoice(fixture, draft);
}

async function sendDeposit(percentage = 25) {
  return sendDraft(await createProgressDraft(percentage));
}

function applyDraftOp({id}, fields) {
  const {context, owner} = fixture;
  return applySyncOpAs(context, owner, {
    table: 'invoices',
    recordId: id,
    ...fields,
  });
}

async function replaceLines(draft, lineItems) {
  const totals = calculateTotals({...draft, lineItems});
  await applyDraftOp(draft, {payload: {lineItems, ...totals}});
  return reloadInvoice(fixture, draft);
}

async function voidAndDuplicate(invoice) {
  const {duplicateId} = await voidTestInvoice(fixture, invoice, randomUUID());
  return reloadInvoice(fixture, {id: duplicateId});
}

async function listOutcomes(promises) {
  const results = await Promise.allSettled(promises);
  return results.map(({status, reason}) => reason?.code ?? status).sort();
}

describe('createProgressInvoice', () => {
  test('creates a draft at the quote’s tax rate', async () => {
    await updateTestRecord(fixture.context, 'businesses', fixture.business.id, {
      taxRatePct: 20,
    });

    expect(await createProgressDraft(25)).toMatchObject({
      status: 'draft',
      quoteId: quote.id,
      subtotal: 7500,
      tax: 500,
      total: 8000,
    });
  });

  test('creates one draft for a repeated invoiceId', async () => {
    const input = {
      invoiceId: randomUUID(),
      portion: {unit: 'percent', value: 100},
    };
    const draft = await createTestProgressInvoice(fixture, quote, input);

    expect(await createTestProgressInvoice(fixture, quote, input)).toEqual(
      draft,
    );
  });

  test('accepts one of two concurrent requests for 60%', async () => {
    expect(await listOutcomes([60, 60].map(createProgressDraft))).toEqual([
      'fulfilled',
      'invalid-input',
    ]);
  });

  test('rejects a quote that is not approved', async () => {
    await expect(
      createTestProgressInvoice(fixture, await createSentQuote(fixture)),
    ).rejects.toMatchObject({code: 'quote-not-approved'});
  });

  test('rejects a quote with a final draft', async () => {
    await createFinalDraft();

    await expect(createProgressDraft(10)).rejects.toMatchObject({
      code: 'final-draft-exists',
    });
  });

  test('releases the amount of a deleted draft', async () => {
    await applyDraftOp(await createProgressDraft(60), {op: 'delete'});

    expect((await createProgressDraft(100)).total).toBe(32000);
  });

  test('releases the amount of a deposit voided after the final invoice', async () => {
    const deposit = await sendDeposit();
    await sendDraft(await createFinalDraft());
    await voidTestInvoice(fixture, deposit);

    expect(await sendDeposit()).toMatchObject({status: 'sent', total: 8000});
  });
});

describe('the final invoice', () => {
  test('deducts each share of an earlier invoice', async () => {
    await sendDeposit();

    expect(await sendDraft(await createFinalDraft())).toMatchObject({
      lineItems: [
        {unitPrice: 20000},
        {unitPrice: 10000},
        {description: 'Less invoice INV-1001 (taxable)', unitPrice: -5000},
        {
          description: 'Less invoice INV-1001 (non-taxable)',
          unitPrice: -2500,
        },
      ],
      tax: 1500,
      total: 24000,
    });
  });

  test('deducts an earlier invoice when created from the work order', async () => {
    const {context, business, owner} = fixture;
    await sendDeposit();
    const workOrder = await createTestWorkOrder(context, business, {
      quoteId: quote.id,
    });

    const {invoiceId} = await runOperationAs(
      context,
      owner,
      'createWorkOrderInvoice',
      {workOrderId: workOrder.id},
    );

    expect((await reloadInvoice(fixture, {id: invoiceId})).total).toBe(24000);
  });

  test('does not deduct a void invoice', async () => {
    await voidTestInvoice(fixture, await sendDeposit());

    expect((await createFinalDraft()).total).toBe(32000);
  });

  test('is not created while a progress invoice is a draft', async () => {
    await createProgressDraft(25);

    await expect(createFinalDraft()).rejects.toMatchObject({
      code: 'progress-draft-unsent',
    });
  });

  test('completes the quote’s revenue after a paid deposit was voided and duplicated', async () => {
    const deposit = await sendDeposit();
    await recordTestPayment(fixture, deposit);
    await sendDraft(await voidAndDuplicate(deposit));
    await recordTestPayment(fixture, await sendDraft(await createFinalDraft()));

    const payments = await listTestRecords(
      fixture.context,
      'payments',
      fixture.business.id,
    );

    expect(sumRevenue(listRevenueEntries(payments))).toBe(32000);
  });
});

describe('sendInvoice', () => {
  test.each([
    ['quote-exceeded', {unitPrice: 30001}],
    ['taxable-share-exceeded', {unitPrice: 20001, taxable: true}],
  ])('rejects an edited progress draft with %s', async (code, line) => {
    const draft = await replaceLines(await createProgressDraft(25), [
      createTestLineItem(line),
    ]);

    await expect(sendDraft(draft)).rejects.toMatchObject({
      code,
      details: {excessText: '$0.01'},
    });
  });

  test('accepts one of two concurrent drafts that together exceed the quote', async () => {
    const firstDraft = await createProgressDraft(50);
    const secondDraft = await replaceLines(await createProgressDraft(50), [
      createTestLineItem({unitPrice: 20000}),
    ]);

    expect(
      await listOutcomes([firstDraft, secondDraft].map(sendDraft)),
    ).toEqual(['fulfilled', 'quote-exceeded']);
  });

  test('accepts extra work on a quote’s only invoice', async () => {
    const draft = await replaceLines(await createFinalDraft(), [
      ...quote.lineItems,
      createTestLineItem(),
    ]);

    expect(await sendDraft(draft)).toMatchObject({
      status: 'sent',
      total: 52000,
    });
  });

  describe('for a final draft after a deposit', () => {
    let deposit;
    let draft;

    beforeEach(async () => {
      deposit = await sendDeposit();
      draft = await createFinalDraft();
    });

    test.each([
      [
        'an added line',
        'quote-exceeded',
        () => replaceLines(draft, [...draft.lineItems, createTestLineItem()]),
      ],
      [
        'removed deductions',
        'deductions-outdated',
        () => replaceLines(draft, quote.lineItems),
      ],
      [
        'a void deposit',
        'deductions-outdated',
        () => voidTestInvoice(fixture, deposit),
      ],
      [
        'an unsent duplicate of the deposit',
        'progress-draft-unsent',
        () => voidAndDuplicate(deposit),
      ],
    ])('rejects %s with %s', async (title, code, applyChange) => {
      await applyChange();

      await expect(
        sendDraft(await reloadInvoice(fixture, draft)),
      ).rejects.toMatchObject({code});
    });

    test('accepts the duplicate of the void final invoice', async () => {
      const duplicate = await voidAndDuplicate(await sendDraft(draft));

      expect(await sendDraft(duplicate)).toMatchObject({
        status: 'sent',
        total: 24000,
      });
    });
  });
});
