import {DAY_MS, HOUR_MS, MINUTE_MS} from '../dates/durations.js';
import {formatTime} from '../dates/format.js';
import {joinDetails} from '../text.js';

const LEAD_TIME_MS = HOUR_MS;

/** A browser's timer overflows after 24 days. */
const MAX_DELAY_MS = 21 * DAY_MS;

/** Android allows 50 scheduled notifications, and iOS 64. */
const MAX_JOB_REMINDER_COUNT = 50;

/** How long a client is assumed to hold the phone to sign. */
const SIGNING_DURATION_MS = 15 * MINUTE_MS;

function getReminderTime(start, signingStartedAt) {
  const dueAt = start - LEAD_TIME_MS;
  return signingStartedAt && dueAt >= signingStartedAt
    ? Math.max(dueAt, signingStartedAt + SIGNING_DURATION_MS)
    : dueAt;
}

/**
 * Returns the local notifications to schedule for `memberId`, earliest first.
 * One that is due within SIGNING_DURATION_MS of `signingStartedAt` is postponed.
 */
export function listWorkOrderReminders(
  workOrders,
  {memberId, business, now, signingStartedAt},
) {
  return workOrders
    .filter(({status, assigneeIds, start}) => {
      const delayMs = getReminderTime(start, signingStartedAt) - now;
      return (
        status === 'scheduled' &&
        assigneeIds.includes(memberId) &&
        delayMs > 0 &&
        delayMs <= MAX_DELAY_MS
      );
    })
    .sort((first, second) => first.start - second.start)
    .slice(0, MAX_JOB_REMINDER_COUNT)
    .map(({id, title, address, start}) => ({
      id: `reminder-${id}`,
      showAt: getReminderTime(start, signingStartedAt),
      title: `Job at ${formatTime(start, business)}`,
      body: joinDetails(title, address),
      target: {table: 'workOrders', id},
    }));
}
