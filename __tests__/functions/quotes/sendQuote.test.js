import {declineQuote} from '~server/quotes/declineQuote';
import {createInvoiceFixture, createTestLineItem} from '~support/invoices';
import {
  buildQuoteContent,
  createApprovedQuote,
  createDraftQuote,
  createSentQuote,
  reloadQuote,
  reviseTestQuote,
  sendTestQuote,
} from '~support/quotes';
import {
  createTestClient,
  getTestRecord,
  listTestRecords,
  TEST_TIME,
  updateTestRecord,
} from '~support/server';

let fixture;
let context;
let business;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
  ({context, business} = fixture);
});

async function createDeclinedQuote() {
  const quote = await createSentQuote(fixture);
  await declineQuote(context, {
    quoteId: quote.id,
    revision: 1,
    reason: 'Price',
  });
  return updateTestRecord(context, 'quotes', quote.id, {viewedAt: TEST_TIME});
}

describe('first send', () => {
  test('assigns a number from the quote counter, and a link', async () => {
    const draft = await createDraftQuote(fixture);

    const result = await sendTestQuote(fixture, draft);

    const quote = await reloadQuote(fixture, draft);
    expect(result).toEqual({
      number: 'Q-1001',
      publicUrl: `https://crewslip.test/q/${quote.publicToken}`,
    });
    expect(quote).toMatchObject({status: 'sent', revision: 1, taxRatePct: 10});
    expect(
      await getTestRecord(context, 'businesses', business.id),
    ).toMatchObject({nextQuoteNumber: 1002, nextNumber: 1001});
  });

  test('issues one number and one email for a repeated requestId', async () => {
    const draft = await createDraftQuote(fixture);
    await sendTestQuote(fixture, draft, {requestId: 'r1'});

    const {number} = await sendTestQuote(fixture, draft, {requestId: 'r1'});

    expect(number).toBe('Q-1001');
    expect(
      await listTestRecords(context, 'mailJobs', business.id),
    ).toMatchObject([
      {
        to: fixture.client.email,
        message: {subject: 'Quote Q-1001 from Reyes Plumbing'},
      },
    ]);
  });

  test('rejects a past validUntil without consuming a number', async () => {
    const draft = await createDraftQuote(fixture, {validUntil: '2027-03-14'});

    await expect(sendTestQuote(fixture, draft)).rejects.toMatchObject({
      code: 'quote-expired',
    });

    const quote = await createSentQuote(fixture, {validUntil: '2027-03-15'});
    expect(quote.number).toBe('Q-1001');
  });
});

describe('revision', () => {
  test('is published under the same number, link and tax rate', async () => {
    const quote = await createSentQuote(fixture);
    await updateTestRecord(context, 'businesses', business.id, {
      taxRatePct: 20,
    });
    const lineItems = [createTestLineItem({unitPrice: 15000, taxable: true})];

    await sendTestQuote(
      fixture,
      await reviseTestQuote(fixture, quote, {lineItems}),
    );

    expect(await reloadQuote(fixture, quote)).toMatchObject({
      number: 'Q-1001',
      publicToken: quote.publicToken,
      revision: 2,
      total: 16500,
      pendingRevision: null,
    });
  });

  test('clears the earlier view and reply', async () => {
    const quote = await reviseTestQuote(fixture, await createDeclinedQuote(), {
      notes: 'Revised',
    });

    await sendTestQuote(fixture, quote);

    expect(await reloadQuote(fixture, quote)).toMatchObject({
      status: 'sent',
      viewedAt: null,
      declinedAt: null,
      declineReason: '',
    });
  });

  test('extends an expired quote', async () => {
    const quote = await createSentQuote(fixture);
    context.clock.setTime(Date.parse('2027-04-01T15:00:00Z'));

    await sendTestQuote(
      fixture,
      await reviseTestQuote(fixture, quote, {validUntil: '2027-04-30'}),
    );

    expect((await reloadQuote(fixture, quote)).validUntil).toBe('2027-04-30');
  });

  test('is published once by a retried request', async () => {
    const quote = await reviseTestQuote(
      fixture,
      await createSentQuote(fixture),
      {notes: 'Revised'},
    );
    await sendTestQuote(fixture, quote, {requestId: 'r1'});

    await sendTestQuote(fixture, quote, {requestId: 'r1'});

    expect((await reloadQuote(fixture, quote)).revision).toBe(2);
  });

  test('is not published by a phone that has not seen it', async () => {
    const quote = await createSentQuote(fixture);
    await reviseTestQuote(fixture, quote, {notes: 'Revised'});

    await expect(sendTestQuote(fixture, quote)).rejects.toMatchObject({
      code: 'version-mismatch',
    });
  });

  test('is rejected if it names another client', async () => {
    const quote = await createSentQuote(fixture);
    const {id: clientId} = await createTestClient(context, business);
    const revisedQuote = await updateTestRecord(context, 'quotes', quote.id, {
      pendingRevision: buildQuoteContent(fixture, quote, {clientId}),
    });

    await expect(sendTestQuote(fixture, revisedQuote)).rejects.toMatchObject({
      details: {field: 'clientId'},
    });
  });
});

test.each([
  ['quote-approved', createApprovedQuote],
  ['quote-declined', createDeclinedQuote],
])('rejects a resend with %s', async (code, createQuote) => {
  await expect(
    sendTestQuote(fixture, await createQuote(fixture)),
  ).rejects.toMatchObject({code});
});
