import {DAY_MS} from '../../functions/domain/dates/durations.js';
import {STORES} from '../../functions/domain/subscriptions/status.js';

const TOKEN_PATTERN = /^fake:(\w+):(.+)$/;
const PERIOD_MS = 30 * DAY_MS;

/**
 * Returns `{store, token}`. The token holds the purchase's state, because the
 * app and the server share no memory. To lapse a subscription, verify the same
 * `id` again with `state: 'expired'`.
 */
export function createFakePurchase({id, state = 'active'}) {
  return {store: 'app_store', token: `fake:${state}:${id}`};
}

/** Accepts the tokens of `createFakePurchase`. An active one always renews. */
export function createFakePurchaseVerifiers({clock}) {
  async function verifyPurchase(token) {
    const [, state, storePurchaseId] = TOKEN_PATTERN.exec(token) ?? [];
    if (!state) {
      return null;
    }
    const isActive = state === 'active';
    return {
      storePurchaseId,
      businessId: null,
      state,
      expiresAt: clock.now() + (isActive ? PERIOD_MS : 0),
      autoRenews: isActive,
      needsAcknowledgement: false,
    };
  }

  return Object.fromEntries(STORES.map(store => [store, {verifyPurchase}]));
}
