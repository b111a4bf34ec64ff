import {getLocalDate} from '../dates/calendar.js';
import {getMessageTime} from './messages.js';

/**
 * Returns `{message, date, isFirstOfDay, isLate}` for each of `messages`, which
 * are in arrival order. A late message was written before the day that it is
 * listed under, so the day separators never go backwards.
 */
export function buildThreadRows(messages, timeZone) {
  let latestDate = '';
  return messages.map(message => {
    const date = getLocalDate(getMessageTime(message), timeZone);
    const isFirstOfDay = date > latestDate;
    latestDate = isFirstOfDay ? date : latestDate;
    return {message, date, isFirstOfDay, isLate: date < latestDate};
  });
}
