import {calculatePaymentFields} from '../../domain/invoices/payments.js';
import {isInvoiceUnpaid} from '../../domain/invoices/status.js';
import {getNextReminderAt} from '../../domain/reminders/schedule.js';
import {updateRecord} from '../firestore/records.js';
import {cancelUndeliveredMail} from '../mail/cancelUndeliveredMail.js';

function isPaidOrVoid({status}) {
  return status === 'paid' || status === 'void';
}

/**
 * The only function that changes `amountPaid`. Writes `changes` and the fields
 * that follow from them and from `payments`, which must list every active
 * payment of the invoice as of the commit.
 */
export function updateInvoice(
  context,
  transaction,
  {invoice, payments, changes},
) {
  const {db, clock, business} = context;
  const now = clock.now();
  const fields = {
    ...changes,
    ...calculatePaymentFields({...invoice, ...changes}, payments),
  };
  const updatedInvoice = {...invoice, ...fields};

  // A part payment keeps the queued reminder, which may be due already.
  if (!isInvoiceUnpaid(invoice) || !isInvoiceUnpaid(updatedInvoice)) {
    fields.nextReminderAt = getNextReminderAt(updatedInvoice, {
      now,
      timeZone: business.timeZone,
    });
  }
  if (isPaidOrVoid(invoice) || isPaidOrVoid(updatedInvoice)) {
    fields.archiveDueAt = now;
  }
  updateRecord(transaction, db.doc(`invoices/${invoice.id}`), fields);

  // An undelivered reminder states the previous balance.
  if (fields.status === 'void' || fields.amountPaid !== invoice.amountPaid) {
    cancelUndeliveredMail(context, transaction, {
      table: 'invoices',
      record: invoice,
      kinds: fields.status === 'void' ? ['document', 'reminder'] : ['reminder'],
    });
  }
}
