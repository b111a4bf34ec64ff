import {SECOND_MS} from '../../domain/dates/durations.js';

export const REFUND_EVENT_TYPES = [
  'refund.created',
  'refund.updated',
  'refund.failed',
];

export function convertAccountToStatus({closed, configuration}) {
  const status = configuration?.merchant?.capabilities?.card_payments?.status;
  if (closed || status === 'rejected' || status === 'unsupported') {
    return 'restricted';
  }
  return status === 'active' ? 'active' : 'incomplete';
}

/** A `complete` session is unpaid until its PaymentIntent succeeds. */
export function convertSessionToStatus(session) {
  if (session.payment_status === 'paid') {
    return 'paid';
  }
  if (session.status !== 'complete') {
    return session.status;
  }
  const hasFailed = ['requires_payment_method', 'canceled'].includes(
    session.payment_intent.status,
  );
  return hasFailed ? 'failed' : 'processing';
}

/** Returns the refunds that return money, oldest first. */
export function convertRefunds(refunds) {
  return refunds
    .filter(({status}) => status === 'succeeded' || status === 'pending')
    .map(({id, amount, created}) => ({
      id,
      amount,
      refundedAt: created * SECOND_MS,
    }))
    .reverse();
}

/** Keeps only the ids: events arrive out of order, so their state is not used. */
export function convertEvent({type, account = null, data}) {
  return {
    accountId: account,
    checkoutId: type.startsWith('checkout.session.') ? data.object.id : null,
    paymentId: REFUND_EVENT_TYPES.includes(type)
      ? data.object.payment_intent
      : null,
  };
}

export function buildSessionParams({
  invoiceId,
  description,
  currency,
  lineItems,
  feeAmount,
  email,
  successUrl,
  cancelUrl,
}) {
  return {
    mode: 'payment',
    allowed_payment_method_types: ['card'],
    // The client is charged the total that the invoice page shows.
    adaptive_pricing: {enabled: false},
    client_reference_id: invoiceId,
    ...(email && {customer_email: email}),
    line_items: lineItems.map(({name, amount}) => ({
      quantity: 1,
      price_data: {
        currency: currency.toLowerCase(),
        unit_amount: amount,
        product_data: {name},
      },
    })),
    payment_intent_data: {
      description,
      // Stripe rejects an `application_fee_amount` of 0.
      ...(feeAmount > 0 && {application_fee_amount: feeAmount}),
    },
    success_url: successUrl,
    cancel_url: cancelUrl,
  };
}
