import {retryRejectedOp} from '~redux/sync/enqueue';
import {approveQuote} from '~server/quotes/approveQuote';
import {launchApp} from '~support/app';
import {launchSessionAs} from '~support/app/launchSession';
import {server} from '~support/app/server';
import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
  reloadInvoice,
} from '~support/invoices';
import {buildQuoteContent, createSentQuote, reloadQuote} from '~support/quotes';
import {applySyncOpAs, createTestMember, getTestRecord} from '~support/server';
import {createTestSignature} from '~support/signatures';

let fixture;

beforeEach(async () => {
  fixture = await createInvoiceFixture({}, server);
});

async function queueOfflineEdit(table, recordId, changes) {
  const session = await launchSessionAs(fixture.owner);
  session.device.network.setMode('offline');
  session.updateRecord(table, recordId, changes);
  return session;
}

async function replayQueue(session) {
  session.device.network.setMode('online');
  await session.waitForEmptyQueue();
}

const getServerClient = () =>
  getTestRecord(server, 'clients', fixture.client.id);

test('applies a second owner’s edit through the server', async () => {
  const secondOwner = await createTestMember(server, fixture.business, {
    role: 'owner',
  });
  const session = await launchSessionAs(secondOwner);

  session.updateRecord('clients', fixture.client.id, {name: 'Maria Lind'});

  await session.waitForEmptyQueue();
  expect(await getServerClient()).toMatchObject({
    name: 'Maria Lind',
    ownerId: fixture.owner.id,
  });
});

describe('an offline edit that is older than the stored one', () => {
  let session;

  beforeEach(async () => {
    const recordId = fixture.client.id;
    session = await queueOfflineEdit('clients', recordId, {name: 'Older edit'});
    const updatedAt = session.getQueue()[0].payload.updatedAt + 1;
    await applySyncOpAs(server, fixture.owner, {
      table: 'clients',
      recordId,
      payload: {name: 'Newer edit', updatedAt},
    });
    await replayQueue(session);
  });

  test('is rejected', async () => {
    expect(session.getRejectedOps()).toMatchObject([
      {error: {code: 'stale-write'}},
    ]);
    expect((await getServerClient()).name).toBe('Newer edit');
  });

  test('wins after Retry', async () => {
    session.dispatch(retryRejectedOp(session.getRejectedOps()[0]));

    await session.waitForEmptyQueue();
    expect((await getServerClient()).name).toBe('Older edit');
  });
});

test('keeps a rejected edit that a later op overwrites only in part', async () => {
  const invoice = await createSentInvoice(fixture);
  const session = await queueOfflineEdit('invoices', invoice.id, {
    dueDate: '2099-01-30',
    notes: 'Gate code 4411',
  });
  session.recordPayment(invoice.id, 5000);
  session.updateRecord('invoices', invoice.id, {dueDate: '2099-01-31'});

  await replayQueue(session);

  expect(session.getRejectedOps()).toMatchObject([
    {payload: {notes: 'Gate code 4411'}, error: {code: 'invoice-sent'}},
  ]);
});

test('keeps both a part payment and an offline edit of the due date', async () => {
  const invoice = await createSentInvoice(fixture);
  const session = await queueOfflineEdit('invoices', invoice.id, {
    dueDate: '2099-01-31',
  });
  await recordTestPayment(fixture, invoice, {amount: 5000});

  await replayQueue(session);

  expect(await reloadInvoice(fixture, invoice)).toMatchObject({
    amountPaid: 5000,
    dueDate: '2099-01-31',
  });
});

test('rejects a later offline edit of a paid invoice', async () => {
  const invoice = await createSentInvoice(fixture);
  const session = await launchSessionAs(fixture.owner);
  session.device.network.setMode('offline');
  await recordTestPayment(fixture, invoice);
  session.updateRecord('invoices', invoice.id, {dueDate: '2099-01-31'});

  await replayQueue(session);

  expect(session.getRejectedOps()).toMatchObject([
    {error: {code: 'invoice-paid'}},
  ]);
  expect(await reloadInvoice(fixture, invoice)).toMatchObject({
    status: 'paid',
    dueDate: invoice.dueDate,
  });
});

test('rejects a later offline edit of an approved quote, and tells the owner', async () => {
  const quote = await createSentQuote(fixture);
  const session = await launchSessionAs(fixture.owner);
  session.device.network.setMode('offline');
  await approveQuote(server, {
    quoteId: quote.id,
    revision: 1,
    name: 'Maria Lopez',
    signature: await createTestSignature(),
  });
  session.updateRecord('quotes', quote.id, {
    pendingRevision: buildQuoteContent(fixture, quote, {notes: 'Add a valve'}),
  });
  await session.kill();
  const app = launchApp(session.device);
  await app.findByText('Offline – 1 change will sync');

  app.device.network.setMode('online');
  await app.press('1 change not saved – tap to review');

  expect(await app.findByText(/Add a valve/)).toBeOnTheScreen();
  expect(
    app.getByText(/^This quote has already been approved/),
  ).toBeOnTheScreen();
  expect(await reloadQuote(fixture, quote)).toMatchObject({
    status: 'approved',
    notes: '',
  });
});
