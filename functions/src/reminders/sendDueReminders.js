import {
  getNextReminderAt,
  getPostponedReminderAt,
} from '../../domain/reminders/schedule.js';
import {readRecord, updateRecord} from '../firestore/records.js';
import {getParties} from '../issuing/getParties.js';
import {runSendTransaction} from '../issuing/runSendTransaction.js';
import {OperationError} from '../operations/OperationError.js';
import {processDueRecords} from '../scheduled/processDueRecords.js';
import {enqueueReminder} from './enqueueReminder.js';

/** These postpone a reminder by a day. Any other refusal skips it. */
const TEMPORARY_ERROR_CODES = [
  'subscription-inactive',
  'payment-processing',
  'email-limit',
];

function sendDueReminder(context, {id}) {
  const {db, clock} = context;
  const invoiceRef = db.doc(`invoices/${id}`);

  return runSendTransaction(db, async transaction => {
    const now = clock.now();
    const invoice = readRecord(await transaction.get(invoiceRef));
    if (!invoice?.nextReminderAt || invoice.nextReminderAt > now) {
      return;
    }
    const {business, client} = await getParties(context, transaction, invoice);
    try {
      await enqueueReminder(context, transaction, {invoice, client, business});
    } catch (error) {
      if (!(error instanceof OperationError)) {
        throw error;
      }
      const getReminderAt = TEMPORARY_ERROR_CODES.includes(error.code)
        ? getPostponedReminderAt
        : getNextReminderAt;
      updateRecord(transaction, invoiceRef, {
        nextReminderAt: getReminderAt(invoice, {
          now,
          timeZone: business.timeZone,
        }),
      });
    }
  });
}

export function sendDueReminders(context) {
  const lastTasksByBusinessId = new Map();

  // Concurrent transactions of one business abort each other on its mail quota.
  function sendReminderSerially(_, invoice) {
    const {businessId} = invoice;
    const task = Promise.allSettled([
      lastTasksByBusinessId.get(businessId),
    ]).then(() => sendDueReminder(context, invoice));
    lastTasksByBusinessId.set(businessId, task);
    return task;
  }

  return processDueRecords(
    context,
    {table: 'invoices', dueField: 'nextReminderAt'},
    sendReminderSerially,
  );
}
