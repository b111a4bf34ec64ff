import {findLimitIssue} from '../../domain/documents/validation.js';
import {getNextReminderAt} from '../../domain/reminders/schedule.js';
import {invoiceSchema} from '../../domain/schemas/document.js';
import {cancelUndeliveredMail} from '../mail/cancelUndeliveredMail.js';
import {OperationError} from '../operations/OperationError.js';
import {applyContentOp} from '../sync/applyContentOp.js';
import {findChangedField} from '../sync/findChangedField.js';
import {assertNotVoid} from './assertNotVoid.js';

function assertDraftEditable(invoice, changes) {
  if (changes.deletedAt !== undefined && invoice.amountPaid > 0) {
    throw new OperationError(
      'draft-has-payments',
      `invoiceId ${invoice.id} has amountPaid ${invoice.amountPaid}`,
    );
  }
}

/** An issued invoice accepts only `dueDate` and `reminderDays`, while it is unpaid. */
function assertIssuedEditable(
  invoice,
  {dueDate, reminderDays, updatedAt, ...changes},
) {
  assertNotVoid(invoice);
  if (invoice.status === 'paid') {
    throw new OperationError('invoice-paid', `invoiceId ${invoice.id} is paid`);
  }
  const readOnlyField = findChangedField(invoice, changes);
  if (readOnlyField) {
    throw new OperationError(
      'invoice-sent',
      `field ${readOnlyField} of sent invoiceId ${invoice.id} is read-only`,
    );
  }
}

function prepareIssuedUpdate(context, transaction, {invoice, changes}) {
  const {clock, business} = context;
  assertIssuedEditable(invoice, changes);
  // An undelivered reminder follows the previous `dueDate` and `reminderDays`.
  cancelUndeliveredMail(context, transaction, {
    table: 'invoices',
    record: invoice,
    kinds: ['reminder'],
  });
  return {
    nextReminderAt: getNextReminderAt(
      {...invoice, ...changes},
      {now: clock.now(), timeZone: business.timeZone},
    ),
  };
}

export function applyInvoiceOp(context, syncOp) {
  return applyContentOp(context, syncOp, {
    schema: invoiceSchema,
    initialFields: {status: 'draft', amountPaid: 0},
    findIssue: invoice => findLimitIssue(invoice, context.business),
    prepareUpdate: (invoice, changes, transaction) =>
      invoice.status === 'draft'
        ? assertDraftEditable(invoice, changes)
        : prepareIssuedUpdate(context, transaction, {invoice, changes}),
  });
}
