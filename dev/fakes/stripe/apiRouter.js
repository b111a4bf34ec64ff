import express from 'express';
import {sumBy} from '../../../functions/domain/collections.js';
import {DAY_MS} from '../../../functions/domain/dates/durations.js';
import {createHandlerFactory} from './apiMiddleware.js';
import {
  assertSessionOpen,
  createApiError,
  createObjectId,
  getEpochSeconds,
  getRefundedAmount,
  getSessionStatus,
} from './objects.js';
import {
  accountLinkSchema,
  accountSchema,
  sessionSchema,
} from './paramSchemas.js';

const PAGE_SIZE = 10;
const MAX_AMOUNT = 99999999;

function parseParams(schema, {body}) {
  const {success, data, error} = schema.safeParse(body);
  if (!success) {
    const [{path, message}] = error.issues;
    throw createApiError(
      400,
      'parameter_invalid',
      `${message} (${path.join('.')})`,
    );
  }
  return data;
}

function requireAccount({accounts}, accountId) {
  if (!accounts[accountId] || accounts[accountId].status === 'revoked') {
    throw createApiError(
      403,
      'account_invalid',
      `No access to account ${accountId}.`,
    );
  }
  return accounts[accountId];
}

function requireSession(state, request) {
  const account = requireAccount(state, request.get('Stripe-Account'));
  const session = state.sessions[request.params.id];
  if (session?.account !== account.id) {
    throw createApiError(404, 'resource_missing', 'No such Checkout Session.');
  }
  return session;
}

/** Returns a page of the requesting account's `objects`, newest first. */
function buildListPage(state, request, objects) {
  const account = requireAccount(state, request.get('Stripe-Account'));
  const matches = objects
    .filter(object => object.account === account.id)
    .reverse();
  const startIndex =
    matches.findIndex(({id}) => id === request.query.starting_after) + 1;
  return {
    object: 'list',
    data: matches.slice(startIndex, startIndex + PAGE_SIZE),
    has_more: matches.length > startIndex + PAGE_SIZE,
  };
}

function createAccount({state}, request) {
  const {display_name: name} = parseParams(accountSchema, request);
  const id = createObjectId('acct');
  state.accounts[id] = {id, name, status: 'restricted'};
  return {id, object: 'v2.core.account'};
}

function retrieveAccount({state}, {params, query}) {
  const {id, status} = requireAccount(state, params.id);
  const configuration = query.include?.includes('configuration.merchant')
    ? {merchant: {capabilities: {card_payments: {status}}}}
    : null;
  return {id, object: 'v2.core.account', configuration};
}

function createAccountLink({state}, request) {
  const params = parseParams(accountLinkSchema, request);
  const id = createObjectId('link');
  state.accountLinks[id] = {
    accountId: requireAccount(state, params.account).id,
    ...params.use_case.account_onboarding,
  };
  return {...params, url: `http://${request.host}/onboarding/${id}`};
}

function createSession({state, clock}, request) {
  const account = requireAccount(state, request.get('Stripe-Account'));
  const params = parseParams(sessionSchema, request);
  const {currency} = params.line_items[0].price_data;
  const amount = sumBy(
    params.line_items,
    item => item.quantity * item.price_data.unit_amount,
  );
  if (account.status !== 'active') {
    throw createApiError(
      400,
      'account_invalid',
      'This account cannot make charges.',
    );
  }
  if (amount < (currency === 'gbp' ? 30 : 50) || amount > MAX_AMOUNT) {
    throw createApiError(
      400,
      'invalid_charge_amount',
      `The total ${amount} is out of range.`,
    );
  }
  const id = createObjectId('cs_test');
  state.sessions[id] = {
    ...params,
    id,
    object: 'checkout.session',
    account: account.id,
    amount_total: amount,
    currency,
    status: 'open',
    payment_status: 'unpaid',
    payment_intent: null,
    customer_details: null,
    expires_at: getEpochSeconds(clock.now() + DAY_MS),
    url: `http://${request.host}/checkout/${id}`,
  };
  return state.sessions[id];
}

function retrieveSession({state, clock}, request) {
  const stored = requireSession(state, request);
  const session = {...stored, status: getSessionStatus(stored, clock)};
  const intent = state.paymentIntents[session.payment_intent];
  if (
    intent &&
    request.query.expand?.includes('payment_intent.latest_charge')
  ) {
    session.payment_intent = {
      ...intent,
      latest_charge: {
        created: intent.created,
        amount_refunded: getRefundedAmount(state, intent.id),
      },
    };
  }
  return session;
}

function expireSession({state, clock}, request) {
  const session = requireSession(state, request);
  assertSessionOpen(session, clock);
  session.status = 'expired';
  return session;
}

function listRefunds({state}, request) {
  const refunds = state.refunds.filter(
    refund => refund.payment_intent === request.query.payment_intent,
  );
  return buildListPage(state, request, refunds);
}

function listEvents({state}, request) {
  const {types, created} = request.query;
  const events = state.events.filter(
    event => types.includes(event.type) && event.created >= Number(created.gte),
  );
  const page = buildListPage(state, request, events);
  // Stripe documents `account` only for the events that a webhook delivers.
  return {...page, data: page.data.map(({account, ...event}) => event)};
}

export function createApiRouter(fake) {
  const createHandler = createHandlerFactory(fake);
  const bindFake = getBody => createHandler(request => getBody(fake, request));
  return express
    .Router()
    .post('/v2/core/accounts', bindFake(createAccount))
    .get('/v2/core/accounts/:id', bindFake(retrieveAccount))
    .post('/v2/core/account_links', bindFake(createAccountLink))
    .post('/v1/checkout/sessions', bindFake(createSession))
    .get('/v1/checkout/sessions/:id', bindFake(retrieveSession))
    .post('/v1/checkout/sessions/:id/expire', bindFake(expireSession))
    .get('/v1/refunds', bindFake(listRefunds))
    .get('/v1/events', bindFake(listEvents));
}
