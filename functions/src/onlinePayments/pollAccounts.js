import {DAY_MS, MINUTE_MS} from '../../domain/dates/durations.js';
import {readRecord} from '../firestore/records.js';
import {processDueRecords} from '../scheduled/processDueRecords.js';
import {catchAccessDenied} from './catchAccessDenied.js';
import {handleProcessorEvent} from './handleProcessorEvent.js';
import {refreshProcessorStatus} from './refreshProcessorStatus.js';

/** Shorter than the schedule's period, so every run polls a connected account. */
const CONNECTED_INTERVAL_MS = MINUTE_MS;
const DISCONNECTED_INTERVAL_MS = DAY_MS;

/** Covers clock skew, and events that are listed some time after their creation. */
const CURSOR_OVERLAP_MS = 10 * MINUTE_MS;

async function pollAccount(context, account) {
  const {db, clock, paymentProcessor} = context;
  const polledAt = clock.now();
  const business = readRecord(
    await db.doc(`businesses/${account.businessId}`).get(),
  );
  if (!business) {
    return;
  }
  const isConnected = business.processorAccountId === account.id;
  if (isConnected) {
    await refreshProcessorStatus({...context, business});
  }

  const events = await catchAccessDenied(
    paymentProcessor.listRefundEvents({
      accountId: account.id,
      since: account.polledAt - CURSOR_OVERLAP_MS,
    }),
  );
  for (const event of events ?? []) {
    await handleProcessorEvent(context, event);
  }
  const intervalMs = isConnected
    ? CONNECTED_INTERVAL_MS
    : DISCONNECTED_INTERVAL_MS;
  await db.doc(`processorAccounts/${account.id}`).update({
    polledAt: events ? polledAt : account.polledAt,
    nextPollAt: polledAt + intervalMs,
  });
}

/** Refreshes account statuses, and records the refunds whose webhook was lost. */
export function pollAccounts(context) {
  return processDueRecords(
    context,
    {table: 'processorAccounts', dueField: 'nextPollAt'},
    pollAccount,
  );
}
