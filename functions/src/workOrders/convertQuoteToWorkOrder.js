import {randomUUID} from 'node:crypto';
import {
  createRecord,
  requireRecord,
  updateRecord,
} from '../firestore/records.js';
import {hasLiveInvoice} from '../invoices/hasLiveInvoice.js';
import {assertApproved} from '../quotes/assertQuoteStatus.js';
import {prepareNewWorkOrder} from './prepareWorkOrder.js';

/**
 * Returns the `{workOrderId}` of the quote's work order. If it has none, creates
 * one from `content` and links the quote and its invoice to it.
 */
export function convertQuoteToWorkOrder(context, {quoteId, ...content}) {
  const {db, clock, business} = context;
  const quoteRef = db.doc(`quotes/${quoteId}`);

  return db.runTransaction(async transaction => {
    const quote = requireRecord(await transaction.get(quoteRef), business.id);
    assertApproved(quote);
    if (quote.workOrderId) {
      return {workOrderId: quote.workOrderId};
    }
    const isInvoiced = await hasLiveInvoice(db, transaction, quote);

    const workOrderId = randomUUID();
    const createdAt = clock.now();
    createRecord(transaction, db.doc(`workOrders/${workOrderId}`), {
      ...prepareNewWorkOrder(context, content, {
        createdAt,
        updatedAt: createdAt,
      }),
      clientId: quote.clientId,
      quoteId,
      invoiceId: isInvoiced ? quote.invoiceId : null,
    });
    updateRecord(transaction, quoteRef, {
      status: 'converted',
      convertedAt: quote.convertedAt ?? createdAt,
      workOrderId,
    });
    if (isInvoiced) {
      const invoiceRef = db.doc(`invoices/${quote.invoiceId}`);
      updateRecord(transaction, invoiceRef, {workOrderId});
    }
    return {workOrderId};
  });
}
