import * as logger from 'firebase-functions/logger';
import {readRecords} from '../firestore/records.js';
import {reconcileCheckout} from './reconcileCheckout.js';

/**
 * Reconciles the open checkouts whose `field` equals `id`, after a committed
 * change that may have made them stale. A processor failure does not fail that
 * change: the next poll repeats the attempt.
 */
export async function expireStaleCheckouts(context, field, id) {
  const snapshot = await context.db
    .collection('checkoutSessions')
    .where(field, '==', id)
    .where('status', '==', 'open')
    .get();
  await Promise.all(
    readRecords(snapshot).map(checkout =>
      reconcileCheckout(context, checkout).catch(error =>
        logger.warn(`expiry of checkoutSessions/${checkout.id} failed`, error),
      ),
    ),
  );
}
