import {getLocalDate} from '../dates/calendar.js';
import {formatDate, formatTime} from '../dates/format.js';

const DAY_PERIOD = /\s[ap]\.?m\.?$/i;

/** `8:00–10:00 AM`, `11:00 AM–1:00 PM`, or across dates `Jan 21, 10:00 PM – Jan 22, 2:00 AM`. */
export function formatTimeRange({start, end}, business) {
  const [first, last] = [start, end].map(epochMs => ({
    date: getLocalDate(epochMs, business.timeZone),
    time: formatTime(epochMs, business),
  }));
  if (first.date !== last.date) {
    return [first, last]
      .map(
        ({date, time}) => `${formatDate(date, business, 'monthDay')}, ${time}`,
      )
      .join(' – ');
  }
  const [lastDayPeriod = ''] = last.time.match(DAY_PERIOD) ?? [];
  return `${first.time.replace(lastDayPeriod, '')}–${last.time}`;
}

/** Like `formatTimeRange`, but always with the date. */
export function formatDateTimeRange(range, business) {
  const date = getLocalDate(range.start, business.timeZone);
  const text = formatTimeRange(range, business);
  return date === getLocalDate(range.end, business.timeZone)
    ? `${formatDate(date, business, 'monthDay')}, ${text}`
    : text;
}

/** `8 AM`, or `8:00` with a 24-hour clock. */
export function formatHour(epochMs, business) {
  return formatTime(epochMs, business).replace(/:00(?=\s)/, '');
}

/**
 * Formats the part of a booking within `dayRange` for a narrow block. The day
 * view omits AM and PM, which its hour labels show.
 */
export function formatBlockTime({start, end}, {dayRange, view}, business) {
  const [startTime, endTime] = [start, end].map(epochMs =>
    formatTime(epochMs, business),
  );
  if (start < dayRange.start) {
    return end >= dayRange.end ? 'All day' : `Until ${endTime}`;
  }
  if (end > dayRange.end) {
    return `From ${startTime}`;
  }
  return view === 'week'
    ? startTime
    : [startTime, endTime].map(time => time.replace(DAY_PERIOD, '')).join('–');
}
