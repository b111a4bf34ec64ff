import {
  createLocalStripeProcessor,
  runStripeAction,
} from '~dev/fakes/stripe/client';
import {startFakeStripe} from '~dev/fakes/stripe/server';
import {createInvoiceFixture, createSentInvoice} from './invoices';
import {
  createTestContext,
  getTestRecord,
  listTestRecords,
  runOperationAs,
  startHttpServer,
} from './server';
import {registerCleanup} from './server/cleanup';

export function runOwnerOperation({context, owner}, name, input) {
  return runOperationAs(context, owner, name, input);
}

export function reloadBusiness({context, business}) {
  return getTestRecord(context, 'businesses', business.id);
}

export function listPayments({context, business}) {
  return listTestRecords(context, 'payments', business.id);
}

export function getInvoiceUrl({context}, invoice) {
  return `${context.config.serverUrl}/i/${invoice.publicToken}`;
}

/** An invoice fixture with an HTTP server and a `stripe` fake of its own. */
export async function createStripeFixture(businessOverrides) {
  const host = '127.0.0.1';
  const context = createTestContext();
  const getWebhookUrl = () => `${context.config.serverUrl}/stripe/webhook`;
  const stripe = await startFakeStripe({
    host,
    port: 0,
    clock: context.clock,
    getWebhookUrl,
  });
  registerCleanup(stripe.stop);
  context.paymentProcessor = createLocalStripeProcessor({
    host,
    port: stripe.port,
  });
  await startHttpServer(context);
  const fixture = await createInvoiceFixture(businessOverrides, context);
  return {...fixture, stripe, webhookUrl: getWebhookUrl()};
}

/** Completes onboarding, and returns the account's id. */
export async function connectTestAccount(fixture) {
  await runOwnerOperation(fixture, 'connectProcessor');
  const {processorAccountId: accountId} = await reloadBusiness(fixture);
  await runStripeAction(fixture.context, 'setAccountStatus', {
    accountId,
    status: 'active',
  });
  await runOwnerOperation(fixture, 'refreshProcessorStatus');
  return accountId;
}

/** Adds an active `accountId`, the client fee, and a sent `invoice` of 20000 at `url`. */
export async function createPayableInvoice(invoiceOverrides) {
  const fixture = await createStripeFixture({
    clientFeeEnabled: true,
    paymentInstructions: 'Checks payable to Reyes Plumbing.',
  });
  const accountId = await connectTestAccount(fixture);
  const invoice = await createSentInvoice(fixture, invoiceOverrides);
  return {...fixture, accountId, invoice, url: getInvoiceUrl(fixture, invoice)};
}

/** Submits the Pay form, and returns the URL that it redirects to. */
export async function submitPayForm({url}, expectedTotal = 20100) {
  const response = await fetch(`${url}/checkout`, {
    method: 'POST',
    body: new URLSearchParams({expectedTotal}),
    redirect: 'manual',
  });
  return response.headers.get('Location');
}

/** Adds the fake's open `session` and its `sessionId`. */
export async function createOpenCheckout({webhookMode = 'deliver'} = {}) {
  const fixture = await createPayableInvoice();
  await submitPayForm(fixture);
  await fixture.stripe.actions.setWebhookMode({mode: webhookMode});
  const [session] = Object.values(fixture.stripe.state.sessions);
  return {...fixture, session, sessionId: session.id};
}

/** Runs an action of the fake on the fixture's session. */
export function runSessionAction({stripe, sessionId}, name, input) {
  return stripe.actions[name]({sessionId, ...input});
}
