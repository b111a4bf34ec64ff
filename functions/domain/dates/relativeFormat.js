import {countDaysBetween, getLocalDate, splitDate} from './calendar.js';
import {formatDate} from './format.js';

const RELATIVE_DAY_NAMES = {[-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

function isSameYear(firstDate, secondDate) {
  return splitDate(firstDate).year === splitDate(secondDate).year;
}

/** Omits the year of a `date` in the current year. */
export function formatShortDate(date, {business, today}) {
  const style = isSameYear(date, today) ? 'monthDay' : 'medium';
  return formatDate(date, business, style);
}

/** Applies `formatShortDate` to the local date of `epochMs`. */
export function formatEventDate(epochMs, {business, today}) {
  const date = getLocalDate(epochMs, business.timeZone);
  return formatShortDate(date, {business, today});
}

/** Names a `date` within one day of `today`, and the weekday of one in the current year. */
export function formatRelativeDate(date, {business, today}) {
  const style = isSameYear(date, today) ? 'shortWeekday' : 'medium';
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatDate(date, business, style)
  );
}
