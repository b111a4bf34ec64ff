import {waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {selectServerTime} from '~redux/selectors/sync';
import {CURSOR_OVERLAP_MS, pullTable} from '~redux/sync/pullTable';
import {createRecord} from '~server/firestore/records';
import {PAGE_RECORD_COUNT} from '~services/subscribeInPages';
import {server} from '~support/app';
import {launchSessionAs} from '~support/app/launchSession';
import {createTestBusiness, updateTestRecord} from '~support/server';

const RECORD_COUNT = 2 * PAGE_RECORD_COUNT + 1;

/** One batch gives every record the same `syncedAt`. */
async function launchWithThreePages() {
  const {business, owner} = await createTestBusiness(server);
  const batch = server.db.batch();
  const recordIds = Array.from({length: RECORD_COUNT}, () =>
    randomUUID(),
  ).sort();
  for (const id of recordIds) {
    createRecord(batch, server.db.doc(`catalogItems/${id}`), {
      businessId: business.id,
      createdAt: 0,
      updatedAt: 0,
    });
  }
  await batch.commit();
  return {session: await launchSessionAs(owner), firstId: recordIds[0]};
}

test('completes the first pull only after the last page', async () => {
  const {session} = await launchWithThreePages();

  expect(session.getRecords('catalogItems').length).toBe(RECORD_COUNT);
});

test('receives a change to a record of a closed page', async () => {
  const {session, firstId} = await launchWithThreePages();

  await updateTestRecord(server, 'catalogItems', firstId, {unitPrice: 100});

  await waitFor(() =>
    expect(session.getRecord('catalogItems', firstId).unitPrice).toBe(100),
  );
});

test.each([
  [CURSOR_OVERLAP_MS / 2, 0],
  [2 * CURSOR_OVERLAP_MS, CURSOR_OVERLAP_MS],
])(
  'for a record aged %i ms, sets the cursor %i ms after its syncedAt',
  async (ageMs, expectedOffsetMs) => {
    const {owner} = await createTestBusiness(server);
    const session = await launchSessionAs(owner);
    const syncedAt = Date.now() - ageMs;
    const subscribeToRecords = (_recordQuery, onChange) =>
      onChange({records: [{id: 'client-1', syncedAt}], isCurrent: true});
    const adapters = {...session.adapters, backend: {subscribeToRecords}};

    pullTable({store: session, adapters, member: owner}, 'clients');

    expect(session.getState().cursors.clients).toBe(
      syncedAt + expectedOffsetMs,
    );
  },
);

test('holds the cursor at the time at which a page became full', async () => {
  const {owner} = await createTestBusiness(server);
  const session = await launchSessionAs(owner);
  const {clock} = session.adapters;
  const subscribeToRecords = jest.fn();
  const adapters = {clock, backend: {subscribeToRecords}};
  pullTable({store: session, adapters, member: owner}, 'clients');
  const [, emitChange] = subscribeToRecords.mock.lastCall;
  clock.setTime(Date.now());
  const syncedAt = selectServerTime(session.getState(), clock);

  emitChange({records: [{id: 'client-1', syncedAt}], hasNextPage: true});
  clock.advanceTime(2 * CURSOR_OVERLAP_MS);
  emitChange({records: [], isCurrent: true});

  expect(session.getState().cursors.clients).toBe(syncedAt);
});
