import {once} from 'node:events';
import {createFakeAppStoreApi} from '~dev/fakes/appStoreApi';
import {createFakePlayStoreApi} from '~dev/fakes/playStoreApi';
import {createAppStoreVerifier} from '~server/adapters/appStoreVerifier';
import {createPlayStoreVerifier} from '~server/adapters/playStoreVerifier';
import {
  createTestBusiness,
  createTestContext,
  getTestRecord,
  runOperationAs,
} from '~support/server';
import {registerCleanup} from '~support/server/cleanup';

const PLAN = {appId: 'com.crewslip.app', productId: 'crewslip_plan'};

/** One month after TEST_TIME. */
export const EXPIRES_AT = Date.parse('2027-04-15T15:00:00Z');

async function listenOnLoopback(app) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/**
 * Returns an unsubscribed business on a server whose production verifiers
 * call loopback fakes of both store APIs.
 */
export async function createStoreFixture() {
  const appStore = createFakeAppStoreApi(PLAN);
  const playStore = createFakePlayStoreApi(PLAN);
  const appStoreUrl = await listenOnLoopback(appStore.app);
  const context = createTestContext();
  context.purchaseVerifiers = {
    app_store: createAppStoreVerifier({
      ...PLAN,
      ...appStore.credentials,
      apiUrls: {
        production: `${appStoreUrl}/production`,
        sandbox: `${appStoreUrl}/sandbox`,
      },
    }),
    play_store: createPlayStoreVerifier({
      ...PLAN,
      clock: context.clock,
      getAccessToken: playStore.getAccessToken,
      apiUrl: await listenOnLoopback(playStore.app),
    }),
  };

  async function createSubscriber() {
    const {business, owner} = await createTestBusiness(context, {
      subscriptionActive: false,
    });
    return {
      business,
      getBusiness: () => getTestRecord(context, 'businesses', business.id),
      verifyPurchase: purchase =>
        runOperationAs(context, owner, 'verifyPurchase', purchase),
    };
  }

  /** Creates or replaces a subscription, and returns its `{store, token}`. */
  function setAppStorePurchase({
    token = '2000000001',
    environment = 'production',
    status = 1,
    transaction,
    renewal,
  } = {}) {
    appStore.subscriptions.set(token, {
      environment,
      status,
      transaction: {
        originalTransactionId: '1000000001',
        productId: PLAN.productId,
        expiresDate: EXPIRES_AT,
        ...transaction,
      },
      renewal: {autoRenewStatus: 1, ...renewal},
    });
    return {store: 'app_store', token};
  }

  /** Creates or replaces a subscription, and returns its `{store, token}`. */
  function setPlayStorePurchase({state = 'ACTIVE', lineItem, ...fields} = {}) {
    const token = 'abcdefgh.AO-J1Ox_token';
    playStore.purchases.set(token, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [
        {
          productId: PLAN.productId,
          expiryTime: new Date(EXPIRES_AT).toISOString(),
          autoRenewingPlan: {autoRenewEnabled: true},
          ...lineItem,
        },
      ],
      ...fields,
    });
    return {store: 'play_store', token};
  }

  return {
    context,
    appStore,
    playStore,
    setAppStorePurchase,
    setPlayStorePurchase,
    createSubscriber,
    ...(await createSubscriber()),
  };
}
