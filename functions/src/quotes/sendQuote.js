import {getPublicUrl} from '../../domain/documents/kinds.js';
import {requireRecord, updateRecord} from '../firestore/records.js';
import {enqueueDocumentEmail} from '../issuing/enqueueDocumentEmail.js';
import {runSendTransaction} from '../issuing/runSendTransaction.js';
import {assertAwaitingReply, assertNotApproved} from './assertQuoteStatus.js';
import {preparePublication} from './preparePublication.js';

function getRevisionChanges(quote, revisedAt) {
  return {
    status: 'sent',
    revision: quote.revision + 1,
    revisedAt,
    pendingRevision: null,
    viewedAt: null,
    declinedAt: null,
    declineReason: '',
  };
}

/**
 * Issues a draft, publishes the `pendingRevision` of an issued quote, or resends
 * its link. Returns `{number, publicUrl}`.
 */
export function sendQuote(
  context,
  {quoteId, requestId, delivery, expectedContent},
) {
  const {db, clock, config, member} = context;
  const kind = 'quote';
  const quoteRef = db.doc(`quotes/${quoteId}`);

  return runSendTransaction(db, async transaction => {
    const quote = requireRecord(
      await transaction.get(quoteRef),
      member.businessId,
    );
    assertNotApproved(quote);
    const {pendingRevision} = quote;
    const {business, client, changes, businessChanges} =
      await preparePublication(context, transaction, {
        quote,
        edits: pendingRevision,
        expectedContent,
      });
    const time = clock.now();
    const quoteChanges = {
      ...changes,
      ...(pendingRevision && getRevisionChanges(quote, time)),
    };
    const document = {...quote, ...quoteChanges};
    assertAwaitingReply(document, {time, timeZone: business.timeZone});

    if (delivery === 'email') {
      const email = {kind, document, business, client, requestId};
      await enqueueDocumentEmail(context, transaction, email);
    }
    if (businessChanges) {
      const businessRef = db.doc(`businesses/${business.id}`);
      updateRecord(transaction, businessRef, businessChanges);
    }
    updateRecord(transaction, quoteRef, quoteChanges);

    const {number, publicToken} = document;
    return {
      number,
      publicUrl: getPublicUrl({serverUrl: config.serverUrl, kind, publicToken}),
    };
  });
}
