import {waitFor} from '@testing-library/react-native';
import {selectHasStorageError} from '~redux/selectors/sync';
import {countStoredChanges} from '~redux/store/countStoredChanges';
import {openStore} from '~redux/store/openStore';
import {updateRecord} from '~redux/sync/enqueue';
import {CURSOR_OVERLAP_MS, pullTable} from '~redux/sync/pullTable';
import {
  launchSession,
  launchSessionAs,
  relaunchSession,
} from '~support/app/launchSession';
import {server} from '~support/app/server';
import {
  createTestBusiness,
  createTestClient,
  getTestRecord,
} from '~support/server';

let client;
let owner;
let session;

beforeEach(async () => {
  const account = await createTestBusiness(server);
  owner = account.owner;
  client = await createTestClient(server, account.business);
  session = await launchSessionAs(owner);
});

describe('when the stored state cannot be opened', () => {
  let storage;

  beforeEach(async () => {
    session.device.network.setMode('offline');
    session.createClient('Helen Marsh');
    await session.kill();
    storage = session.device.storage;
  });

  test('keeps the queue through a failed read', async () => {
    storage.setFailure('read');
    await expect(openStore({storage}, owner)).rejects.toThrow('fail on read');

    storage.setFailure(null);
    session = await launchSession(session.device);

    expect(session.getQueue()).toMatchObject([
      {payload: {name: 'Helen Marsh'}},
    ]);
  });

  test('writes nothing over a newer STORE_VERSION', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const versionKey = (await storage.getAllKeys()).find(key =>
      key.endsWith('/_persist'),
    );
    await storage.setItem(versionKey, '{"version":99}');
    const storedValues = new Map(storage.values);

    await expect(openStore({storage}, owner)).rejects.toThrow(
      'stored version 99',
    );

    expect(storage.values).toEqual(storedValues);
  });
});

describe('when writes fail', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    session.device.storage.setFailure('write');
  });

  test('replays ops from memory', async () => {
    const clientId = session.createClient('Helen Marsh');

    await session.waitForEmptyQueue();

    expect((await getTestRecord(server, 'clients', clientId)).name).toBe(
      'Helen Marsh',
    );
  });

  test('stores the queue after the storage recovers', async () => {
    session.device.network.setMode('offline');
    session.createClient('Helen Marsh');
    await waitFor(() =>
      expect(selectHasStorageError(session.getState())).toBe(true),
    );

    session.device.storage.setFailure(null);
    await waitFor(() =>
      expect(selectHasStorageError(session.getState())).toBe(false),
    );

    session = await relaunchSession(session);
    expect(session.getQueue()).toMatchObject([
      {payload: {name: 'Helen Marsh'}},
    ]);
  });
});

test('repeats a failed write when the store closes', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await session.kill();
  const {clock, storage} = session.device;
  const {store, close} = await openStore({clock, storage}, owner);
  storage.setFailure('write');
  store.dispatch(updateRecord('clients', client.id, {name: 'Maria Lind'}));
  await waitFor(() =>
    expect(selectHasStorageError(store.getState())).toBe(true),
  );
  storage.setFailure(null);

  await close();

  expect(await countStoredChanges(storage, owner.id)).toBe(1);
});

test('writes no table shard when an op is queued', async () => {
  session.device.network.setMode('offline');
  session = await relaunchSession(session);
  const setMany = jest.spyOn(session.device.storage, 'setMany');

  session.createClient('Helen Marsh');

  await waitFor(() => expect(setMany).toHaveBeenCalled());
  expect(
    Object.keys(setMany.mock.lastCall[0]).filter(key =>
      key.includes('/records/'),
    ),
  ).toEqual([]);
});

describe('pullTable', () => {
  function startPull() {
    const subscribeToRecords = jest.fn();
    pullTable(
      {
        store: session,
        adapters: {backend: {subscribeToRecords}},
        member: owner,
      },
      'clients',
    );
    const [recordQuery, emitChange] = subscribeToRecords.mock.lastCall;
    return {recordQuery, emitChange};
  }

  test('queries from the stored cursor less CURSOR_OVERLAP_MS', () => {
    expect(startPull().recordQuery.filters).toEqual([
      ['syncedAt', '>', client.syncedAt - CURSOR_OVERLAP_MS],
    ]);
  });

  test('does not advance the cursor on a cached snapshot', () => {
    startPull().emitChange({
      records: [{...client, syncedAt: client.syncedAt + 1}],
      isCurrent: false,
    });

    expect(session.getState().cursors.clients).toBe(client.syncedAt);
  });
});
