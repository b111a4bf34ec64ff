import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAdapters} from '~context/AdaptersContext';
import {reportError} from '~errors/reportError';
import {useBusiness} from './useBusiness';
import {useIsOnline} from './useIsOnline';
import {useOperation} from './useOperation';

/** Sends the store's purchase to the server on mount, reconnect and foreground. */
function usePurchaseSync(isEnabled) {
  const {billing} = useAdapters();
  const isOnline = useIsOnline();
  const verifyPurchase = useOperation('verifyPurchase');

  useEffect(() => {
    if (!isEnabled || !isOnline) {
      return undefined;
    }
    function syncPurchase() {
      billing
        .getStatus()
        .then(({purchase}) => purchase && verifyPurchase(purchase))
        .catch(reportError);
    }

    syncPurchase();
    const listener = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        syncPurchase();
      }
    });
    return () => listener.remove();
  }, [billing, isEnabled, isOnline, verifyPurchase]);
}

/**
 * Activates a purchase that the server has not seen: the app was killed before
 * verification, or a pending payment was approved later.
 */
export function usePurchaseRecovery() {
  usePurchaseSync(!useBusiness().subscriptionActive);
}

/** Picks up a cancellation in the store before the server's daily check does. */
export function useSubscriptionRefresh() {
  usePurchaseSync(useBusiness().subscriptionActive);
}
