import {SECOND_MS} from '../../domain/dates/durations.js';
import {createStripeCaller} from './stripeClient.js';
import {
  buildSessionParams,
  convertAccountToStatus,
  convertEvent,
  convertRefunds,
  convertSessionToStatus,
  REFUND_EVENT_TYPES,
} from './stripeMappings.js';

async function readAllPages(list) {
  const items = [];
  for await (const item of list) {
    items.push(item);
  }
  return items;
}

async function createAccount(stripe, {businessId, name, email, country}) {
  const {id} = await stripe.v2.core.accounts.create({
    display_name: name,
    contact_email: email,
    identity: {country},
    // The business pays Stripe's fees, and refunds in its own dashboard.
    dashboard: 'full',
    defaults: {
      responsibilities: {fees_collector: 'stripe', losses_collector: 'stripe'},
    },
    configuration: {
      merchant: {capabilities: {card_payments: {requested: true}}},
    },
    metadata: {businessId},
  });
  return id;
}

async function createOnboardingUrl(stripe, {accountId, returnUrl, refreshUrl}) {
  const {url} = await stripe.v2.core.accountLinks.create({
    account: accountId,
    use_case: {
      type: 'account_onboarding',
      account_onboarding: {return_url: returnUrl, refresh_url: refreshUrl},
    },
  });
  return url;
}

async function getAccountStatus(stripe, accountId) {
  return convertAccountToStatus(
    await stripe.v2.core.accounts.retrieve(accountId, {
      include: ['configuration.merchant'],
    }),
  );
}

async function createCheckout(stripe, {accountId, ...checkout}) {
  const {id, url} = await stripe.checkout.sessions.create(
    buildSessionParams(checkout),
    {stripeAccount: accountId},
  );
  return {id, url};
}

async function getCheckoutState(stripe, {id, accountId}) {
  const options = {stripeAccount: accountId};
  const session = await stripe.checkout.sessions.retrieve(
    id,
    {expand: ['payment_intent.latest_charge']},
    options,
  );
  const status = convertSessionToStatus(session);
  if (status !== 'paid') {
    return {status, payment: null};
  }

  const {id: paymentId, latest_charge: charge} = session.payment_intent;
  const refunds =
    charge.amount_refunded > 0
      ? await readAllPages(
          stripe.refunds.list({payment_intent: paymentId}, options),
        )
      : [];
  return {
    status,
    payment: {
      id: paymentId,
      paidAt: charge.created * SECOND_MS,
      email: session.customer_details?.email,
      refunds: convertRefunds(refunds),
    },
  };
}

async function expireCheckout(stripe, checkout) {
  try {
    await stripe.checkout.sessions.expire(
      checkout.id,
      {},
      {stripeAccount: checkout.accountId},
    );
    return {status: 'expired', payment: null};
  } catch (error) {
    // Stripe rejects the request if the session has just been paid or expired.
    const state = await getCheckoutState(stripe, checkout);
    if (state.status === 'open') {
      throw error;
    }
    return state;
  }
}

async function listRefundEvents(stripe, {accountId, since}) {
  const events = await readAllPages(
    stripe.events.list(
      {
        types: REFUND_EVENT_TYPES,
        created: {gte: Math.floor(since / SECOND_MS)},
      },
      {stripeAccount: accountId},
    ),
  );
  // Stripe documents `account` only for the events that a webhook delivers.
  return events.map(event => convertEvent({...event, account: accountId}));
}

/** `apiAddress` is the SDK's `{protocol, host, port}`, and defaults to Stripe's. */
export function createStripeProcessor({
  secretKey,
  webhookSecret,
  apiAddress,
  checkoutOrigin = 'https://checkout.stripe.com',
}) {
  const callStripe = createStripeCaller(secretKey, apiAddress);
  const bindStripe = sendRequest => input =>
    callStripe(stripe => sendRequest(stripe, input));

  return {
    checkoutOrigin,
    createAccount: bindStripe(createAccount),
    createOnboardingUrl: bindStripe(createOnboardingUrl),
    getAccountStatus: bindStripe(getAccountStatus),
    createCheckout: bindStripe(createCheckout),
    getCheckoutState: bindStripe(getCheckoutState),
    expireCheckout: bindStripe(expireCheckout),
    listRefundEvents: bindStripe(listRefundEvents),
    verifyEvent: bindStripe((stripe, {rawBody, signature}) =>
      convertEvent(
        stripe.webhooks.constructEvent(rawBody, signature, webhookSecret),
      ),
    ),
  };
}
