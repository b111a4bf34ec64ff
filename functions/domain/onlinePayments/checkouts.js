import {calculateOnlineCharge} from './charge.js';

/** A checkout's status only moves to a higher rank. */
const STATUS_RANKS = {open: 0, processing: 1, expired: 2, failed: 2, paid: 3};

export const PENDING_CHECKOUT_STATUSES = ['open', 'processing'];

/** True while `checkout`, which may be absent, can still produce a payment. */
export function isCheckoutPending(checkout) {
  return PENDING_CHECKOUT_STATUSES.includes(checkout?.status);
}

/** True if `checkout` charges other amounts, or another account, than a new one would. */
export function isCheckoutStale(checkout, {invoice, business}) {
  const charge = calculateOnlineCharge(invoice, business);
  return (
    checkout.accountId !== business.processorAccountId ||
    checkout.amount !== charge?.amount ||
    checkout.feeAmount !== charge.feeAmount
  );
}

/** True if the stored `checkout` reflects a later processor response than `state`. */
export function isCheckoutStateOutdated(state, checkout) {
  return state.status === checkout.status
    ? state.fetchedAt < checkout.fetchedAt
    : STATUS_RANKS[state.status] < STATUS_RANKS[checkout.status];
}
