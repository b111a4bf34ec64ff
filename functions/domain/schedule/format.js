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
