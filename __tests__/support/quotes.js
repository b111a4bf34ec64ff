// `fixture` is the result of `createInvoiceFixture`.
import {randomUUID} from 'node:crypto';
import {addDaysToDate, getLocalDate} from '~domain/dates/calendar';
import {calculateDocumentTotals} from '~domain/documents/pricing';
import {quoteSchema} from '~domain/schemas/document';
import {createTestLineItem} from './invoices';
import {
  applySyncOpAs,
  createTestRecord,
  getTestRecord,
  runOperationAs,
} from './server';
import {createTestSignature} from './signatures';

/** Returns the content fields of `quote` with `changes` and recalculated totals. */
export function buildQuoteContent({business}, quote, changes) {
  const document = {...quote, ...changes};
  return quoteSchema.parse({
    ...document,
    ...calculateDocumentTotals(document, business),
  });
}

/** By default it has one taxable line of 20000, and is valid for 10 more days. */
export function createDraftQuote(fixture, contentOverrides) {
  const {context, business, owner, client} = fixture;
  const today = getLocalDate(context.clock.now(), business.timeZone);
  const defaultContent = {
    clientId: client.id,
    lineItems: [createTestLineItem({taxable: true})],
    notes: '',
    validUntil: addDaysToDate(today, 10),
  };
  return createTestRecord(context, 'quotes', {
    ...buildQuoteContent(fixture, defaultContent, contentOverrides),
    businessId: business.id,
    ownerId: owner.id,
    status: 'draft',
  });
}

export function reloadQuote({context}, {id}) {
  return getTestRecord(context, 'quotes', id);
}

/** Returns the result of the `sendQuote` operation. */
export function sendTestQuote({context, owner}, quote, overrides) {
  return runOperationAs(context, owner, 'sendQuote', {
    quoteId: quote.id,
    requestId: randomUUID(),
    delivery: 'email',
    expectedContent: quote.pendingRevision ?? quote,
    ...overrides,
  });
}

/** Issues the quote without an email. */
export async function createSentQuote(fixture, contentOverrides) {
  const draft = await createDraftQuote(fixture, contentOverrides);
  await sendTestQuote(fixture, draft, {delivery: 'link'});
  return reloadQuote(fixture, draft);
}

/** Returns the op's `{status, error}`. */
export function applyTestQuoteOp(
  {context, owner},
  {id},
  payload,
  op = 'upsert',
) {
  return applySyncOpAs(context, owner, {
    table: 'quotes',
    recordId: id,
    op,
    payload,
  });
}

/** Stores `changes` as the `pendingRevision`, and returns the quote. */
export async function reviseTestQuote(fixture, quote, changes) {
  const pendingRevision = buildQuoteContent(fixture, quote, changes);
  await applyTestQuoteOp(fixture, quote, {pendingRevision});
  return reloadQuote(fixture, quote);
}

/** Approves the content of `quote` manually. Returns the op's result. */
export function markTestQuoteApproved(fixture, quote, overrides) {
  return applyTestQuoteOp(fixture, quote, {
    ...quoteSchema.parse(quote),
    status: 'approved',
    approvalMethod: 'manual',
    approvedAt: fixture.context.clock.now(),
    ...overrides,
  });
}

/** Signs the content of `quote` in person. Returns the op's result. */
export async function signTestQuote(fixture, quote, overrides) {
  return markTestQuoteApproved(fixture, quote, {
    approvalMethod: 'in_person',
    approvedName: 'Maria Lopez',
    signature: await createTestSignature(),
    taxRatePct: 10,
    termsText: '',
    ...overrides,
  });
}

export async function createApprovedQuote(fixture, contentOverrides) {
  const draft = await createDraftQuote(fixture, contentOverrides);
  await markTestQuoteApproved(fixture, draft);
  return reloadQuote(fixture, draft);
}

export function convertTestQuote({context, owner}, {id}) {
  return runOperationAs(context, owner, 'convertQuoteToInvoice', {quoteId: id});
}

/** Returns the draft, which by default is for 25% of `quote`. */
export async function createTestProgressInvoice(
  {context, owner},
  quote,
  overrides,
) {
  const {invoiceId} = await runOperationAs(
    context,
    owner,
    'createProgressInvoice',
    {
      quoteId: quote.id,
      invoiceId: randomUUID(),
      portion: {unit: 'percent', value: 25},
      ...overrides,
    },
  );
  return getTestRecord(context, 'invoices', invoiceId);
}
