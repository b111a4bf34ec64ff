import {getPublicUrl} from '../../domain/documents/kinds.js';
import {updateRecord} from '../firestore/records.js';
import {enqueueDocumentEmail} from '../issuing/enqueueDocumentEmail.js';
import {getParties} from '../issuing/getParties.js';
import {prepareFirstSend} from '../issuing/prepareFirstSend.js';
import {runSendTransaction} from '../issuing/runSendTransaction.js';
import {verifyContent} from '../issuing/verifyContent.js';
import {assertNoBillingConflict} from '../quotes/assertNoBillingConflict.js';
import {assertNotVoid} from './assertNotVoid.js';
import {getInvoiceWithPayments} from './getInvoiceWithPayments.js';
import {updateInvoice} from './updateInvoice.js';

/** Issues a draft, or resends an issued invoice. Returns `{number, publicUrl}`. */
export function sendInvoice(
  context,
  {invoiceId, requestId, delivery, expectedContent},
) {
  const {db, config} = context;
  const kind = 'invoice';

  return runSendTransaction(db, async transaction => {
    const {invoice, payments} = await getInvoiceWithPayments(
      context,
      transaction,
      invoiceId,
    );
    assertNotVoid(invoice);
    const {business, client} = await getParties(context, transaction, invoice);
    const records = {kind, document: invoice, business, client};
    const content = verifyContent({...records, expectedContent});
    await assertNoBillingConflict(context, transaction, invoice);

    const firstSend =
      invoice.status === 'draft'
        ? await prepareFirstSend(context, records)
        : null;
    const changes = {...content, ...firstSend?.documentChanges};
    const document = {...invoice, ...changes};

    if (delivery === 'email') {
      await enqueueDocumentEmail(context, transaction, {
        ...records,
        document,
        requestId,
      });
    }
    if (firstSend) {
      const businessRef = db.doc(`businesses/${business.id}`);
      updateRecord(transaction, businessRef, firstSend.businessChanges);
      updateInvoice(context, transaction, {invoice, payments, changes});
    }

    const {number, publicToken} = document;
    return {
      number,
      publicUrl: getPublicUrl({serverUrl: config.serverUrl, kind, publicToken}),
    };
  });
}
