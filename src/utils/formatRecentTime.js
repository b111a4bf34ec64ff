import {getLocalDate} from '~domain/dates/calendar';
import {formatTime} from '~domain/dates/format';
import {formatRelativeDate} from '~domain/dates/relativeFormat';

/** Returns the time of an instant today, and otherwise its date. */
export function formatRecentTime(epochMs, {business, today}) {
  const date = getLocalDate(epochMs, business.timeZone);
  return date === today
    ? formatTime(epochMs, business)
    : formatRelativeDate(date, {business, today});
}
