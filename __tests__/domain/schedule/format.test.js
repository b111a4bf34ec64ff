import {formatTimeRange} from '~domain/schedule/format';

test.each([
  ['en-US', '21T08:00', '21T10:00', '8:00–10:00 AM'],
  ['en-US', '21T11:00', '21T13:00', '11:00 AM–1:00 PM'],
  ['en-CA', '21T13:00', '21T14:30', '1:00–2:30 p.m.'],
  ['en-GB', '21T11:00', '21T13:00', '11:00–13:00'],
  ['en-US', '21T22:00', '22T02:00', 'Jan 21, 10:00 PM – Jan 22, 2:00 AM'],
])('formats a range in %s from %s to %s', (locale, start, end, expected) => {
  const range = {
    start: Date.parse(`2027-01-${start}Z`),
    end: Date.parse(`2027-01-${end}Z`),
  };

  expect(
    formatTimeRange(range, {locale, timeZone: 'UTC'}).replace(/\s/g, ' '),
  ).toBe(expected);
});
