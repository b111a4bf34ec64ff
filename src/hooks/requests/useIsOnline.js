import {useSyncExternalStore} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {NEEDS_CONNECTION_MESSAGE} from '~errors/messages/common';

export function useIsOnline() {
  const {connectivity} = useAdapters();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}

/** Returns the `disabledReason` of an online action: null while online. */
export function useOfflineReason() {
  return useIsOnline() ? null : NEEDS_CONNECTION_MESSAGE;
}
