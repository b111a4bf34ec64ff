import {SUBSCRIPTION_OPERATIONS} from '../subscriptions/operations.js';
import {SYNC_OPERATIONS} from '../sync/operations.js';

/** Operation name → `{schema, access, requiresSubscription, handler}`. */
export const OPERATIONS = {
  ...SUBSCRIPTION_OPERATIONS,
  ...SYNC_OPERATIONS,
};
