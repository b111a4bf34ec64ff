// Runs the phone's listeners against a project without triggers, because each of
// these thousands of messages would start one.
import {configureStore} from '@reduxjs/toolkit';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {splitIntoChunks} from '~domain/collections';
import {DAY_MS} from '~domain/dates/durations';
import {loadMessagePage, pullChannel} from '~redux/chat/pullMessages';
import {startChat} from '~redux/chat/startChat';
import rootReducer from '~redux/reducers';
import {selectMessages} from '~redux/selectors/chat';
import {createRecord} from '~server/firestore/records';
import {createRecordService} from '~services/recordService';
import '~support/retryEmulatorFaults';
import {createTestContext, TEST_ADDRESSES} from '~support/server';

const context = createTestContext();

/** Each test has its own connection, so that a retry inherits no backoff. */
function connectPhoneDb() {
  const {projectId} = context.auth.app.options;
  const {host, ports} = TEST_ADDRESSES;
  const db = getFirestore(initializeApp({projectId}, randomUUID()));
  // The `owner` token is the emulator's administrator; the rules have their own tests.
  connectFirestoreEmulator(db, host, ports.firestore, {mockUserToken: 'owner'});
  return db;
}

let phoneDb;
let syncContext;
let store;
let stopListeners;

beforeEach(() => {
  phoneDb = connectPhoneDb();
  const extraArgument = {
    adapters: {backend: createRecordService({db: phoneDb}), clock: Date},
    member: {id: 'reader', businessId: randomUUID(), role: 'owner'},
  };
  store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  syncContext = {...extraArgument, store};
});

afterEach(async () => {
  stopListeners();
  await deleteApp(phoneDb.app);
});

const listRange = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

/** A commit holds more than a page, so page boundaries fall within one `syncedAt`. */
async function storeMessages(channel, numbers) {
  for (const chunk of splitIntoChunks(numbers, 500)) {
    const batch = context.db.batch();
    for (const sentAt of chunk) {
      createRecord(batch, context.db.doc(`messages/${randomUUID()}`), {
        businessId: syncContext.member.businessId,
        channel,
        body: `Message ${sentAt}`,
        sentAt,
        createdAt: sentAt,
      });
    }
    await batch.commit();
  }
}

const listNumbers = channel =>
  selectMessages(store.getState(), channel).map(message => message.sentAt);

/** Resolves at the first store update after which `isSatisfied()` is true. */
function waitUntil(isSatisfied) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (isSatisfied()) {
        unsubscribe();
        resolve();
      }
    });
  });
}

const waitForMessage = (channel, number) =>
  waitUntil(() => listNumbers(channel).includes(number));

const loadOlderPage = channel =>
  store.dispatch(
    loadMessagePage(channel, selectMessages(store.getState(), channel)[0]),
  );

describe('after a connection loss of more than one page', () => {
  beforeEach(async () => {
    await storeMessages('team', listRange(1, 10));
    stopListeners = store.dispatch(pullChannel('team'));
    await waitForMessage('team', 10);
    await disableNetwork(phoneDb);
    await storeMessages('team', listRange(11, 130));
    await enableNetwork(phoneDb);
    await waitUntil(() => listNumbers('team')[0] > 10);
  });

  test('shows the newest page without the messages before the gap', () => {
    expect(listNumbers('team')).toEqual(listRange(81, 130));
  });

  test('pages back through every message once', async () => {
    await loadOlderPage('team');
    await loadOlderPage('team');

    expect(listNumbers('team')).toEqual(listRange(1, 130));
  });
});

describe('the owner’s feed', () => {
  beforeEach(async () => {
    await storeMessages('order-1', listRange(1, 60));
    stopListeners = startChat(syncContext);
    await waitUntil(() => store.getState().cursors.messages);
    stopListeners();
  });

  test('keeps one page of a thread at the next launch', () => {
    stopListeners = startChat(syncContext);

    expect(listNumbers('order-1')).toEqual(listRange(11, 60));
  });

  test('shows no gap after missing more than 500 messages', async () => {
    const {messages: previousCursor} = store.getState().cursors;
    await storeMessages('order-1', listRange(61, 600));

    stopListeners = startChat(syncContext);
    await waitUntil(() => store.getState().cursors.messages > previousCursor);

    expect(listNumbers('order-1')).toEqual(listRange(101, 600));
  });
});

test('a relaunch reads no team message from before the cursor overlap', async () => {
  await storeMessages('team', [1, 2]);
  stopListeners = startChat(syncContext);
  await waitUntil(() => {
    const {cursors} = store.getState();
    return cursors.messages && cursors.teamMessages;
  });
  stopListeners();
  const [{id}] = selectMessages(store.getState(), 'team');
  await context.db
    .doc(`messages/${id}`)
    .update({syncedAt: new Date(Date.now() - DAY_MS)});
  await storeMessages('team', [3]);
  const {backend} = syncContext.adapters;
  const subscribe = jest.spyOn(backend, 'subscribeToRecords');

  stopListeners = startChat(syncContext);

  const results = await Promise.all(
    subscribe.mock.calls.map(([recordQuery]) =>
      backend.listRecords(recordQuery),
    ),
  );
  expect(new Set(results.flat().map(({sentAt}) => sentAt))).toEqual(
    new Set([2, 3]),
  );
});

test('opening a channel of 10,000 messages reads one page', async () => {
  await storeMessages('team', listRange(1, 10000));

  stopListeners = store.dispatch(pullChannel('team'));
  await waitForMessage('team', 10000);

  expect(listNumbers('team')).toEqual(listRange(9951, 10000));
}, 180000);
