import fc from 'fast-check';
import {
  addDaysToDate,
  countDaysBetween,
  getEpochMs,
  getLocalDate,
  getLocalTime,
  splitDate,
} from '~domain/dates/calendar';

describe('getLocalDate', () => {
  test.each([
    ['2027-04-01T04:59:59.999Z', 'America/Chicago', '2027-03-31'],
    ['2027-04-01T05:00Z', 'America/Chicago', '2027-04-01'],
    ['2028-01-01T05:30Z', 'America/Chicago', '2027-12-31'],
    ['2027-12-31T10:00Z', 'Pacific/Kiritimati', '2028-01-01'],
    ['2028-02-28T18:14Z', 'Asia/Kathmandu', '2028-02-28'],
    ['2028-02-28T18:15Z', 'Asia/Kathmandu', '2028-02-29'],
  ])('converts %s in %s to %s', (instant, timeZone, expected) => {
    expect(getLocalDate(Date.parse(instant), timeZone)).toBe(expected);
  });

  test('throws for an undefined epochMs instead of reading the clock', () => {
    expect(() => getLocalDate(undefined, 'UTC')).toThrow('Invalid time value');
  });
});

describe('getEpochMs', () => {
  test.each([
    ['2027-03-13', '09:00', 'America/Chicago', '2027-03-13T15:00Z'],
    ['2027-03-14', '09:00', 'America/Chicago', '2027-03-14T14:00Z'],
    ['2027-11-07', '09:00', 'America/Chicago', '2027-11-07T15:00Z'],
    ['2027-01-01', '00:00', 'Asia/Kolkata', '2026-12-31T18:30Z'],
    ['2023-09-03', '00:00', 'America/Santiago', '2023-09-03T04:00Z'],
  ])('converts %s %s in %s to %s', (date, time, timeZone, expected) => {
    expect(getEpochMs(date, time, timeZone)).toBe(Date.parse(expected));
  });

  test.each([
    'America/Chicago',
    'America/Santiago',
    'Asia/Beirut',
    'Australia/Lord_Howe',
    'Europe/London',
  ])(
    'returns the first instant of every date of a year for 00:00 in %s',
    timeZone => {
      const dates = Array.from({length: 365}, (_, index) =>
        addDaysToDate('2023-01-01', index),
      );

      for (const date of dates) {
        const epochMs = getEpochMs(date, '00:00', timeZone);

        expect(getLocalDate(epochMs, timeZone)).toBe(date);
        expect(getLocalDate(epochMs - 1, timeZone)).toBe(
          addDaysToDate(date, -1),
        );
      }
    },
  );
});

test.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -3, '2027-02-26'],
])('addDaysToDate(%s, %d) returns %s', (date, dayCount, expected) => {
  expect(addDaysToDate(date, dayCount)).toBe(expected);
});

test('countDaysBetween inverts addDaysToDate', () => {
  fc.assert(
    fc.property(fc.integer({min: -20000, max: 20000}), dayCount => {
      const endDate = addDaysToDate('2027-03-14', dayCount);

      expect(countDaysBetween('2027-03-14', endDate)).toBe(dayCount);
    }),
    {seed: 1},
  );
});

test('splitDate returns a one-based month', () => {
  expect(splitDate('2027-01-09')).toEqual({year: 2027, month: 1, day: 9});
});

test.each([
  ['2027-01-21T06:05Z', 'America/Chicago', '00:05'],
  ['2027-01-21T12:00Z', 'Asia/Kolkata', '17:30'],
])('getLocalTime of %s in %s is %s', (instant, timeZone, expectedTime) => {
  expect(getLocalTime(Date.parse(instant), timeZone)).toBe(expectedTime);
});
