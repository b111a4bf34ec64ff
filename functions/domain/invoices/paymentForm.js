import {getEpochMs} from '../dates/calendar.js';
import {dateSchema} from '../schemas/fields.js';
import {manualPaymentSchema} from '../schemas/payment.js';

const BACKDATED_PAYMENT_TIME = '12:00';

export function createPaymentFormSchema(today) {
  return manualPaymentSchema.omit({invoiceId: true, paidAt: true}).extend({
    date: dateSchema.refine(
      date => date <= today,
      'Choose today or an earlier date',
    ),
  });
}

/** Returns `now` for a payment dated `today`, and otherwise noon of its `date`. */
export function getPaidAt(date, {now, today, timeZone}) {
  return date === today
    ? now
    : getEpochMs(date, BACKDATED_PAYMENT_TIME, timeZone);
}
