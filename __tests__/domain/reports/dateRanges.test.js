import {dateRangeSchema, getPresetRange} from '~domain/reports/dateRanges';

test.each([
  ['thisMonth', '2028-03-01', '2028-03-30'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['lastQuarter', '2027-10-01', '2027-12-31'],
  ['last6Months', '2027-10-01', '2028-03-30'],
  ['last12Months', '2027-04-01', '2028-03-30'],
  ['thisYear', '2028-01-01', '2028-03-30'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('resolves %s on 2028-03-30 to %s – %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2028-03-30')).toEqual({startDate, endDate});
});

test.each([
  ['2027-03-01', '2027-03-01', undefined],
  ['2017-01-01', '2026-12-31', undefined],
  ['2017-01-01', '2027-01-01', 'A report covers up to 10 years'],
  ['2027-03-02', '2027-03-01', 'Choose a date on or after the start'],
  ['0027-03-01', '0027-03-02', 'Choose a date in the years 2000 to 2999'],
])('validates %s – %s with the error %j', (startDate, endDate, expected) => {
  const {error} = dateRangeSchema.safeParse({startDate, endDate});

  expect(error?.issues[0].message).toBe(expected);
});
