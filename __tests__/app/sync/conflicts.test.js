import {retryRejectedOp} from '~redux/sync/enqueue';
import {launchSessionAs} from '~support/app/launchSession';
import {server} from '~support/app/server';
import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
  reloadInvoice,
} from '~support/invoices';
import {applySyncOpAs, createTestMember, getTestRecord} from '~support/server';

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
