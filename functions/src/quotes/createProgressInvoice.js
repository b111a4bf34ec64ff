import {hasFinalDraft} from '../../domain/quotes/billing.js';
import {
  buildPortionLines,
  findPortionIssue,
} from '../../domain/quotes/progressInvoices.js';
import {createRecord, requireRecord} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';
import {assertNoIssue} from '../operations/parseInput.js';
import {assertApproved} from './assertQuoteStatus.js';
import {buildQuoteInvoice, listQuoteInvoices} from './quoteInvoices.js';

/** Creates the draft `invoiceId` for `portion` of the quote, unless it exists. */
export function createProgressInvoice(context, {quoteId, invoiceId, portion}) {
  const {db, business} = context;
  const invoiceRef = db.doc(`invoices/${invoiceId}`);

  return db.runTransaction(async transaction => {
    const [quoteSnapshot, invoiceSnapshot] = await transaction.getAll(
      db.doc(`quotes/${quoteId}`),
      invoiceRef,
    );
    const quote = requireRecord(quoteSnapshot, business.id);
    assertApproved(quote);
    if (invoiceSnapshot.get('quoteId') === quoteId) {
      return {invoiceId};
    }

    const invoices = await listQuoteInvoices(db, transaction, quoteId);
    if (hasFinalDraft(quote, invoices)) {
      throw new OperationError(
        'final-draft-exists',
        `quoteId ${quoteId} has the final draft invoiceId ${quote.invoiceId}`,
      );
    }
    const request = {quote, invoices, portion, business};
    assertNoIssue(findPortionIssue(request));

    const lineItems = buildPortionLines(request);
    const invoice = buildQuoteInvoice(context, quote, {lineItems});
    createRecord(transaction, invoiceRef, invoice);
    return {invoiceId};
  });
}
