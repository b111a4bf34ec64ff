import {DAY_MS, HOUR_MS} from '~domain/dates/durations';
import {approveQuote} from '~server/quotes/approveQuote';
import {createInvoiceFixture, createTestLineItem} from '~support/invoices';
import {
  applyTestQuoteOp,
  buildQuoteContent,
  createApprovedQuote,
  createDraftQuote,
  createSentQuote,
  markTestQuoteApproved,
  reloadQuote,
  reviseTestQuote,
  sendTestQuote,
} from '~support/quotes';
import {
  createTestMember,
  listTestRecords,
  TEST_TIME,
  updateTestRecord,
} from '~support/server';
import {createTestSignature} from '~support/signatures';

const QUEUED_AT_TEST_TIME = {approvedAt: TEST_TIME, updatedAt: TEST_TIME};

let fixture;
let context;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
  ({context} = fixture);
});

describe('edit', () => {
  test('creates a draft without the server fields in the payload', async () => {
    const content = buildQuoteContent(fixture, await createDraftQuote(fixture));

    await applyTestQuoteOp(
      fixture,
      {id: 'q1'},
      {...content, createdAt: TEST_TIME, status: 'converted', number: 'Q-7'},
    );

    const {status, number} = await reloadQuote(fixture, {id: 'q1'});
    expect({status, number}).toEqual({status: 'draft', number: undefined});
  });

  test.each([
    ['upsert', {notes: 'Edited'}, {notes: 'Edited'}],
    ['delete', {}, {deletedAt: TEST_TIME}],
  ])(
    "applies a second owner's %s to a draft",
    async (op, payload, expectedFields) => {
      const draft = await createDraftQuote(fixture);
      const owner = await createTestMember(context, fixture.business, {
        role: 'owner',
      });

      await applyTestQuoteOp({context, owner}, draft, payload, op);

      expect(await reloadQuote(fixture, draft)).toMatchObject(expectedFields);
    },
  );

  test.each([
    ['upsert', 'quote-sent', createSentQuote, {notes: 'Edited'}],
    ['delete', 'quote-sent', createSentQuote, {}],
    ['upsert', 'quote-approved', createApprovedQuote, {notes: 'Edited'}],
    ['delete', 'quote-approved', createApprovedQuote, {}],
  ])(
    'rejects op %s with %s',
    async (op, expectedCode, createQuote, payload) => {
      const {error} = await applyTestQuoteOp(
        fixture,
        await createQuote(fixture),
        payload,
        op,
      );

      expect(error.code).toBe(expectedCode);
    },
  );

  test('stores pendingRevision without changing the published content', async () => {
    const quote = await reviseTestQuote(
      fixture,
      await createSentQuote(fixture),
      {notes: 'Revised'},
    );

    expect(quote).toMatchObject({
      notes: '',
      revision: 1,
      pendingRevision: {notes: 'Revised'},
    });
  });

  test.each([
    ['of an approved quote', 'quote-approved', createApprovedQuote, {}],
    ['of a draft', 'invalid-input', createDraftQuote, {}],
    [
      'with another clientId',
      'invalid-input',
      createSentQuote,
      {clientId: 'c2'},
    ],
    [
      'above MAX_DOCUMENT_BYTES',
      'invalid-input',
      createSentQuote,
      {
        lineItems: Array(50).fill(
          createTestLineItem({description: 'x'.repeat(5000)}),
        ),
      },
    ],
  ])(
    'rejects a pendingRevision %s',
    async (_, expectedCode, createQuote, changes) => {
      const quote = await createQuote(fixture);

      const {error} = await applyTestQuoteOp(fixture, quote, {
        pendingRevision: buildQuoteContent(fixture, quote, changes),
      });

      expect(error.code).toBe(expectedCode);
    },
  );

  test('discards the superseded pendingRevision of an approved quote', async () => {
    const quote = await createSentQuote(fixture);
    await reviseTestQuote(fixture, quote, {notes: 'Revised'});
    await markTestQuoteApproved(fixture, quote);

    await applyTestQuoteOp(fixture, quote, {pendingRevision: null});

    expect((await reloadQuote(fixture, quote)).pendingRevision).toBeNull();
  });
});

