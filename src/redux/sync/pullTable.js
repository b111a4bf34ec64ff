import {MINUTE_MS} from '~domain/dates/durations';
import {cursorAdvanced} from '../reducers/cursorsSlice';
import {recordsReceived} from '../reducers/recordsSlice';
import {selectServerTime} from '../selectors/sync';

// serverTimestamp() is the request time, not the commit time, so a record can
// appear after one with a later `syncedAt`.
export const CURSOR_OVERLAP_MS = 10 * MINUTE_MS;

/** Listens to the changes since the stored cursor. Returns the unsubscribe function. */
export function pullTable({store, adapters, member}, table) {
  const storedCursor = store.getState().cursors[table] ?? 0;
  let latestSyncedAt = storedCursor - CURSOR_OVERLAP_MS;
  // A full page can miss a write that commits late, so the next launch reads
  // again from the time at which the first page became full.
  let maxCursor = Infinity;

  const getServerTime = () =>
    selectServerTime(store.getState(), adapters.clock);

  /** Once the overlap has elapsed, later launches need not read it again. */
  function calculateCursor() {
    const overlapEnd = latestSyncedAt + CURSOR_OVERLAP_MS;
    return getServerTime() > overlapEnd
      ? overlapEnd
      : Math.max(storedCursor, latestSyncedAt);
  }

  return adapters.backend.subscribeToRecords(
    {
      table,
      businessId: member.businessId,
      filters: [['syncedAt', '>', latestSyncedAt]],
      isPaged: true,
    },
    ({records, isCurrent, hasNextPage}) => {
      store.dispatch(recordsReceived({table, records}));
      for (const record of records) {
        latestSyncedAt = Math.max(latestSyncedAt, record.syncedAt);
      }
      if (hasNextPage) {
        maxCursor = Math.min(maxCursor, getServerTime());
      }
      if (isCurrent) {
        const syncedAt = Math.min(calculateCursor(), maxCursor);
        store.dispatch(cursorAdvanced({table, syncedAt}));
      }
    },
  );
}
