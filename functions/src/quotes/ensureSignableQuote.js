import {findClientChangeIssue} from '../../domain/quotes/revisions.js';
import {createRecord, updateRecord} from '../firestore/records.js';

/**
 * Returns the reference of the quote that takes a signature for `content`. It
 * restores a deleted draft. If another phone sent the quote to a different client,
 * who now holds its link, it creates a draft with an id that a replay repeats.
 */
export function ensureSignableQuote(
  {db, clock, member, business},
  quoteRef,
  {content, approvedAt},
) {
  return db.runTransaction(async transaction => {
    const quote = (await transaction.get(quoteRef)).data();
    if (quote?.businessId !== business.id) {
      return quoteRef;
    }
    if (quote.deletedAt) {
      updateRecord(transaction, quoteRef, {deletedAt: null});
    }
    if (!findClientChangeIssue(quote, content)) {
      return quoteRef;
    }

    const copyRef = db.doc(`${quoteRef.path}-${approvedAt}`);
    if (!(await transaction.get(copyRef)).exists) {
      createRecord(transaction, copyRef, {
        ...content,
        status: 'draft',
        businessId: business.id,
        ownerId: member.id,
        createdAt: clock.now(),
      });
    }
    return copyRef;
  });
}
