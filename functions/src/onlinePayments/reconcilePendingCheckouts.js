import * as logger from 'firebase-functions/logger';
import {PENDING_CHECKOUT_STATUSES} from '../../domain/onlinePayments/checkouts.js';
import {queryByBusiness, readRecords} from '../firestore/records.js';
import {reconcileCheckout} from './reconcileCheckout.js';

/**
 * Reconciles the pending checkouts of the business, or only of its `invoiceId`.
 * Before an owner's action this records an unreported payment; after one it
 * expires the stale checkouts. A failure is only logged: the next poll retries.
 */
export async function reconcilePendingCheckouts(context, invoiceId) {
  const {db, business} = context;
  const businessQuery = queryByBusiness(
    db,
    'checkoutSessions',
    business.id,
  ).where('status', 'in', PENDING_CHECKOUT_STATUSES);
  const query = invoiceId
    ? businessQuery.where('invoiceId', '==', invoiceId)
    : businessQuery;

  await Promise.all(
    readRecords(await query.get()).map(checkout =>
      reconcileCheckout(context, checkout).catch(error =>
        logger.warn(
          `reconciliation of checkoutSessions/${checkout.id} failed`,
          error,
        ),
      ),
    ),
  );
}
