import {getEpochMs} from '~domain/dates/calendar';
import {HOUR_MS} from '~domain/dates/durations';
import {createTestWorkOrder} from '../workOrders';
import {launchAppAs} from './launchApp';
import {server} from './server';

const SCHEDULE_DATE = '2027-01-21';

/** Books two hours from `time` (`HH:mm`) on SCHEDULE_DATE. */
export function bookTestJob(business, {title, member, time}) {
  const start = getEpochMs(SCHEDULE_DATE, time, business.timeZone);
  return createTestWorkOrder(server, business, {
    title,
    assigneeIds: [member.id],
    start,
    end: start + 2 * HOUR_MS,
  });
}

/** Launches the app as `member` and opens the day view of SCHEDULE_DATE. */
export async function launchAppAtSchedule(member) {
  const app = await launchAppAs(member);
  await app.press('Schedule');
  await app.pickDate(/choose a date/, SCHEDULE_DATE);
  return app;
}
