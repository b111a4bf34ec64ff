import {readRecords} from '../firestore/records.js';
import {getCheckout} from './checkoutRecords.js';
import {reconcileCheckout} from './reconcileCheckout.js';

async function findCheckout(db, {checkoutId, paymentId}) {
  if (!paymentId) {
    return checkoutId && getCheckout(db, checkoutId);
  }
  const [checkout] = readRecords(
    await db
      .collection('checkoutSessions')
      .where('paymentId', '==', paymentId)
      .get(),
  );
  return checkout;
}

/**
 * Ignores an event about anything that this server did not create on that
 * account. A refund that precedes its payment is recorded with the payment.
 */
export async function handleProcessorEvent(context, event) {
  const checkout = await findCheckout(context.db, event);
  if (checkout && checkout.accountId === event.accountId) {
    await reconcileCheckout(context, checkout);
  }
}
