import {onDocumentWritten} from 'firebase-functions/firestore';
import {readRecord} from '../firestore/records.js';
import {handleMailJobChange} from './handleMailJobChange.js';
import {handleMessageChange} from './handleMessageChange.js';
import {handlePaymentChange} from './handlePaymentChange.js';
import {handleQuoteChange} from './handleQuoteChange.js';
import {handleWorkOrderChange} from './handleWorkOrderChange.js';

/** Table → `handler(context, {before, after, changedAt})`. `before` is null for a new record. */
const CHANGE_HANDLERS = {
  mailJobs: handleMailJobChange,
  messages: handleMessageChange,
  payments: handlePaymentChange,
  quotes: handleQuoteChange,
  workOrders: handleWorkOrderChange,
};

/** `before` and `after` are the snapshots of one write. */
export async function createNotifications(context, {before, after}) {
  const record = readRecord(after);
  if (record) {
    await CHANGE_HANDLERS[after.ref.parent.id](context, {
      before: readRecord(before),
      after: record,
      // The commit time is the same in every delivery of an event.
      changedAt: after.updateTime.toMillis(),
    });
  }
}

/**
 * Returns a function group with a trigger for each table. One wildcard trigger
 * would also run for every write of every other table, such as a CSV import.
 */
export function createNotificationTriggers(options, getContext) {
  return Object.fromEntries(
    Object.keys(CHANGE_HANDLERS).map(table => [
      table,
      onDocumentWritten({...options, document: `${table}/{id}`}, event =>
        createNotifications(getContext(), event.data),
      ),
    ]),
  );
}
