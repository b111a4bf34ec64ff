import {randomUUID} from 'node:crypto';
import {addDaysToDate, getLocalDate} from '~domain/dates/calendar';
import {calculateDocumentTotals} from '~domain/documents/pricing';
import {
  applySyncOpAs,
  createTestBusiness,
  createTestClient,
  createTestContext,
  createTestRecord,
  getTestRecord,
  runOperationAs,
} from './server';

/** Returns `{context, business, owner, client}`, which the functions below take. */
export async function createInvoiceFixture(
  businessOverrides = {},
  context = createTestContext(),
) {
  const {business, owner} = await createTestBusiness(
    context,
    businessOverrides,
  );
  const client = await createTestClient(context, business);
  return {context, business, owner, client};
}

export function createTestLineItem(overrides = {}) {
  return {
    id: randomUUID(),
    description: 'Replace water heater',
    qty: 1,
    unitPrice: 20000,
    taxable: false,
    sort: 0,
    ...overrides,
  };
}

/** By default the total is 20000, and the due date follows `termsDays`. */
export function createDraftInvoice(
  {context, business, owner, client},
  overrides = {},
) {
  const today = getLocalDate(context.clock.now(), business.timeZone);
  const draft = {
    businessId: business.id,
    ownerId: owner.id,
    status: 'draft',
    amountPaid: 0,
    clientId: client.id,
    lineItems: [createTestLineItem()],
    notes: '',
    dueDate: addDaysToDate(today, business.termsDays),
    reminderDays: business.reminderDays,
    ...overrides,
  };
  return createTestRecord(context, 'invoices', {
    ...calculateDocumentTotals(draft, business),
    ...draft,
  });
}

export function reloadInvoice({context}, {id}) {
  return getTestRecord(context, 'invoices', id);
}

/** Returns the result of the `sendInvoice` operation. */
export function sendTestInvoice({context, owner}, invoice, overrides = {}) {
  return runOperationAs(context, owner, 'sendInvoice', {
    invoiceId: invoice.id,
    requestId: randomUUID(),
    delivery: 'email',
    expectedContent: invoice,
    ...overrides,
  });
}

/** Issues the invoice without an email. */
export async function createSentInvoice(fixture, overrides) {
  const draft = await createDraftInvoice(fixture, overrides);
  await sendTestInvoice(fixture, draft, {delivery: 'link'});
  return reloadInvoice(fixture, draft);
}

/** Pays the total by default. Returns the payment's `id` and the op's result. */
export async function recordTestPayment(
  {context, owner},
  invoice,
  {id = randomUUID(), ...overrides} = {},
) {
  const now = context.clock.now();
  const result = await applySyncOpAs(context, owner, {
    table: 'payments',
    recordId: id,
    payload: {
      invoiceId: invoice.id,
      amount: invoice.total,
      method: 'cash',
      paidAt: now,
      note: '',
      createdAt: now,
      ...overrides,
    },
  });
  return {id, ...result};
}

export function reverseTestPayment({context, owner}, {id}) {
  return runOperationAs(context, owner, 'reversePayment', {paymentId: id});
}

export function voidTestInvoice({context, owner}, {id}, duplicateId) {
  return runOperationAs(context, owner, 'voidInvoice', {
    invoiceId: id,
    duplicateId,
  });
}
