import {ARCHIVE_ERROR_MESSAGES} from './messages/archive';
import {ACCOUNT_ERROR_MESSAGES} from './messages/accounts';
import {BUSINESS_ERROR_MESSAGES} from './messages/businesses';
import {CLIENT_ERROR_MESSAGES} from './messages/clients';
import {COMMON_ERROR_MESSAGES} from './messages/common';
import {CSV_ERROR_MESSAGES} from './messages/csv';
import {INVOICE_ERROR_MESSAGES} from './messages/invoices';
import {MAIL_ERROR_MESSAGES} from './messages/mail';
import {MEDIA_ERROR_MESSAGES} from './messages/media';
import {MEMBER_ERROR_MESSAGES} from './messages/members';
import {ONLINE_PAYMENT_ERROR_MESSAGES} from './messages/onlinePayments';
import {QUOTE_ERROR_MESSAGES} from './messages/quotes';
import {REMINDER_ERROR_MESSAGES} from './messages/reminders';
import {SIGN_IN_ERROR_MESSAGES} from './messages/signIn';
import {SUBSCRIPTION_ERROR_MESSAGES} from './messages/subscription';
import {WORK_ORDER_ERROR_MESSAGES} from './messages/workOrders';

const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

/** Error code → the user's text, or a function of the error's `details`. */
const ERROR_MESSAGES = {
  ...ARCHIVE_ERROR_MESSAGES,
  ...ACCOUNT_ERROR_MESSAGES,
  ...BUSINESS_ERROR_MESSAGES,
  ...CLIENT_ERROR_MESSAGES,
  ...COMMON_ERROR_MESSAGES,
  ...CSV_ERROR_MESSAGES,
  ...INVOICE_ERROR_MESSAGES,
  ...MAIL_ERROR_MESSAGES,
  ...MEDIA_ERROR_MESSAGES,
  ...MEMBER_ERROR_MESSAGES,
  ...ONLINE_PAYMENT_ERROR_MESSAGES,
  ...QUOTE_ERROR_MESSAGES,
  ...REMINDER_ERROR_MESSAGES,
  ...SIGN_IN_ERROR_MESSAGES,
  ...SUBSCRIPTION_ERROR_MESSAGES,
  ...WORK_ORDER_ERROR_MESSAGES,
};

export function getErrorMessage({code, details}) {
  const message = ERROR_MESSAGES[code] ?? DEFAULT_MESSAGE;
  return typeof message === 'function' ? message(details) : message;
}
