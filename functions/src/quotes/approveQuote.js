import {storeSignature} from '../files/storeSignature.js';
import {recordApproval} from './recordApproval.js';
import {runReplyTransaction} from './runReplyTransaction.js';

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
