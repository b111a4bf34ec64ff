import {processDueRecords} from '../scheduled/processDueRecords.js';
import {reconcileCheckout} from './reconcileCheckout.js';

/** A checkout is due in every run until it is paid, expired or failed. */
export function pollCheckouts(context) {
  return processDueRecords(
    context,
    {table: 'checkoutSessions', dueField: 'nextPollAt'},
    reconcileCheckout,
  );
}
