import {ARCHIVE_OPERATIONS} from '../archiveJobs/operations.js';
import {ACCOUNT_OPERATIONS} from '../accounts/operations.js';
import {BUSINESS_OPERATIONS} from '../businesses/operations.js';
import {CLIENT_OPERATIONS} from '../clients/operations.js';
import {INVITE_OPERATIONS} from '../invites/operations.js';
import {INVOICE_OPERATIONS} from '../invoices/operations.js';
import {MEMBER_OPERATIONS} from '../members/operations.js';
import {ONLINE_PAYMENT_OPERATIONS} from '../onlinePayments/operations.js';
import {PAGE_OPERATIONS} from '../pages/operations.js';
import {PAYMENT_OPERATIONS} from '../payments/operations.js';
import {QUOTE_OPERATIONS} from '../quotes/operations.js';
import {REMINDER_OPERATIONS} from '../reminders/operations.js';
import {SIGN_IN_OPERATIONS} from '../signIn/operations.js';
import {SUBSCRIPTION_OPERATIONS} from '../subscriptions/operations.js';
import {SYNC_OPERATIONS} from '../sync/operations.js';
import {WORK_ORDER_OPERATIONS} from '../workOrders/operations.js';

/** Operation name → `{schema, access, requiresSubscription, handler}`. */
export const OPERATIONS = {
  ...ARCHIVE_OPERATIONS,
  ...ACCOUNT_OPERATIONS,
  ...BUSINESS_OPERATIONS,
  ...CLIENT_OPERATIONS,
  ...INVITE_OPERATIONS,
  ...INVOICE_OPERATIONS,
  ...MEMBER_OPERATIONS,
  ...ONLINE_PAYMENT_OPERATIONS,
  ...PAGE_OPERATIONS,
  ...PAYMENT_OPERATIONS,
  ...QUOTE_OPERATIONS,
  ...REMINDER_OPERATIONS,
  ...SIGN_IN_OPERATIONS,
  ...SUBSCRIPTION_OPERATIONS,
  ...SYNC_OPERATIONS,
  ...WORK_ORDER_OPERATIONS,
};
