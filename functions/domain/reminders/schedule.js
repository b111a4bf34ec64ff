import {addDaysToDate, getEpochMs, getLocalDate} from '../dates/calendar.js';
import {isInvoiceUnpaid} from '../invoices/status.js';
import {MAX_REMINDER_OFFSET_DAYS} from '../limits.js';

const REMINDER_TIME = '09:00';

/**
 * Returns the first reminder instant after `now`, or null. Offsets on or before
 * the day of the first send, or of the last reminder, are skipped.
 */
export function getNextReminderAt(invoice, {now, timeZone}) {
  if (!isInvoiceUnpaid(invoice)) {
    return null;
  }
  const lastEmailDate = invoice.lastReminderAt
    ? getLocalDate(invoice.lastReminderAt, timeZone)
    : invoice.issueDate;
  const reminderTimes = invoice.reminderDays
    .map(offsetDays => addDaysToDate(invoice.dueDate, offsetDays))
    .filter(date => date > lastEmailDate)
    .map(date => getEpochMs(date, REMINDER_TIME, timeZone))
    .filter(reminderAt => reminderAt > now);
  return reminderTimes.length > 0 ? Math.min(...reminderTimes) : null;
}

/** Returns tomorrow's reminder instant, or null after the last possible offset. */
export function getPostponedReminderAt(invoice, {now, timeZone}) {
  const date = addDaysToDate(getLocalDate(now, timeZone), 1);
  return date > addDaysToDate(invoice.dueDate, MAX_REMINDER_OFFSET_DAYS)
    ? null
    : getEpochMs(date, REMINDER_TIME, timeZone);
}
