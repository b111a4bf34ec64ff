import {once} from 'node:events';
import express from 'express';
import {createActions} from './actions.js';
import {createApiRouter} from './apiRouter.js';
import {createPageRouter} from './pageRouter.js';

function createEmptyState() {
  return {
    accounts: {},
    accountLinks: {},
    sessions: {},
    paymentIntents: {},
    refunds: [],
    events: [],
  };
}

function sendApiError(error, request, response, next) {
  const {status, code, message} = error;
  if (!status) {
    next(error);
    return;
  }
  const type = status >= 500 ? 'api_error' : 'invalid_request_error';
  response.status(status).json({error: {type, code, message}});
}

/**
 * Serves a fake of the part of Stripe that the app uses. Returns `{port, state,
 * actions, stop}`; `state` is plain JSON, from which a later fake can start.
 */
export async function startFakeStripe({
  host,
  port,
  clock,
  getWebhookUrl,
  state = createEmptyState(),
}) {
  const switches = {apiMode: 'up', webhookMode: 'deliver'};
  const fake = {state, switches, clock, getWebhookUrl};
  const actions = createActions(fake);
  const server = express()
    .set('query parser', 'extended')
    .use(express.json(), express.urlencoded({extended: true}))
    .use(createApiRouter(fake), createPageRouter(fake, actions), sendApiError)
    .listen(port, host);
  await once(server, 'listening');

  return {
    port: server.address().port,
    state,
    actions,
    stop: () => server.close().closeAllConnections(),
  };
}
