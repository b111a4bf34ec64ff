import {SYNC_OPERATIONS} from '../sync/operations.js';

/** Operation name → `{schema, access, requiresSubscription, handler}`. */
export const OPERATIONS = {
  ...SYNC_OPERATIONS,
};
