import {isDraft} from '../../domain/quotes/billing.js';
import {findBillingConflict} from '../../domain/quotes/billingConflicts.js';
import {requireRecord} from '../firestore/records.js';
import {OperationError} from '../operations/OperationError.js';
import {listQuoteInvoices} from './quoteInvoices.js';

/** Throws if `invoice` is a draft that conflicts with its quote's other invoices. */
export async function assertNoBillingConflict(
  {db, business},
  transaction,
  invoice,
) {
  const {quoteId} = invoice;
  if (!quoteId || !isDraft(invoice)) {
    return;
  }
  const quote = requireRecord(
    await transaction.get(db.doc(`quotes/${quoteId}`)),
    business.id,
  );
  const invoices = await listQuoteInvoices(db, transaction, quoteId);
  const conflict = findBillingConflict({invoice, quote, invoices, business});
  if (conflict) {
    throw new OperationError(
      conflict.code,
      `invoiceId ${invoice.id} conflicts with the invoices of quoteId ${quoteId}`,
      conflict.details,
    );
  }
}
