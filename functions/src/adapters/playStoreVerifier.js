import {readStoreResponse, sendStoreRequest} from './storeRequests.js';

const API_URL = 'https://androidpublisher.googleapis.com';

// 400 is an invalid token, and 410 one that expired over 60 days ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// Play reports a refunded and revoked purchase as expired.
const STATE_BY_SUBSCRIPTION_STATE = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace_period',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'on_hold',
  SUBSCRIPTION_STATE_PAUSED: 'on_hold',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'expired',
};

function getState(subscriptionState, expiresAt, now) {
  if (subscriptionState === 'SUBSCRIPTION_STATE_CANCELED') {
    return expiresAt > now ? 'active' : 'expired';
  }
  const state = STATE_BY_SUBSCRIPTION_STATE[subscriptionState];
  if (!state) {
    throw new Error(`unknown subscriptionState ${subscriptionState}`);
  }
  return state;
}

/** Client of the Google Play Developer API. A token is a purchase token. */
export function createPlayStoreVerifier({
  appId,
  productId,
  clock,
  getAccessToken,
  apiUrl = API_URL,
}) {
  async function sendRequest(path, options) {
    return sendStoreRequest({
      url: `${apiUrl}/androidpublisher/v3/applications/${appId}/purchases/${path}`,
      accessToken: await getAccessToken(),
      ...options,
    });
  }

  return {
    async verifyPurchase(token) {
      const response = await sendRequest(
        `subscriptionsv2/tokens/${encodeURIComponent(token)}`,
      );
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
        return null;
      }
      const purchase = readStoreResponse(response);
      const plan = purchase.lineItems.find(
        item => item.productId === productId,
      );
      if (!plan) {
        return null;
      }

      const expiresAt = plan.expiryTime ? Date.parse(plan.expiryTime) : null;
      const state = getState(
        purchase.subscriptionState,
        expiresAt,
        clock.now(),
      );
      const account = purchase.externalAccountIdentifiers;
      return {
        storePurchaseId: token,
        businessId: account?.obfuscatedExternalAccountId ?? null,
        state,
        expiresAt,
        autoRenews: plan.autoRenewingPlan?.autoRenewEnabled ?? false,
        needsAcknowledgement:
          state === 'active' &&
          purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
      };
    },

    /** Play refunds a purchase that is not acknowledged within three days. */
    async acknowledgePurchase(token) {
      const response = await sendRequest(
        `subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`,
        {method: 'POST', body: {}},
      );
      readStoreResponse(response);
    },
  };
}
