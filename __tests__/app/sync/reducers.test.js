import rootReducer from '~redux/reducers';
import {opEnqueued, opsSent} from '~redux/reducers/outboxSlice';
import {recordsReceived} from '~redux/reducers/recordsSlice';
import {selectStoredRecord} from '~redux/selectors/records';
import {selectSyncQueue} from '~redux/selectors/sync';

const reduceActions = actions =>
  actions.reduce((state, action) => rootReducer(state, action), undefined);

test.each([
  [{updatedAt: 1, syncedAt: 10}, {updatedAt: 1, syncedAt: 11}, 'received'],
  [{updatedAt: 1, syncedAt: 11}, {updatedAt: 1, syncedAt: 10}, 'stored'],
  [{updatedAt: 1, syncedAt: 11}, {updatedAt: 2, syncedAt: 10}, 'received'],
  [{updatedAt: 2, syncedAt: 10}, {updatedAt: 2, syncedAt: null}, 'stored'],
  [{updatedAt: 2, syncedAt: null}, {updatedAt: 1, syncedAt: 10}, 'stored'],
  [{updatedAt: 2, syncedAt: null}, {updatedAt: 2, syncedAt: 10}, 'received'],
])(
  'with %j stored and %j received, keeps the %s version',
  (stored, received, expectedName) => {
    const state = reduceActions(
      Object.entries({stored, received}).map(([name, times]) =>
        recordsReceived({
          table: 'clients',
          records: [{id: 'client-1', name, ...times}],
        }),
      ),
    );

    expect(selectStoredRecord(state, 'clients', 'client-1').name).toBe(
      expectedName,
    );
  },
);

test('keeps the updatedAt with which an op was sent', () => {
  const state = reduceActions([
    opEnqueued({id: 'op-1', payload: {updatedAt: 9000}}),
    opsSent({syncOps: [{id: 'op-1', payload: {updatedAt: 1000}}]}),
  ]);

  expect(selectSyncQueue(state)).toEqual([
    {id: 'op-1', isSent: true, payload: {updatedAt: 1000}},
  ]);
});