describe('manual approval', () => {
  test('numbers a draft', async () => {
    expect(await createApprovedQuote(fixture)).toMatchObject({
      status: 'approved',
      number: 'Q-1001',
      approvalMethod: 'manual',
      approvedAt: TEST_TIME,
      snapshot: {client: {name: 'Maria Lopez'}},
      pendingRevision: null,
    });
  });

  test('is idempotent', async () => {
    const quote = await createApprovedQuote(fixture);
    context.clock.advanceTime(HOUR_MS);

    expect(await markTestQuoteApproved(fixture, quote)).toEqual({
      status: 'applied',
    });
    expect(await reloadQuote(fixture, quote)).toEqual(quote);
  });

  test('wins over a later draft edit, which moves to pendingRevision', async () => {
    const draft = await createDraftQuote(fixture, {notes: 'Approved'});
    context.clock.advanceTime(HOUR_MS);
    await applyTestQuoteOp(fixture, draft, {notes: 'Edited'});

    await markTestQuoteApproved(fixture, draft, QUEUED_AT_TEST_TIME);

    expect(await reloadQuote(fixture, draft)).toMatchObject({
      status: 'approved',
      notes: 'Approved',
      pendingRevision: {notes: 'Edited'},
      updatedAt: TEST_TIME + HOUR_MS,
    });
  });

  test('wins over a published revision, which moves to pendingRevision', async () => {
    const quote = await createSentQuote(fixture, {notes: 'Approved'});
    await sendTestQuote(
      fixture,
      await reviseTestQuote(fixture, quote, {notes: 'Revised'}),
    );

    await markTestQuoteApproved(fixture, quote);

    expect(await reloadQuote(fixture, quote)).toMatchObject({
      status: 'approved',
      notes: 'Approved',
      pendingRevision: {notes: 'Revised'},
    });
  });

  test('keeps the approved tax rate after the business rate changes', async () => {
    const draft = await createDraftQuote(fixture);
    await updateTestRecord(context, 'businesses', draft.businessId, {
      taxRatePct: 20,
    });

    await markTestQuoteApproved(fixture, draft, {taxRatePct: 10});

    expect(await reloadQuote(fixture, draft)).toMatchObject({
      taxRatePct: 10,
      total: 22000,
    });
  });

  test.each([
    ['before', QUEUED_AT_TEST_TIME, {status: 'applied'}],
    ['after', {}, {error: {code: 'quote-expired'}}],
  ])(
    'of an expired quote depends on approvedAt %s the expiry',
    async (_, times, expectedResult) => {
      const quote = await createSentQuote(fixture);
      context.clock.advanceTime(11 * DAY_MS);

      expect(await markTestQuoteApproved(fixture, quote, times)).toMatchObject(
        expectedResult,
      );
    },
  );

  test("caps approvedAt at the server's time", async () => {
    const quote = await createSentQuote(fixture);

    await markTestQuoteApproved(fixture, quote, {
      approvedAt: TEST_TIME + DAY_MS,
    });

    expect((await reloadQuote(fixture, quote)).approvedAt).toBe(TEST_TIME);
  });

  test.each([
    ['equal', {}, {status: 'applied'}],
    ['different', {notes: 'Edited'}, {error: {code: 'quote-approved'}}],
  ])(
    "of %s content leaves the client's signed approval unchanged",
    async (_, changes, expectedResult) => {
      const {id} = await createSentQuote(fixture);
      await approveQuote(context, {
        quoteId: id,
        revision: 1,
        name: 'Maria Lopez',
        signature: await createTestSignature(),
      });
      const quote = await reloadQuote(fixture, {id});

      expect(
        await markTestQuoteApproved(fixture, quote, changes),
      ).toMatchObject(expectedResult);
      expect(await reloadQuote(fixture, quote)).toEqual(quote);
    },
  );

  test('cancels an undelivered quote email', async () => {
    const draft = await createDraftQuote(fixture);
    await sendTestQuote(fixture, draft);

    await markTestQuoteApproved(fixture, draft);

    expect(
      await listTestRecords(context, 'mailJobs', draft.businessId),
    ).toMatchObject([{status: 'cancelled'}]);
  });

  test.each([
    ['clientId', null],
    ['lineItems', []],
    ['approvalMethod', 'link'],
  ])('rejects %s %j', async (field, value) => {
    const {error} = await markTestQuoteApproved(
      fixture,
      await createDraftQuote(fixture),
      {[field]: value},
    );

    expect(error).toMatchObject({code: 'invalid-input', details: {field}});
  });
});
