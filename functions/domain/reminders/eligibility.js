import {getLocalDate} from '../dates/calendar.js';
import {isInvoiceUnpaid} from '../invoices/status.js';

/** Returns the error code that prevents a reminder at `time`, or null. */
export function findReminderBlocker({invoice, client, business}, time) {
  const {lastReminderAt} = invoice;
  const {timeZone} = business;
  if (!isInvoiceUnpaid(invoice)) {
    return 'nothing-due';
  }
  if (!client?.email) {
    return 'client-has-no-email';
  }
  if (!business.subscriptionActive) {
    return 'subscription-inactive';
  }
  if (invoice.checkout?.status === 'processing') {
    return 'payment-processing';
  }
  if (
    lastReminderAt &&
    getLocalDate(lastReminderAt, timeZone) >= getLocalDate(time, timeZone)
  ) {
    return 'reminder-limit';
  }
  return null;
}
