import {onSnapshot} from 'firebase/firestore';
import {reportError} from '~errors/reportError';
import {getRetryDelayMs} from '~utils/backoff';

/** Equivalent to `onSnapshot`, which ends at its first error, with restarts. */
export function subscribeWithRetry(target, handleSnapshot) {
  let failureCount = 0;
  let retryTimer;
  let unsubscribe;

  function subscribe() {
    unsubscribe = onSnapshot(
      target,
      {includeMetadataChanges: true},
      snapshot => {
        if (!snapshot.metadata.fromCache) {
          failureCount = 0;
        }
        handleSnapshot(snapshot);
      },
      error => {
        // A denial is expected until a changed membership reaches the phone.
        if (error.code !== 'permission-denied') {
          reportError(error);
        }
        failureCount += 1;
        retryTimer = setTimeout(subscribe, getRetryDelayMs(failureCount));
      },
    );
  }

  subscribe();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
