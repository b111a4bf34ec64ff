import {waitFor} from '@testing-library/react-native';
import {DAY_MS, MINUTE_MS} from '~domain/dates/durations';
import {launchSession, launchSessionAs} from '~support/app/launchSession';
import {server} from '~support/app/server';
import {createInvoiceFixture, createSentInvoice} from '~support/invoices';
import {
  createTestBusiness,
  getTestRecord,
  listTestRecords,
  updateTestRecord,
} from '~support/server';

let fixture;
let session;

beforeEach(async () => {
  fixture = await createInvoiceFixture({}, server);
  session = await launchSessionAs(fixture.owner);
});

const renameClient = name =>
  session.updateRecord('clients', fixture.client.id, {name});
const getServerClient = () =>
  getTestRecord(server, 'clients', fixture.client.id);

async function listClientNames(business) {
  const clients = await listTestRecords(server, 'clients', business.id);
  return clients.map(client => client.name).sort();
}

test('merges consecutive edits of one record into one op', () => {
  renameClient('Maria L');
  renameClient('Maria Lind');

  expect(session.getQueue()).toMatchObject([{payload: {name: 'Maria Lind'}}]);
});

test('shows a queued payment on its invoice', async () => {
  const invoice = await createSentInvoice(fixture);
  await waitFor(() =>
    expect(session.getRecord('invoices', invoice.id).status).toBe('sent'),
  );
  session.device.network.setMode('offline');

  session.recordPayment(invoice.id, 5000);

  expect(session.getRecord('invoices', invoice.id)).toMatchObject({
    status: 'partial',
    amountPaid: 5000,
  });
});

test('applies the ops behind a rejected op', async () => {
  session.createClient('Ada Novak');
  session.recordPayment('unknown-invoice', 5000);
  session.createClient('Ben Okafor');

  await session.waitForEmptyQueue();

  expect(session.getRejectedOps()).toMatchObject([
    {payload: {amount: 5000}, error: {code: 'not-found'}},
  ]);
  expect(await listClientNames(fixture.business)).toEqual([
    'Ada Novak',
    'Ben Okafor',
    'Maria Lopez',
  ]);
});

test('sends a group with one server op in one applySyncOps request', async () => {
  const runOperation = jest.spyOn(session.adapters.backend, 'runOperation');
  session.createClient('Ada Novak');
  session.recordPayment('unknown-invoice', 5000);
  session.createClient('Ben Okafor');

  await session.waitForEmptyQueue();

  expect(
    runOperation.mock.calls
      .filter(([name]) => name === 'applySyncOps')
      .map(([, {syncOps}]) => syncOps.map(syncOp => syncOp.table)),
  ).toEqual([['clients', 'payments', 'clients']]);
});

test("keeps an unsynced record's identity when another op is queued", () => {
  renameClient('Maria Lind');
  const client = session.getRecord('clients', fixture.client.id);

  session.createClient('Ada Novak');

  expect(session.getRecord('clients', fixture.client.id)).toBe(client);
});

test('pauses the replay until the subscription is renewed', async () => {
  const setSubscriptionActive = subscriptionActive =>
    updateTestRecord(server, 'businesses', fixture.business.id, {
      subscriptionActive,
    });
  session.device.network.setMode('offline');
  renameClient('Maria Lind');
  await setSubscriptionActive(false);
  session.device.network.setMode('online');
  await waitFor(() =>
    expect(
      session.getRecord('businesses', fixture.business.id).subscriptionActive,
    ).toBe(false),
  );
  expect(session.getQueue()).toHaveLength(1);

  await setSubscriptionActive(true);

  await session.waitForEmptyQueue();
  expect((await getServerClient()).name).toBe('Maria Lind');
});

describe.each([
  ['fast', DAY_MS],
  ['slow', -DAY_MS],
])('with a device clock that is a day %s', (_direction, clockErrorMs) => {
  beforeEach(async () => {
    session.device.network.setMode('offline');
    session.device.clock.advanceTime(clockErrorMs);
    renameClient('Maria Lind');
    session.device.network.setMode('online');
    await session.waitForEmptyQueue();
  });

  test('applies the edit', async () => {
    expect((await getServerClient()).name).toBe('Maria Lind');
  });

  test('stores an updatedAt near the server time', async () => {
    const {updatedAt, syncedAt} = await getServerClient();

    expect(Math.abs(updatedAt - syncedAt)).toBeLessThan(5 * MINUTE_MS);
  });
});

describe('when another user signs in on the same phone', () => {
  let otherAccount;
  let otherSession;

  beforeEach(async () => {
    otherAccount = await createTestBusiness(server);
    session.device.network.setMode('offline');
    session.createClient('Helen Marsh');
    await session.kill();
    session.device.network.setMode('online');
    otherSession = await launchSession(session.device, otherAccount.owner);
  });

  test('shows that user none of the previous records', () => {
    expect(otherSession.getRecords('clients')).toEqual([]);
  });

  test('does not replay the previous queue as that user', async () => {
    otherSession.createClient('Ben Okafor');
    await otherSession.waitForEmptyQueue();

    expect(await listClientNames(otherAccount.business)).toEqual([
      'Ben Okafor',
    ]);
  });

  test('replays the previous queue when its user signs in again', async () => {
    await otherSession.kill();

    session = await launchSession(session.device, fixture.owner);

    await session.waitForEmptyQueue();
    expect(await listClientNames(fixture.business)).toEqual([
      'Helen Marsh',
      'Maria Lopez',
    ]);
  });
});
