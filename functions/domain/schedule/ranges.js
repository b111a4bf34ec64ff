import {addDaysToDate, getRangeInstants} from '../dates/calendar.js';

export const WEEK_DAY_COUNT = 7;

/** The default start of a booking, and of the day view's scroll offset. */
export const WORKDAY_START_TIME = '08:00';

/** Returns the instants `{start, end}` of `date`, which are 23 to 25 hours apart. */
export function getDayRange(date, timeZone) {
  return getRangeInstants({startDate: date, endDate: date}, timeZone);
}

/** Returns the dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date) {
  const weekdayIndex = (new Date(date).getUTCDay() + 6) % WEEK_DAY_COUNT;
  return Array.from({length: WEEK_DAY_COUNT}, (_, index) =>
    addDaysToDate(date, index - weekdayIndex),
  );
}

export function getWeekRange(date, timeZone) {
  const dates = listWeekDates(date);
  return getRangeInstants(
    {startDate: dates[0], endDate: dates.at(-1)},
    timeZone,
  );
}
