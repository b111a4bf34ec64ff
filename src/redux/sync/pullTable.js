import {MINUTE_MS} from '~domain/dates/durations';
import {cursorAdvanced} from '../reducers/cursorsSlice';
import {recordsReceived} from '../reducers/recordsSlice';

// serverTimestamp() is the request time, not the commit time, so a record can
// appear after one with a later `syncedAt`.
export const CURSOR_OVERLAP_MS = 10 * MINUTE_MS;

/** Listens to the changes since the stored cursor. Returns the unsubscribe function. */
export function pullTable({store, adapters, member}, table) {
  let syncedAt = store.getState().cursors[table] ?? 0;

  return adapters.backend.subscribeToRecords(
    {
      table,
      businessId: member.businessId,
      filters: [['syncedAt', '>', syncedAt - CURSOR_OVERLAP_MS]],
    },
    ({records, isCurrent}) => {
      store.dispatch(recordsReceived({table, records}));
      for (const record of records) {
        syncedAt = Math.max(syncedAt, record.syncedAt);
      }
      if (isCurrent) {
        store.dispatch(cursorAdvanced({table, syncedAt}));
      }
    },
  );
}
