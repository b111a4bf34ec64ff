import {getLocalDate} from '../dates/calendar.js';
import {formatDate} from '../dates/format.js';
import {PAYMENT_METHOD_LABELS} from '../schemas/payment.js';

export function removeUrlScheme(url) {
  return url.replace(/^https?:\/\//, '');
}

/** Formats the date on which `epochMs` falls in the business's time zone. */
export function formatLocalDate(epochMs, business, style) {
  return formatDate(getLocalDate(epochMs, business.timeZone), business, style);
}

export function describePaymentMethod({method}) {
  return method === 'other'
    ? 'Paid'
    : `Paid by ${PAYMENT_METHOD_LABELS[method].toLowerCase()}`;
}
