import {configureStore} from '@reduxjs/toolkit';
import {MB} from '~domain/limits';
import reducer from '~redux/reducers';
import {pullAssignedWorkOrders} from '~redux/sync/pullAssignedWorkOrders';
import {enqueueUpload} from '~redux/uploads/uploadQueue';

function createSyncContext(adapters) {
  const extraArgument = {adapters, member: {id: 'crew', businessId: 'b'}};
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
        thunk: {extraArgument},
      }),
  });
  return {...extraArgument, store};
}

test('listens to the photos of only the 20 nearest of 1,000 work orders', () => {
  const subscribeToRecords = jest.fn(() => jest.fn());
  const records = Array.from({length: 1000}, (_, start) => ({
    id: `order-${start}`,
    start,
    end: start + 1,
  }));
  pullAssignedWorkOrders(
    createSyncContext({
      backend: {subscribeToRecords},
      clock: {now: () => 1000},
    }),
  );
  const [, handleSnapshot] = subscribeToRecords.mock.calls[0];

  handleSnapshot({
    records,
    listResultIds: () => records.map(({id}) => id),
    isCurrent: true,
  });

  const photoQueries = subscribeToRecords.mock.calls
    .map(([query]) => query)
    .filter(query => query.table === 'photos');
  expect(photoQueries).toHaveLength(20);
  expect(photoQueries[19].filters).toEqual([
    ['workOrderId', '==', 'order-980'],
  ]);
});

test('refuses an image above MAX_IMAGE_BYTES before queuing it', async () => {
  const {store} = createSyncContext({});

  await expect(
    store.dispatch(enqueueUpload({image: {byteLength: 8 * MB + 1}})),
  ).rejects.toMatchObject({code: 'file-too-large'});
});
