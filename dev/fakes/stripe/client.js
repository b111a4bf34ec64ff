import {createStripeProcessor} from '../../../functions/src/adapters/stripeProcessor.js';
import {FAKE_SECRET_KEY, FAKE_WEBHOOK_SECRET} from './credentials.js';

/** Returns the production adapter, with every request directed to the fake. */
export function createLocalStripeProcessor({host, port}) {
  return createStripeProcessor({
    secretKey: FAKE_SECRET_KEY,
    webhookSecret: FAKE_WEBHOOK_SECRET,
    apiAddress: {protocol: 'http', host, port},
    checkoutOrigin: `http://${host}:${port}`,
  });
}

/** Runs a function of `createActions` in the fake that `paymentProcessor` uses. */
export async function runStripeAction({paymentProcessor}, name, input) {
  const response = await fetch(
    `${paymentProcessor.checkoutOrigin}/actions/${name}`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(input),
      redirect: 'manual',
    },
  );
  if (response.status !== 303) {
    throw new Error(`action ${name} failed: ${await response.text()}`);
  }
}
