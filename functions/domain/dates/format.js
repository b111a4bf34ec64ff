import {memoizeByArguments} from '../memoize.js';

const DATE_STYLES = {
  monthDay: {month: 'short', day: 'numeric'},
  medium: {month: 'short', day: 'numeric', year: 'numeric'},
  long: {month: 'long', day: 'numeric', year: 'numeric'},
  shortWeekday: {weekday: 'short', month: 'short', day: 'numeric'},
  longWeekday: {weekday: 'long', month: 'long', day: 'numeric'},
  weekday: {weekday: 'short'},
  shortMonth: {month: 'short'},
  longMonth: {month: 'long'},
  monthYear: {month: 'long', year: 'numeric'},
};

/**
 * Month names are English, like the sentences that contain them. The region
 * of `locale` selects the field order and the 12-hour or 24-hour clock.
 */
function getEnglishLocale(locale = '') {
  const region = locale.match(/-([A-Z]{2})\b/)?.[1] ?? 'US';
  return `en-${region}`;
}

const getDateFormat = memoizeByArguments(
  (locale, style) =>
    new Intl.DateTimeFormat(getEnglishLocale(locale), {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    }),
);

const getTimeFormat = memoizeByArguments(
  (locale, timeZone) =>
    new Intl.DateTimeFormat(getEnglishLocale(locale), {
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    }),
);

/** Formats a `YYYY-MM-DD` date. `style` is a key of DATE_STYLES. */
export function formatDate(date, {locale}, style = 'medium') {
  return getDateFormat(locale, style).format(Date.parse(date));
}

export function formatTime(epochMs, {locale, timeZone}) {
  return getTimeFormat(locale, timeZone).format(epochMs);
}
