import {readRecord} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';
import {assertAwaitingReply} from './assertQuoteStatus.js';

/**
 * Calls `writeReply(transaction, quote)` if the quote awaits a reply to
 * `revision`. A reply for which `isRepeated(quote)` is true succeeds without a
 * write, as after a lost response.
 */
export function runReplyTransaction(
  {db, clock},
  {quoteId, revision, isRepeated, writeReply},
) {
  return db.runTransaction(async transaction => {
    const quote = readRecord(
      await transaction.get(db.doc(`quotes/${quoteId}`)),
    );
    if (revision !== quote.revision) {
      throw new OperationError(
        'quote-revised',
        `revision of quoteId ${quoteId} is ${quote.revision}, received ${revision}`,
      );
    }
    if (isRepeated(quote)) {
      return;
    }
    // Read outside the transaction, so that a reply never locks the counters.
    const {timeZone} = readRecord(
      await db.doc(`businesses/${quote.businessId}`).get(),
    );
    assertAwaitingReply(quote, {time: clock.now(), timeZone});
    await writeReply(transaction, quote);
  });
}
