import {useCallback} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {useForegroundRefresh} from '~hooks/requests/useForegroundRefresh';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';

/** Sends the store's purchase to the server on mount, reconnect and foreground. */
function usePurchaseSync(isEnabled) {
  const {billing} = useAdapters();
  const verifyPurchase = useOperation('verifyPurchase');

  const syncPurchase = useCallback(async () => {
    const {purchase} = await billing.getStatus();
    if (purchase) {
      await verifyPurchase(purchase);
    }
  }, [billing, verifyPurchase]);
  useForegroundRefresh(syncPurchase, isEnabled);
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
