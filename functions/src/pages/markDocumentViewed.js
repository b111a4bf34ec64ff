import {DOCUMENT_KINDS} from '../../domain/documents/kinds.js';
import {readRecord, updateRecord} from '../firestore/records.js';

/** A revised quote is `sent` again; an invoice with a deposit never is. */
export function isAwaitingView({status, viewedAt}) {
  return status === 'sent' || !viewedAt;
}

export function markDocumentViewed({db, clock}, {kind, documentId}) {
  const ref = db.doc(`${DOCUMENT_KINDS[kind].table}/${documentId}`);
  return db.runTransaction(async transaction => {
    const document = readRecord(await transaction.get(ref));
    if (isAwaitingView(document)) {
      updateRecord(transaction, ref, {
        viewedAt: clock.now(),
        status: document.status === 'sent' ? 'viewed' : document.status,
      });
    }
  });
}
