import {isCheckoutPending} from '../../domain/onlinePayments/checkouts.js';
import {getCheckout} from './checkoutRecords.js';
import {reconcileCheckout} from './reconcileCheckout.js';

/** Reconciles the pending checkout of `invoice`, if it has one. */
export async function reconcileInvoice(context, {checkout}) {
  if (isCheckoutPending(checkout)) {
    await reconcileCheckout(
      context,
      await getCheckout(context.db, checkout.id),
    );
  }
}
