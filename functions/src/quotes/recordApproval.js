import {updateRecord} from '../firestore/records.js';
import {cancelUndeliveredMail} from '../mail/cancelUndeliveredMail.js';

/** Sets the status with `changes`, and cancels emails that request approval. */
export function recordApproval(context, transaction, {quote, changes}) {
  updateRecord(transaction, context.db.doc(`quotes/${quote.id}`), {
    ...changes,
    status: quote.status === 'converted' ? 'converted' : 'approved',
    declinedAt: null,
    declineReason: '',
  });
  cancelUndeliveredMail(context, transaction, {
    table: 'quotes',
    record: quote,
    kinds: ['document'],
  });
}
