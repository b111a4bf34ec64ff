import {MAX_DAILY_EMAIL_COUNT} from '~domain/limits';
import {createInvoiceFixture} from '~support/invoices';
import {
  applyTestQuoteOp,
  buildQuoteContent,
  convertTestQuote,
  createDraftQuote,
  markTestQuoteApproved,
  reloadQuote,
  sendTestQuote,
  signTestQuote,
} from '~support/quotes';
import {
  createTestClient,
  listTestRecords,
  updateTestRecord,
} from '~support/server';
import {createTestSignature} from '~support/signatures';

const SIGNED_FIELDS = {
  status: 'approved',
  approvalMethod: 'in_person',
  approvedName: 'Maria Lopez',
  approvalSignatureUrl: expect.stringMatching(/^\/media\//),
  notes: '',
  taxRatePct: 10,
  total: 22000,
};

let fixture;
let context;
let draft;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
  ({context} = fixture);
  draft = await createDraftQuote(fixture);
});

const listRecords = table =>
  listTestRecords(context, table, fixture.business.id);

async function signDraft(overrides) {
  expect(await signTestQuote(fixture, draft, overrides)).toEqual({
    status: 'applied',
  });
  return reloadQuote(fixture, draft);
}

test('numbers the draft and queues the signed copy', async () => {
  const quote = await signDraft();

  expect(quote).toMatchObject({...SIGNED_FIELDS, number: 'Q-1001'});
  expect(await listRecords('mailJobs')).toMatchObject([
    {
      kind: 'signed_copy',
      to: fixture.client.email,
      message: {
        subject: 'Your signed quote Q-1001 from Reyes Plumbing',
        text: expect.stringContaining(`/q/${quote.publicToken}`),
      },
    },
  ]);
});

test('changes nothing when the op is replayed', async () => {
  const quote = await signDraft();

  expect(await signDraft()).toEqual(quote);
});

test('skips the email for a client without an address', async () => {
  await updateTestRecord(context, 'clients', fixture.client.id, {email: ''});

  expect(await signDraft()).toMatchObject(SIGNED_FIELDS);
  expect(await listRecords('mailJobs')).toEqual([]);
});

test('skips the email at MAX_DAILY_EMAIL_COUNT', async () => {
  await context.db
    .doc(`mailQuotas/${fixture.business.id}`)
    .set({date: '2027-03-15', emailCount: MAX_DAILY_EMAIL_COUNT});

  expect(await signDraft()).toMatchObject(SIGNED_FIELDS);
  expect(await listRecords('mailJobs')).toEqual([]);
});

test('restores the signed content, rate and terms of a draft that was sent since', async () => {
  const business = await updateTestRecord(
    context,
    'businesses',
    fixture.business.id,
    {taxRatePct: 20, termsText: 'No warranty'},
  );
  const edit = buildQuoteContent({business}, draft, {notes: 'Parts extra'});
  await applyTestQuoteOp(fixture, draft, edit);
  await sendTestQuote(fixture, {...draft, ...edit});

  expect(await signDraft({termsText: 'One-year warranty'})).toMatchObject({
    ...SIGNED_FIELDS,
    number: 'Q-1001',
    snapshot: {business: {termsText: 'One-year warranty'}},
    pendingRevision: {notes: 'Parts extra'},
    emails: [{kind: 'signed_copy'}],
  });
});

test('restores a deleted draft', async () => {
  await applyTestQuoteOp(fixture, draft, {}, 'delete');

  expect(await signDraft()).toMatchObject({...SIGNED_FIELDS, deletedAt: null});
});

test('creates one separate quote if the draft was sent to another client', async () => {
  const {id: clientId} = await createTestClient(context, fixture.business);
  await applyTestQuoteOp(fixture, draft, {clientId});
  await sendTestQuote(fixture, {...draft, clientId});

  await signDraft();

  expect(await signDraft()).toMatchObject({status: 'sent', clientId});
  expect(
    (await listRecords('quotes')).filter(({id}) => id !== draft.id),
  ).toMatchObject([
    {...SIGNED_FIELDS, number: 'Q-1002', clientId: fixture.client.id},
  ]);
});

test('adds the signature to a converted quote with equal content', async () => {
  await markTestQuoteApproved(fixture, draft);
  await convertTestQuote(fixture, draft);

  expect(await signDraft()).toMatchObject({
    ...SIGNED_FIELDS,
    status: 'converted',
  });
});

test('rejects the signature if other content was approved first', async () => {
  await markTestQuoteApproved(fixture, {...draft, notes: 'Parts extra'});

  expect((await signTestQuote(fixture, draft)).error.code).toBe(
    'quote-approved',
  );
});

test('rejects a blank signature without a number or an email', async () => {
  const {error} = await signTestQuote(fixture, draft, {
    signature: await createTestSignature(''),
  });

  expect(error.details.field).toBe('signature');
  expect(await reloadQuote(fixture, draft)).toEqual(draft);
  expect(await listRecords('mailJobs')).toEqual([]);
});
