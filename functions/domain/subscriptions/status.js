export const STORES = ['app_store', 'play_store'];

/**
 * `state` is `active`, `grace_period`, `pending`, `on_hold`, `expired` or
 * `refunded`. A cancelled plan stays `active`, with `autoRenews` false, until
 * its paid period ends. Only the store ends a subscription, so `expiresAt` is
 * not compared with the clock.
 */
export function grantsAccess({state}) {
  return state === 'active' || state === 'grace_period';
}

/** The store does not resume a purchase in these states by itself. */
export function hasEnded({state}) {
  return state === 'expired' || state === 'refunded';
}

/** Returns the subscription fields of a business that holds `purchases`. */
export function summarizePurchases(purchases) {
  if (purchases.length === 0) {
    return {subscriptionActive: false, subscription: null};
  }
  const [{store, state, expiresAt, autoRenews}] = [...purchases].sort(
    (first, second) =>
      grantsAccess(second) - grantsAccess(first) ||
      hasEnded(first) - hasEnded(second) ||
      second.expiresAt - first.expiresAt,
  );
  return {
    subscriptionActive: grantsAccess({state}),
    subscription: {store, state, expiresAt, autoRenews},
  };
}
