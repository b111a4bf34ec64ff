import {storeSignature} from '../files/storeSignature.js';
import {readRecord, updateRecord} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';
import {assertAwaitingReply} from './assertQuoteStatus.js';
import {recordApproval} from './recordApproval.js';

/**
 * Calls `writeReply(transaction, quote)` if the quote awaits a reply to
 * `revision`. A reply for which `isRepeated(quote)` is true succeeds without a
 * write, as after a lost response.
 */
function runReplyTransaction(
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

export function approveQuote(context, {quoteId, revision, name, signature}) {
  const {db, clock} = context;
  return runReplyTransaction(context, {
    quoteId,
    revision,
    isRepeated: quote => quote.approvedName === name,
    writeReply: async (transaction, quote) => {
      const approvalSignatureUrl = await storeSignature(db, transaction, {
        signature,
        businessId: quote.businessId,
        scope: 'owner',
      });
      recordApproval(context, transaction, {
        quote,
        changes: {
          approvalMethod: 'link',
          approvedAt: clock.now(),
          approvedName: name,
          approvalSignatureUrl,
        },
      });
    },
  });
}

export function declineQuote(context, {quoteId, revision, reason}) {
  const {db, clock} = context;
  return runReplyTransaction(context, {
    quoteId,
    revision,
    isRepeated: quote => quote.declineReason === reason,
    writeReply: transaction =>
      updateRecord(transaction, db.doc(`quotes/${quoteId}`), {
        status: 'declined',
        declinedAt: clock.now(),
        declineReason: reason,
      }),
  });
}
