import {selectRecord} from '~redux/selectors/records';
import {selectRejectedOps} from '~redux/selectors/sync';
import {openStore} from '~redux/store/openStore';
import {createTestStorage} from '~support/app/createTestStorage';

const MEMBER = {id: 'user-1', businessId: 'business-1', role: 'owner'};
const CACHE_PREFIX = 'users/user-1/cache/business-1/owner/';
const LOCAL_PREFIX = 'users/user-1/local/business-1/';
const CLIENT_OP = {
  table: 'clients',
  recordId: 'client-1',
  op: 'upsert',
  attempts: 0,
  isSent: false,
};

// Released phones hold these keys and values, so they must never be edited.
const VERSION_1_ENTRIES = {
  [`${CACHE_PREFIX}records/clients/57`]: {
    'client-1': {
      id: 'client-1',
      name: 'Maria Lopez',
      phone: '',
      updatedAt: 1000,
      syncedAt: 1000,
    },
  },
  [`${CACHE_PREFIX}cursors`]: {clients: 1000},
  [`${LOCAL_PREFIX}ops/op-1`]: {
    ...CLIENT_OP,
    id: 'op-1',
    payload: {name: 'Maria Lind', updatedAt: 500},
    error: {code: 'stale-write'},
  },
  [`${LOCAL_PREFIX}ops/op-2`]: {
    ...CLIENT_OP,
    id: 'op-2',
    payload: {phone: '555-0199', updatedAt: 2000},
  },
  [`${LOCAL_PREFIX}outbox`]: {syncQueue: ['op-2'], rejectedOps: ['op-1']},
  [`${LOCAL_PREFIX}slices/_persist`]: {version: 1, rehydrated: true},
};

describe('state stored by STORE_VERSION 1', () => {
  let state;

  beforeAll(async () => {
    const storage = createTestStorage(
      Object.entries(VERSION_1_ENTRIES).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    );
    const {store, close} = await openStore({storage}, MEMBER);
    state = store.getState();
    await close();
  });

  test('opens a record with its queued edit', () => {
    expect(selectRecord(state, 'clients', 'client-1')).toMatchObject({
      name: 'Maria Lopez',
      phone: '555-0199',
    });
  });

  test('opens the rejected ops', () => {
    expect(selectRejectedOps(state)).toMatchObject([
      {payload: {name: 'Maria Lind'}},
    ]);
  });

  test('opens the cursors', () => {
    expect(state.cursors).toEqual({clients: 1000});
  });
});
