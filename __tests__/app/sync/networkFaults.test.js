import {waitFor} from '@testing-library/react-native';
import {
  launchSession,
  launchSessionAs,
  relaunchSession,
} from '~support/app/launchSession';
import {server} from '~support/app/server';
import {
  createInvoiceFixture,
  createSentInvoice,
  reloadInvoice,
} from '~support/invoices';
import {getTestRecord, listTestRecords} from '~support/server';

let fixture;
let invoice;
let session;

beforeEach(async () => {
  fixture = await createInvoiceFixture({}, server);
  invoice = await createSentInvoice(fixture);
  session = await launchSessionAs(fixture.owner);
});

const listServerRecords = table =>
  listTestRecords(server, table, fixture.business.id);

function queueClientAndPayment() {
  session.createClient('Helen Marsh');
  session.recordPayment(invoice.id, 5000);
}

async function readOutcome() {
  await session.waitForEmptyQueue();
  return {
    clientNames: (await listServerRecords('clients'))
      .map(client => client.name)
      .sort(),
    paymentCount: (await listServerRecords('payments')).length,
    amountPaid: (await reloadInvoice(fixture, invoice)).amountPaid,
    rejectedOps: session.getRejectedOps(),
  };
}

const APPLIED_ONCE = {
  clientNames: ['Helen Marsh', 'Maria Lopez'],
  paymentCount: 1,
  amountPaid: 5000,
  rejectedOps: [],
};

/** A replay measures the clock offset first, which needs a response. */
async function completeFirstReplay() {
  session.updateRecord('clients', fixture.client.id, {phone: '555-0101'});
  await session.waitForEmptyQueue();
}

test('replays the ops that were queued when the app was killed', async () => {
  session.device.network.setMode('offline');
  queueClientAndPayment();

  session = await relaunchSession(session);
  session.device.network.setMode('online');

  expect(await readOutcome()).toEqual(APPLIED_ONCE);
});

describe('when the response to a direct write is lost', () => {
  beforeEach(async () => {
    await completeFirstReplay();
    session.device.network.setMode('dropping-responses');
    session.createClient('Helen Marsh');
    await waitFor(async () =>
      expect(await listServerRecords('clients')).toHaveLength(2),
    );
  });

  test('applies the op once if it is repeated directly', async () => {
    session.device.network.setMode('online');

    expect(await readOutcome()).toEqual({
      ...APPLIED_ONCE,
      paymentCount: 0,
      amountPaid: 0,
    });
  });

  test('applies the op once if it is repeated through applySyncOps', async () => {
    session.recordPayment(invoice.id, 5000);

    session.device.network.setMode('online');

    expect(await readOutcome()).toEqual(APPLIED_ONCE);
  });
});

test('applies a payment once when its response is lost', async () => {
  await completeFirstReplay();
  session.device.network.setMode('dropping-responses');
  const paymentId = session.recordPayment(invoice.id, 5000);
  session.createClient('Helen Marsh');
  await waitFor(async () =>
    expect(await getTestRecord(server, 'payments', paymentId)).not.toBeNull(),
  );

  session.device.network.setMode('online');

  expect(await readOutcome()).toEqual(APPLIED_ONCE);
});

test('reports no conflict between its own ops when their response is lost', async () => {
  await completeFirstReplay();
  session.device.network.setMode('dropping-responses');
  session.updateRecord('invoices', invoice.id, {
    dueDate: '2099-01-30',
    reminderDays: [5],
  });
  session.recordPayment(invoice.id, 5000);
  session.updateRecord('invoices', invoice.id, {dueDate: '2099-01-31'});
  session.createClient('Helen Marsh');
  await waitFor(async () =>
    expect((await reloadInvoice(fixture, invoice)).dueDate).toBe('2099-01-31'),
  );

  session.device.network.setMode('online');

  expect(await readOutcome()).toEqual(APPLIED_ONCE);
});

test('continues a replay that a dropped connection interrupted', async () => {
  for (let index = 0; index < 30; index++) {
    session.recordPayment(invoice.id, 100);
  }
  await waitFor(async () =>
    expect(await listServerRecords('payments')).not.toEqual([]),
  );

  session.device.network.setMode('offline');
  session.device.network.setMode('online');

  expect(await readOutcome()).toMatchObject({
    paymentCount: 30,
    amountPaid: 3000,
    rejectedOps: [],
  });
});

test('keeps ops queued while the network reports online and requests hang', async () => {
  await completeFirstReplay();
  session.device.network.setMode('hanging');
  queueClientAndPayment();
  await waitFor(() => expect(session.getQueue()[0].isSent).toBe(true));

  session.device.network.setMode('online');

  expect(await readOutcome()).toEqual(APPLIED_ONCE);
});

test('keeps an edit made while the previous edit is in flight', async () => {
  await completeFirstReplay();
  session.device.network.setMode('hanging');
  session.updateRecord('clients', fixture.client.id, {name: 'Maria L'});
  await waitFor(() => expect(session.getQueue()[0].isSent).toBe(true));

  session.updateRecord('clients', fixture.client.id, {name: 'Maria Lind'});
  session.device.network.setMode('online');

  expect((await readOutcome()).clientNames).toEqual(['Maria Lind']);
});

test('refreshes an ID token that expired while the app was closed', async () => {
  session.device.network.setMode('offline');
  queueClientAndPayment();
  await session.kill();
  const [storedUser] = Object.values(session.device.authStorage);
  Object.assign(storedUser.stsTokenManager, {
    accessToken: 'expired',
    expirationTime: 1,
  });

  session.device.network.setMode('online');
  session = await launchSession(session.device);

  expect(await readOutcome()).toEqual(APPLIED_ONCE);
});
