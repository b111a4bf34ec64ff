import {getLocalDate} from '../../domain/dates/calendar.js';
import {findReminderBlocker} from '../../domain/reminders/eligibility.js';
import {getNextReminderAt} from '../../domain/reminders/schedule.js';
import {renderReminderEmail} from '../emails/renderReminderEmail.js';
import {updateRecord} from '../firestore/records.js';
import {enqueueMail} from '../mail/enqueueMail.js';
import {OperationError} from '../operations/OperationError.js';

/**
 * Queues a reminder for `invoice`, which `transaction` has read, and schedules
 * the next one. An OperationError is thrown before the first write.
 */
export async function enqueueReminder(
  context,
  transaction,
  {invoice, client, business},
) {
  const {db, clock, config} = context;
  const now = clock.now();
  const errorCode = findReminderBlocker({invoice, client, business}, now);
  if (errorCode) {
    throw new OperationError(
      errorCode,
      `invoiceId ${invoice.id} cannot be reminded: ${errorCode}`,
    );
  }

  const {timeZone} = business;
  const today = getLocalDate(now, timeZone);
  const email = renderReminderEmail({
    invoice,
    business,
    today,
    serverUrl: config.serverUrl,
  });
  await enqueueMail(context, transaction, {
    id: `${invoice.id}_reminder_${today}`,
    kind: 'reminder',
    business,
    table: 'invoices',
    record: invoice,
    message: {...email, to: client.email},
  });
  updateRecord(transaction, db.doc(`invoices/${invoice.id}`), {
    lastReminderAt: now,
    nextReminderAt: getNextReminderAt(
      {...invoice, lastReminderAt: now},
      {now, timeZone},
    ),
  });
}
