import {isDeepStrictEqual} from 'node:util';
import {
  isCheckoutPending,
  isCheckoutStale,
  isCheckoutStateOutdated,
} from '../../domain/onlinePayments/checkouts.js';
import {allocateRefunds} from '../../domain/onlinePayments/refunds.js';
import {readRecord, updateRecord} from '../firestore/records.js';
import {getInvoiceWithPayments} from '../invoices/getInvoiceWithPayments.js';
import {catchAccessDenied} from './catchAccessDenied.js';
import {getCheckoutRef, getInvoiceAndBusiness} from './checkoutRecords.js';
import {recordOnlinePayment} from './recordOnlinePayment.js';

/** A former account that is out of reach must not block a new checkout. */
async function fetchCheckoutState(paymentProcessor, checkout, business) {
  const request = paymentProcessor.getCheckoutState(checkout);
  if (checkout.accountId === business.processorAccountId) {
    return request;
  }
  return (
    (await catchAccessDenied(request)) ?? {status: 'expired', payment: null}
  );
}

async function applyCheckoutState(context, transaction, {checkoutId, state}) {
  const {db} = context;
  const checkoutRef = getCheckoutRef(db, checkoutId);
  const checkout = readRecord(await transaction.get(checkoutRef));
  if (isCheckoutStateOutdated(state, checkout)) {
    return;
  }
  const {invoice, payments} = await getInvoiceWithPayments(
    context,
    transaction,
    checkout.invoiceId,
  );
  const {status, payment, fetchedAt} = state;

  if (payment) {
    const {amount, feeAmount} = checkout;
    const refunds = allocateRefunds(payment.refunds, amount);
    const storedPayment = payments.find(({id}) => id === payment.id);
    if (!storedPayment) {
      await recordOnlinePayment(context, transaction, {
        invoice,
        payments,
        payment: {...payment, amount, feeAmount, refunds},
      });
    } else if (!isDeepStrictEqual(storedPayment.refunds, refunds)) {
      updateRecord(transaction, db.doc(`payments/${payment.id}`), {refunds});
    }
  }
  transaction.update(checkoutRef, {
    status,
    fetchedAt,
    paymentId: payment?.id ?? null,
    nextPollAt: isCheckoutPending(state) ? checkout.nextPollAt : null,
  });
  if (invoice.checkout.id === checkoutId && status !== checkout.status) {
    updateRecord(transaction, db.doc(`invoices/${invoice.id}`), {
      checkout: {id: checkoutId, status},
    });
  }
}

/**
 * Copies the processor's current state of `checkout` to Firestore: its status,
 * its payment and that payment's refunds. An open checkout that is stale is
 * expired. Repeated and concurrent calls record one Payment.
 */
export async function reconcileCheckout(context, checkout) {
  const {db, clock, paymentProcessor} = context;
  const {invoice, business} = await getInvoiceAndBusiness(db, checkout);
  // A deleted business's checkouts remain until `runBusinessDeletion` ends.
  if (!business) {
    return;
  }
  const fetchedAt = clock.now();
  let state = await fetchCheckoutState(paymentProcessor, checkout, business);
  if (state.status === 'open') {
    if (!isCheckoutStale(checkout, {invoice, business})) {
      return;
    }
    state = await paymentProcessor.expireCheckout(checkout);
  }
  await db.runTransaction(transaction =>
    applyCheckoutState({...context, business}, transaction, {
      checkoutId: checkout.id,
      state: {...state, fetchedAt},
    }),
  );
}
