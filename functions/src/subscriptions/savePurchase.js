import {createHash} from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import {DAY_MS} from '../../domain/dates/durations.js';
import {
  grantsAccess,
  hasEnded,
  summarizePurchases,
} from '../../domain/subscriptions/status.js';
import {readRecord, readRecords, updateRecord} from '../firestore/records.js';

/** A Play purchase token can exceed the length limit of a document id. */
function getPurchaseRef(db, store, storePurchaseId) {
  const hash = createHash('sha256').update(storePurchaseId).digest('hex');
  return db.doc(`purchases/${store}-${hash}`);
}

function getNextCheckAt(verification, now) {
  if (hasEnded(verification)) {
    return null;
  }
  if (verification.needsAcknowledgement || verification.state === 'pending') {
    return now;
  }
  // The daily check detects a refund, a cancellation or a recovered payment.
  return grantsAccess(verification)
    ? Math.min(verification.expiresAt, now + DAY_MS)
    : now + DAY_MS;
}

async function findExistingBusinessIds(db, transaction, businessIds) {
  const snapshots = await transaction.getAll(
    ...businessIds.filter(Boolean).map(id => db.doc(`businesses/${id}`)),
  );
  return snapshots.filter(readRecord).map(snapshot => snapshot.id);
}

/** Recalculates the subscription of each business as if `purchase` were stored. */
async function updateSubscriptions(db, transaction, businessIds, purchase) {
  const storedPurchases = readRecords(
    await transaction.get(
      db.collection('purchases').where('businessId', 'in', businessIds),
    ),
  );
  const purchases = [
    ...storedPurchases.filter(({id}) => id !== purchase.id),
    purchase,
  ];
  for (const id of new Set(businessIds)) {
    updateRecord(
      transaction,
      db.doc(`businesses/${id}`),
      summarizePurchases(purchases.filter(({businessId}) => businessId === id)),
    );
  }
}

function bindPurchase({db, clock}, claim, verification) {
  const {storePurchaseId, state, expiresAt, autoRenews} = verification;
  const purchaseRef = getPurchaseRef(db, claim.store, storePurchaseId);

  return db.runTransaction(async transaction => {
    const stored = readRecord(await transaction.get(purchaseRef));
    // In order of precedence. The business named at checkout comes first,
    // because Apple reuses `storePurchaseId` when an account subscribes again.
    const candidateIds = await findExistingBusinessIds(db, transaction, [
      verification.businessId,
      stored?.businessId,
      claim.businessId,
    ]);
    const [businessId] = candidateIds;
    if (!businessId) {
      transaction.delete(purchaseRef);
      return null;
    }

    const fields = {
      businessId,
      store: claim.store,
      token: claim.token,
      storePurchaseId,
      state,
      expiresAt,
      autoRenews,
      nextCheckAt: getNextCheckAt(verification, clock.now()),
    };
    const affectedIds = candidateIds.filter(
      id => id === businessId || id === stored?.businessId,
    );
    await updateSubscriptions(db, transaction, affectedIds, {
      ...fields,
      id: purchaseRef.id,
    });
    transaction.set(purchaseRef, fields);
    return businessId;
  });
}

/**
 * Stores the store's `verification` of `claim` (`{store, token, businessId}`)
 * and updates `subscriptionActive`. Returns the id of the one business that
 * the purchase is bound to, which can differ from `claim.businessId`.
 */
export async function savePurchase(context, claim, verification) {
  const businessId = await bindPurchase(context, claim, verification);
  if (businessId && verification.needsAcknowledgement) {
    // After a failure the purchase is due, so the next scheduled run retries.
    await context.purchaseVerifiers[claim.store]
      .acknowledgePurchase(claim.token)
      .catch(error =>
        logger.error(
          `acknowledgement failed for businessId ${businessId}`,
          error,
        ),
      );
  }
  return businessId;
}
