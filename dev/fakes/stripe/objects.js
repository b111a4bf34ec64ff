import {randomBytes} from 'node:crypto';
import {sumBy} from '../../../functions/domain/collections.js';
import {SECOND_MS} from '../../../functions/domain/dates/durations.js';

export function createObjectId(prefix) {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

export function getEpochSeconds(epochMs) {
  return Math.floor(epochMs / SECOND_MS);
}

/** The fake answers with `status` and a Stripe error body. */
export function createApiError(status, code, message) {
  return Object.assign(new Error(message), {status, code});
}

export function getSessionStatus(session, clock) {
  const hasExpired = getEpochSeconds(clock.now()) >= session.expires_at;
  return session.status === 'open' && hasExpired ? 'expired' : session.status;
}

export function assertSessionOpen(session, clock) {
  const status = getSessionStatus(session, clock);
  if (status !== 'open') {
    throw createApiError(
      400,
      'invalid_state',
      `This Checkout Session is ${status}.`,
    );
  }
}

export function getRefundedAmount({refunds}, paymentIntentId) {
  const activeRefunds = refunds.filter(
    refund =>
      refund.payment_intent === paymentIntentId && refund.status !== 'failed',
  );
  return sumBy(activeRefunds, refund => refund.amount);
}
