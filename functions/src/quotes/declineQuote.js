import {updateRecord} from '../firestore/records.js';
import {runReplyTransaction} from './runReplyTransaction.js';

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
