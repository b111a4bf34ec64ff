import {limit, orderBy, query, startAfter} from 'firebase/firestore';
import {subscribeWithRetry} from './subscribeWithRetry';

export const PAGE_RECORD_COUNT = 500;

/** The previous page stays open for a write that commits after a later one. */
const OPEN_PAGE_COUNT = 2;

/**
 * Listens to `baseQuery` in `syncedAt` order, and starts the next page when one
 * is full. The SDK's work for a snapshot grows with the whole result, so one
 * listener would make a bulk write quadratic. Calls
 * `handleSnapshot(snapshot, hasNextPage)`, and returns the unsubscribe function.
 */
export function subscribeInPages(baseQuery, handleSnapshot) {
  const unsubscribeFunctions = [];

  function subscribeToPage(cursorConstraints) {
    const pageQuery = query(
      baseQuery,
      orderBy('syncedAt'),
      ...cursorConstraints,
      limit(PAGE_RECORD_COUNT),
    );
    let hasNextPage = false;

    unsubscribeFunctions.push(
      subscribeWithRetry(pageQuery, snapshot => {
        const isFull =
          !snapshot.metadata.fromCache && snapshot.size === PAGE_RECORD_COUNT;
        if (isFull && !hasNextPage) {
          hasNextPage = true;
          subscribeToPage([startAfter(snapshot.docs[PAGE_RECORD_COUNT - 1])]);
        }
        handleSnapshot(snapshot, hasNextPage);
      }),
    );
    if (unsubscribeFunctions.length > OPEN_PAGE_COUNT) {
      const unsubscribeFromOldestPage = unsubscribeFunctions.shift();
      unsubscribeFromOldestPage();
    }
  }

  subscribeToPage([]);
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
