import * as logger from 'firebase-functions/logger';
import {SECOND_MS} from '../../domain/dates/durations.js';
import {OperationError} from '../operations/OperationError.js';

// A client waits for these requests, and the SDK's default timeout is 80 s. The
// SDK repeats a request with the idempotency key of its first attempt.
const CLIENT_OPTIONS = {
  timeout: 8 * SECOND_MS,
  maxNetworkRetries: 1,
  telemetry: false,
};

const ERROR_CODES = {
  StripeInvalidRequestError: 'processor-rejected',
  StripePermissionError: 'processor-access-denied',
  StripeSignatureVerificationError: 'invalid-input',
};

/**
 * Returns `callStripe(sendRequest)`, which passes the SDK to `sendRequest` and
 * converts the SDK's errors to OperationErrors.
 */
export function createStripeCaller(secretKey, apiAddress) {
  let stripe;
  return async function callStripe(sendRequest) {
    // Imported on first use, which keeps the SDK out of every cold start.
    const {default: Stripe} = await import('stripe');
    stripe ??= new Stripe(secretKey, {...CLIENT_OPTIONS, ...apiAddress});
    try {
      return await sendRequest(stripe);
    } catch (error) {
      if (!(error instanceof Stripe.errors.StripeError)) {
        throw error;
      }
      // `message` is `raw.message` prefixed with the request id.
      const {type, message, raw} = error;
      logger.error(`Stripe call failed with ${type}: ${message}`);
      const code = ERROR_CODES[type] ?? 'processor-unavailable';
      // The message of an authentication or permission error quotes the API key.
      const details =
        code === 'processor-rejected' ? {reason: raw.message} : {};
      throw new OperationError(
        code,
        `Stripe call failed with ${type}`,
        details,
      );
    }
  };
}
