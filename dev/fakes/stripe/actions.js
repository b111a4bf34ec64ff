import {
  assertSessionOpen,
  createApiError,
  createObjectId,
  getEpochSeconds,
  getRefundedAmount,
} from './objects.js';
import {createWebhooks} from './webhooks.js';

/**
 * Returns what a client, a business or Stripe itself does outside the API. Each
 * action resolves after its webhooks are answered.
 */
export function createActions(fake) {
  const {state, switches, clock} = fake;
  const {emitEvent, releaseEvents} = createWebhooks(fake);

  function setIntentStatus(session, status) {
    state.paymentIntents[session.payment_intent].status = status;
    session.payment_status = status === 'succeeded' ? 'paid' : 'unpaid';
  }

  return {
    /** `mode` is `up`, `down` or `dropNextResponse`. */
    setApiMode({mode}) {
      switches.apiMode = mode;
    },

    /** `mode` is a key of DELIVERY_COUNTS. */
    async setWebhookMode({mode}) {
      switches.webhookMode = mode;
      await releaseEvents();
    },

    /** `status` is that of the `card_payments` capability, or `revoked`. */
    setAccountStatus({accountId, status}) {
      state.accounts[accountId].status = status;
    },

    /** `status` is `succeeded` or `processing`. */
    async payCheckout({sessionId, status = 'succeeded', paidAt = clock.now()}) {
      const session = state.sessions[sessionId];
      assertSessionOpen(session, clock);
      const id = createObjectId('pi');
      state.paymentIntents[id] = {id, created: getEpochSeconds(paidAt)};
      Object.assign(session, {
        status: 'complete',
        payment_intent: id,
        customer_details: {
          email: session.customer_email ?? 'payer@example.com',
        },
      });
      setIntentStatus(session, status);
      await emitEvent('checkout.session.completed', session);
    },

    /** Ends a `processing` payment as `succeeded` or `requires_payment_method`. */
    async completePayment({sessionId, status}) {
      const session = state.sessions[sessionId];
      setIntentStatus(session, status);
      const result = status === 'succeeded' ? 'succeeded' : 'failed';
      await emitEvent(`checkout.session.async_payment_${result}`, session);
    },

    /** `amount` defaults to all that has not been refunded. */
    async refundPayment({sessionId, amount}) {
      const session = state.sessions[sessionId];
      const refundableAmount =
        session.amount_total - getRefundedAmount(state, session.payment_intent);
      const refund = {
        id: createObjectId('re'),
        object: 'refund',
        account: session.account,
        payment_intent: session.payment_intent,
        amount: Number(amount ?? refundableAmount),
        status: 'succeeded',
        created: getEpochSeconds(clock.now()),
      };
      if (refund.amount < 1 || refund.amount > refundableAmount) {
        throw createApiError(
          400,
          'invalid_amount',
          `The refundable amount is ${refundableAmount}.`,
        );
      }
      state.refunds.push(refund);
      await emitEvent('refund.created', refund);
    },

    async failRefund({refundId}) {
      const refund = state.refunds.find(({id}) => id === refundId);
      refund.status = 'failed';
      await emitEvent('refund.failed', refund);
    },
  };
}
