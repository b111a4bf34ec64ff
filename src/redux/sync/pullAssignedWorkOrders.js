import {cursorAdvanced} from '../reducers/cursorsSlice';
import {recordsReceived, recordsRemoved} from '../reducers/recordsSlice';
import {listTableRecords} from '../store/shards';
import {createListenerSet} from './createListenerSet';

/** Bounds the reads of a launch, because this pull has no cursor. */
const MAX_WORK_ORDER_COUNT = 1000;

const MAX_PHOTO_LISTENER_COUNT = 20;

/** Rules let crew query photos only by work order. The thunk returns the unsubscribe function. */
export function pullWorkOrderPhotos(workOrderId) {
  return (dispatch, _getState, {adapters, member}) =>
    adapters.backend.subscribeToRecords(
      {
        table: 'photos',
        businessId: member.businessId,
        filters: [['workOrderId', '==', workOrderId]],
      },
      ({records}) => dispatch(recordsReceived({table: 'photos', records})),
    );
}

function removeUnassignedRecords(store, assignedIds) {
  const idFields = {workOrders: 'id', photos: 'workOrderId'};
  for (const [table, idField] of Object.entries(idFields)) {
    const recordIds = listTableRecords(store.getState().records[table])
      .filter(record => !assignedIds.has(record[idField]))
      .map(record => record.id);
    store.dispatch(recordsRemoved({table, recordIds}));
  }
}

export function listNearestWorkOrderIds(state, now) {
  const getDistanceMs = ({start, end}) => Math.max(start - now, now - end, 0);
  return listTableRecords(state.records.workOrders)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .slice(0, MAX_PHOTO_LISTENER_COUNT)
    .map(workOrder => workOrder.id);
}

/**
 * Keeps a crew phone's work orders equal to those assigned to its member, and
 * pulls the photos of the ones nearest in time. Returns the unsubscribe function.
 */
export function pullAssignedWorkOrders({store, adapters, member}) {
  const table = 'workOrders';
  const setPhotoListeners = createListenerSet(id =>
    store.dispatch(pullWorkOrderPhotos(id)),
  );

  const unsubscribeFromWorkOrders = adapters.backend.subscribeToRecords(
    {
      table,
      businessId: member.businessId,
      filters: [['assigneeIds', 'array-contains', member.id]],
      newest: {field: 'start', count: MAX_WORK_ORDER_COUNT},
    },
    ({records, listResultIds, isCurrent}) => {
      store.dispatch(recordsReceived({table, records}));
      if (isCurrent) {
        removeUnassignedRecords(store, new Set(listResultIds()));
        setPhotoListeners(
          listNearestWorkOrderIds(store.getState(), adapters.clock.now()),
        );
        // The cursor only marks the first pull as complete.
        store.dispatch(cursorAdvanced({table, syncedAt: 0}));
      }
    },
  );

  return () => {
    unsubscribeFromWorkOrders();
    setPhotoListeners([]);
  };
}
