import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {memoizeByArguments} from '../memoize.js';
import {DAY_MS, HOUR_MS} from './durations.js';

// Reports call getLocalDate once per payment. One cached formatter is several
// times faster than formatInTimeZone, which parses its pattern on every call.
const getNumericDateFormat = memoizeByArguments(
  timeZone =>
    new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      timeZone,
    }),
);

// The locale en-GB has a 24-hour clock.
const getNumericTimeFormat = memoizeByArguments(
  timeZone =>
    new Intl.DateTimeFormat('en-GB', {
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    }),
);

/** Returns the `YYYY-MM-DD` date of an instant in `timeZone`. */
export function getLocalDate(epochMs, timeZone) {
  const [month, day, year] = getNumericDateFormat(timeZone)
    .format(new Date(epochMs))
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the `HH:mm` time of an instant in `timeZone`. */
export function getLocalTime(epochMs, timeZone) {
  return getNumericTimeFormat(timeZone)
    .format(new Date(epochMs))
    .padStart(5, '0');
}

/** Returns the instant at which `timeZone` shows `date` and `time` (`HH:mm`). */
export function getEpochMs(date, time, timeZone) {
  const epochMs = fromZonedTime(`${date}T${time}:00`, timeZone).getTime();
  // fromZonedTime resolves a time in a daylight-saving gap to the hour before,
  // which is on the previous date where the gap starts at midnight.
  return getLocalDate(epochMs, timeZone) < date ? epochMs + HOUR_MS : epochMs;
}

// Date.parse reads `YYYY-MM-DD` as UTC midnight, so the two functions below do
// not depend on the device's time zone.

export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the instants of an inclusive date range. `end` is exclusive. */
export function getRangeInstants({startDate, endDate}, timeZone) {
  return {
    start: getEpochMs(startDate, '00:00', timeZone),
    end: getEpochMs(addDaysToDate(endDate, 1), '00:00', timeZone),
  };
}

/** Returns `{year, month, day}`, with `month` from 1 to 12. */
export function splitDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return {year, month, day};
}
