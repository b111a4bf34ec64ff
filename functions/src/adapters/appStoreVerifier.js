import {createPrivateKey} from 'node:crypto';
import {decodeJwt, SignJWT} from 'jose';
import {grantsAccess} from '../../domain/subscriptions/status.js';
import {readStoreResponse, sendStoreRequest} from './storeRequests.js';

const API_URLS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};

const STATE_BY_STATUS = {
  1: 'active',
  2: 'expired',
  3: 'on_hold',
  4: 'grace_period',
  5: 'refunded',
};

// The payloads come from Apple over TLS, never from the phone, so their
// signatures are not verified.
function parseSubscription({status, signedTransactionInfo, signedRenewalInfo}) {
  return {
    state: STATE_BY_STATUS[status],
    transaction: decodeJwt(signedTransactionInfo),
    renewal: decodeJwt(signedRenewalInfo),
  };
}

function createVerification({state, transaction, renewal}) {
  return {
    storePurchaseId: transaction.originalTransactionId,
    businessId: transaction.appAccountToken?.toLowerCase() || null,
    state,
    expiresAt:
      state === 'grace_period'
        ? renewal.gracePeriodExpiresDate
        : (transaction.revocationDate ?? transaction.expiresDate),
    autoRenews: renewal.autoRenewStatus === 1,
    needsAcknowledgement: false,
  };
}

/** Client of the App Store Server API. A token is a StoreKit transaction id. */
export function createAppStoreVerifier({
  appId,
  productId,
  issuerId,
  keyId,
  privateKey,
  apiUrls = API_URLS,
}) {
  const signingKey = createPrivateKey(privateKey);

  async function requestStatuses(apiUrl, transactionId) {
    const accessToken = await new SignJWT({bid: appId})
      .setProtectedHeader({alg: 'ES256', kid: keyId, typ: 'JWT'})
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(signingKey);
    return sendStoreRequest({
      url: `${apiUrl}/inApps/v1/subscriptions/${transactionId}`,
      accessToken,
    });
  }

  /** Returns null if neither environment has the transaction. */
  async function fetchStatuses(transactionId) {
    const production = await requestStatuses(apiUrls.production, transactionId);
    // App Review buys in the sandbox, and production answers 401 until the
    // app's first release.
    if ([401, 404].includes(production.status)) {
      const sandbox = await requestStatuses(apiUrls.sandbox, transactionId);
      if (sandbox.status !== 404) {
        return readStoreResponse(sandbox);
      }
    }
    return production.status === 404 ? null : readStoreResponse(production);
  }

  return {
    async verifyPurchase(token) {
      const statuses = /^\d+$/.test(token) ? await fetchStatuses(token) : null;
      const subscriptions = (statuses?.data ?? [])
        .flatMap(group => group.lastTransactions)
        .map(parseSubscription)
        .filter(({transaction}) => transaction.productId === productId);
      // The response lists every subscription of the store account.
      const subscription = subscriptions.find(grantsAccess) ?? subscriptions[0];
      return subscription ? createVerification(subscription) : null;
    },
  };
}
