import {MINUTE_MS} from '../../domain/dates/durations.js';
import {queryByBusiness} from '../firestore/records.js';

/** The documents that grant access: memberships, invites and export links. */
const ACCESS_COLLECTIONS = ['members', 'invites', 'archiveJobs'];

/** Longer than a function can run, so no request writes after the final pass. */
export const FINAL_PASS_DELAY_MS = 15 * MINUTE_MS;

/**
 * Ends all access in `transaction`, and queues the job that deletes the rest.
 * Without the business document, a client link answers 404 and another business
 * can claim the purchase.
 */
export async function startBusinessDeletion(
  {db, clock},
  transaction,
  businessId,
) {
  const snapshots = await Promise.all(
    ACCESS_COLLECTIONS.map(collection =>
      transaction.get(queryByBusiness(db, collection, businessId).select()),
    ),
  );
  for (const {ref} of snapshots.flatMap(({docs}) => docs)) {
    transaction.delete(ref);
  }
  transaction.delete(db.doc(`businesses/${businessId}`));
  transaction.create(db.doc(`businessDeletions/${businessId}`), {
    requestedAt: clock.now(),
    finalPassAt: clock.now() + FINAL_PASS_DELAY_MS,
  });
}
