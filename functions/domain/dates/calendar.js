import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {DAY_MS} from './durations.js';

/** Returns the `YYYY-MM-DD` date of an instant in `timeZone`. */
export function getLocalDate(epochMs, timeZone) {
  return formatInTimeZone(epochMs, timeZone, 'yyyy-MM-dd');
}

/** Returns the instant at which `timeZone` shows `date` and `time` (`HH:mm`). */
export function getEpochMs(date, time, timeZone) {
  return fromZonedTime(`${date}T${time}:00`, timeZone).getTime();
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

/** Returns `{year, month, day}`, with `month` from 1 to 12. */
export function splitDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return {year, month, day};
}
