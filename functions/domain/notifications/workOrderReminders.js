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

/**
 * Returns the `{start, end}` after a signing begins at `now`. An unfinished
 * `period` keeps its `start`, so that the reminders it postponed are not dropped.
 */
export function extendSigningPeriod(period, now) {
  return {
    start: period && now < period.end ? period.start : now,
    end: now + SIGNING_DURATION_MS,
  };
}

function getReminderTime(start, signingPeriod) {
  const dueAt = start - LEAD_TIME_MS;
  return signingPeriod && dueAt >= signingPeriod.start
    ? Math.max(dueAt, signingPeriod.end)
    : dueAt;
}

/**
 * Returns the local notifications to schedule for `memberId`, earliest first.
 * One that is due within `signingPeriod` is postponed to its `end`.
 */
export function listWorkOrderReminders(
  workOrders,
  {memberId, business, now, signingPeriod},
) {
  return workOrders
    .filter(({status, assigneeIds, start}) => {
      const delayMs = getReminderTime(start, signingPeriod) - now;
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
      showAt: getReminderTime(start, signingPeriod),
      title: `Job at ${formatTime(start, business)}`,
      body: joinDetails(title, address),
      target: {table: 'workOrders', id},
    }));
}
