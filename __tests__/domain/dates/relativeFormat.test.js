import {
  formatEventDate,
  formatRelativeDate,
} from '~domain/dates/relativeFormat';

const OPTIONS = {
  business: {locale: 'en-US', timeZone: 'America/Chicago'},
  today: '2027-01-01',
};

test.each([
  ['2026-12-30', 'Dec 30, 2026'],
  ['2026-12-31', 'Yesterday'],
  ['2027-01-01', 'Today'],
  ['2027-01-02', 'Tomorrow'],
  ['2027-01-03', 'Sun, Jan 3'],
])('formats the date %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, OPTIONS)).toBe(expectedText);
});

test.each([
  ['2027-01-01T05:59Z', 'Dec 31, 2026'],
  ['2027-01-01T06:00Z', 'Jan 1'],
])('formats an event at %s as %s', (time, expectedText) => {
  expect(formatEventDate(Date.parse(time), OPTIONS)).toBe(expectedText);
});
