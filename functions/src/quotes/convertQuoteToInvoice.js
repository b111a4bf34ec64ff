import {randomUUID} from 'node:crypto';
import {pickFields} from '../../domain/collections.js';
import {addDaysToDate, getLocalDate} from '../../domain/dates/calendar.js';
import {
  createRecord,
  requireRecord,
  updateRecord,
} from '../firestore/records.js';
import {hasLiveInvoice} from '../invoices/hasLiveInvoice.js';
import {assertApproved} from './assertQuoteStatus.js';

const COPIED_FIELDS = [
  'businessId',
  'clientId',
  'lineItems',
  'notes',
  'subtotal',
  'tax',
  'total',
  'taxRatePct',
];

function buildDraftInvoice({clock, member, business}, quote) {
  const createdAt = clock.now();
  const today = getLocalDate(createdAt, business.timeZone);
  return {
    ...pickFields(quote, COPIED_FIELDS),
    quoteId: quote.id,
    workOrderId: quote.workOrderId ?? null,
    dueDate: addDaysToDate(today, business.termsDays),
    reminderDays: business.reminderDays,
    status: 'draft',
    amountPaid: 0,
    ownerId: member.id,
    createdAt,
  };
}

/**
 * Returns the `{invoiceId}` of the quote's invoice. If it has none, creates a
 * draft and links the quote and its work order to it.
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
    const invoice = buildDraftInvoice(context, quote);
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
