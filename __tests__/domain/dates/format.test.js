import {formatDate, formatTime} from '~domain/dates/format';

test.each([
  ['en-US', undefined, 'Mar 31, 2027'],
  ['en-GB', undefined, '31 Mar 2027'],
  ['es', undefined, 'Mar 31, 2027'],
  ['zh-Hant-HK', 'long', '31 March 2027'],
  ['en-US', 'monthDay', 'Mar 31'],
  ['en-US', 'longWeekday', 'Wednesday, March 31'],
  ['de-DE', 'monthYear', 'March 2027'],
])('formatDate in %s with style %s returns %s', (locale, style, expected) => {
  expect(formatDate('2027-03-31', {locale}, style)).toBe(expected);
});

// The space before the day period differs between ICU versions.
test.each([
  ['en-US', 'America/Chicago', /^2:05\sPM$/],
  ['en-GB', 'Europe/London', /^20:05$/],
  ['de-DE', 'Europe/Berlin', /^21:05$/],
])('formatTime in %s and %s matches %s', (locale, timeZone, expected) => {
  expect(
    formatTime(Date.parse('2027-03-31T19:05Z'), {locale, timeZone}),
  ).toMatch(expected);
});
