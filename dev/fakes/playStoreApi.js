import express from 'express';

const ACCESS_TOKEN = 'fake-access-token';

function sendError(response, code, message) {
  return response.status(code).json({error: {code, message}});
}

/**
 * Fake of the Play Developer API's `purchases.subscriptionsv2.get` and
 * `purchases.subscriptions.acknowledge`. `purchases` maps a token to its
 * SubscriptionPurchaseV2. `errorStatuses` maps `GET` or `POST` to the HTTP
 * status of all responses to that method.
 */
export function createFakePlayStoreApi({appId}) {
  const purchases = new Map();
  const errorStatuses = {};
  const router = express.Router();

  router.use((request, response, next) => {
    if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) {
      return sendError(response, 401, 'Invalid Credentials');
    }
    const errorStatus = errorStatuses[request.method];
    return errorStatus ? sendError(response, errorStatus, 'Error') : next();
  });
  router.param('token', (request, response, next, token) =>
    purchases.has(token) ? next() : sendError(response, 400, 'Invalid Value'),
  );
  router.get('/subscriptionsv2/tokens/:token', ({params}, response) =>
    response.json(purchases.get(params.token)),
  );
  router.post(
    '/subscriptions/:productId/tokens/:token\\:acknowledge',
    ({params}, response) => {
      const purchase = purchases.get(params.token);
      if (
        purchase.lineItems[0].productId !== params.productId ||
        purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING'
      ) {
        return sendError(response, 400, 'Invalid Value');
      }
      purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return response.sendStatus(204);
    },
  );

  const app = express();
  app.use(`/androidpublisher/v3/applications/${appId}/purchases`, router);
  return {
    app,
    purchases,
    errorStatuses,
    getAccessToken: async () => ACCESS_TOKEN,
  };
}
