import {randomUUID} from 'node:crypto';
import {isDraft, listProgressInvoices} from '../../domain/quotes/billing.js';
import {applyDeductions} from '../../domain/quotes/deductions.js';
import {
  createRecord,
  requireRecord,
  updateRecord,
} from '../firestore/records.js';
import {hasLiveInvoice} from '../invoices/hasLiveInvoice.js';
import {OperationError} from '../operations/OperationError.js';
import {assertApproved} from './assertQuoteStatus.js';
import {buildQuoteInvoice, listQuoteInvoices} from './quoteInvoices.js';

function buildFinalInvoice(context, quote, invoices) {
  const progressInvoices = listProgressInvoices(quote, invoices);
  // A draft has no number to print, and its amount can still change.
  const draft = progressInvoices.find(isDraft);
  if (draft) {
    throw new OperationError(
      'progress-draft-unsent',
      `invoiceId ${draft.id} of quoteId ${quote.id} is a draft`,
    );
  }
  return buildQuoteInvoice(context, quote, {
    lineItems: applyDeductions(quote.lineItems, progressInvoices),
    notes: quote.notes,
    workOrderId: quote.workOrderId,
  });
}

/**
 * Returns the `{invoiceId}` of the quote's final invoice. If it has none,
 * creates a draft and links the quote and its work order to it.
 */
export function convertQuoteToInvoice(context, {quoteId}) {
  const {db, business} = context;
  const quoteRef = db.doc(`quotes/${quoteId}`);

  return db.runTransaction(async transaction => {
    const quote = requireRecord(await transaction.get(quoteRef), business.id);
    assertApproved(quote);
    if (await hasLiveInvoice(db, transaction, quote)) {
      return {invoiceId: quote.invoiceId};
    }

    const invoiceId = randomUUID();
    const invoices = await listQuoteInvoices(db, transaction, quoteId);
    const invoice = buildFinalInvoice(context, quote, invoices);
    createRecord(transaction, db.doc(`invoices/${invoiceId}`), invoice);
    updateRecord(transaction, quoteRef, {
      status: 'converted',
      convertedAt: quote.convertedAt ?? invoice.createdAt,
      invoiceId,
    });
    if (quote.workOrderId) {
      const workOrderRef = db.doc(`workOrders/${quote.workOrderId}`);
      updateRecord(transaction, workOrderRef, {invoiceId});
    }
    return {invoiceId};
  });
}
