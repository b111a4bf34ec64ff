import {createInvoiceFixture} from '~support/invoices';
import {extractPdfText} from '~support/pdf';
import {
  createSentQuote,
  reloadQuote,
  reviseTestQuote,
  sendTestQuote,
} from '~support/quotes';
import {
  createAuthHeaders,
  createTestMember,
  listTestRecords,
  runOperationAs,
  startHttpServer,
  TEST_TIME,
  updateTestRecord,
} from '~support/server';
import {createTestSignature} from '~support/signatures';

let fixture;
let context;
let quote;
let publicUrl;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
  ({context} = fixture);
  quote = await createSentQuote(fixture);
  publicUrl = `${await startHttpServer(context)}/q/${quote.publicToken}`;
});

/** Returns `{status}`, with the `code` and `details` of an error. */
async function postReply(action, overrides) {
  const response = await fetch(`${publicUrl}/${action}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({
      revision: 1,
      name: 'Maria Lopez',
      signature: await createTestSignature(),
      reason: 'Over budget',
      ...overrides,
    }),
  });
  return {
    status: response.status,
    ...(!response.ok && (await response.json())),
  };
}

test("a mail scanner's GET and the owner's preview leave the status sent", async () => {
  await Promise.all(
    ['', '/pdf', '/approve', '/decline'].map(path => fetch(publicUrl + path)),
  );
  await runOperationAs(context, fixture.owner, 'previewDocumentPdf', {
    kind: 'quote',
    documentId: quote.id,
  });

  expect((await reloadQuote(fixture, quote)).status).toBe('sent');
});

test('the page and the approval exclude a pendingRevision', async () => {
  await reviseTestQuote(fixture, quote, {notes: 'Unpublished'});

  const html = await (await fetch(publicUrl)).text();
  await postReply('approve');

  expect(html).not.toContain('Unpublished');
  expect(await reloadQuote(fixture, quote)).toMatchObject({
    status: 'approved',
    approvalMethod: 'link',
    approvedAt: TEST_TIME,
    notes: '',
  });
});

test('the PDF contains the name and the signature', async () => {
  await postReply('approve', {name: 'Nguyễn An'});

  const response = await fetch(`${publicUrl}/pdf`);

  const pdfBytes = Buffer.from(await response.arrayBuffer());
  expect(extractPdfText(pdfBytes)).toContain('Nguyễn An');
  expect(pdfBytes.includes('/Subtype /Image')).toBe(true);
});

test.each([
  ['owner', 200],
  ['crew', 404],
])(
  'a request for the signature by role %s returns %i',
  async (role, expectedStatus) => {
    await postReply('approve');
    const {approvalSignatureUrl} = await reloadQuote(fixture, quote);
    const member = await createTestMember(context, fixture.business, {role});

    const response = await fetch(
      context.config.serverUrl + approvalSignatureUrl,
      {headers: createAuthHeaders(context, member)},
    );

    expect(response.status).toBe(expectedStatus);
  },
);

test('two concurrent approvals store one signature', async () => {
  const results = await Promise.all([
    postReply('approve'),
    postReply('approve'),
  ]);

  expect(results).toEqual([{status: 204}, {status: 204}]);
  expect(
    await listTestRecords(context, 'files', quote.businessId),
  ).toHaveLength(1);
});

test('an approval needs no active subscription', async () => {
  await updateTestRecord(context, 'businesses', quote.businessId, {
    subscriptionActive: false,
  });

  expect(await postReply('approve')).toEqual({status: 204});
});

test.each([
  ['approve', 'approve', {}, {status: 204}],
  ['approve', 'approve', {name: 'Luis Lopez'}, {code: 'quote-approved'}],
  ['approve', 'decline', {}, {code: 'quote-approved'}],
  ['decline', 'decline', {}, {status: 204}],
  ['decline', 'approve', {}, {code: 'quote-declined'}],
])(
  'after %s, %s with %j returns %j and changes nothing',
  async (firstAction, secondAction, overrides, expectedResult) => {
    await postReply(firstAction);
    const expectedQuote = await reloadQuote(fixture, quote);

    expect(await postReply(secondAction, overrides)).toMatchObject(
      expectedResult,
    );
    expect(await reloadQuote(fixture, quote)).toEqual(expectedQuote);
  },
);

test.each(['approve', 'decline'])(
  '%s rejects an older revision',
  async action => {
    await sendTestQuote(
      fixture,
      await reviseTestQuote(fixture, quote, {notes: 'Revised'}),
    );

    expect(await postReply(action)).toMatchObject({
      status: 409,
      code: 'quote-revised',
    });
  },
);

test.each([
  ['2027-03-26T04:59:59Z', {status: 204}],
  ['2027-03-26T05:00:00Z', {code: 'quote-expired'}],
])(
  'with validUntil 2027-03-25 in Chicago, an approval at %s returns %j',
  async (time, expectedResult) => {
    context.clock.setTime(Date.parse(time));

    expect(await postReply('approve')).toMatchObject(expectedResult);
  },
);

test.each([
  ['approve', 'name', ' '],
  ['approve', 'signature', ''],
  ['decline', 'reason', ' '],
])('%s rejects an empty %s', async (action, field, value) => {
  expect(await postReply(action, {[field]: value})).toMatchObject({
    status: 400,
    details: {field},
  });
});
