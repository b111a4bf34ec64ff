// A range is `{startDate, endDate}`. Both dates are inclusive.
import {z} from 'zod/v3';
import {addDaysToDate, splitDate} from '../dates/calendar.js';
import {formatDate} from '../dates/format.js';
import {dateSchema} from '../schemas/fields.js';

const MAX_RANGE_YEAR_COUNT = 10;

/** Returns the first day of the month that is `monthOffset` after that of `date`. */
function getMonthStart(date, monthOffset) {
  const monthStart = new Date(`${date.slice(0, 7)}-01`);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset);
  return monthStart.toISOString().slice(0, 10);
}

function getWholeMonthRange(date, monthOffset, monthCount) {
  return {
    startDate: getMonthStart(date, monthOffset),
    endDate: addDaysToDate(getMonthStart(date, monthOffset + monthCount), -1),
  };
}

function countMonths({startDate, endDate}) {
  const start = splitDate(startDate);
  const end = splitDate(endDate);
  return (end.year - start.year) * 12 + end.month - start.month + 1;
}

/** `getOffset` returns the months from the current `month` to the range's first. */
export const RANGE_PRESETS = {
  thisMonth: {label: 'This month', monthCount: 1, getOffset: () => 0},
  lastMonth: {label: 'Last month', monthCount: 1, getOffset: () => -1},
  lastQuarter: {
    label: 'Last quarter',
    monthCount: 3,
    getOffset: month => -3 - ((month - 1) % 3),
  },
  last6Months: {label: 'Last 6 months', monthCount: 6, getOffset: () => -5},
  last12Months: {label: 'Last 12 months', monthCount: 12, getOffset: () => -11},
  thisYear: {label: 'This year', monthCount: 12, getOffset: month => 1 - month},
  lastYear: {
    label: 'Last year',
    monthCount: 12,
    getOffset: month => -11 - month,
  },
};

/** `preset` is a key of RANGE_PRESETS. The range ends by `today`. */
export function getPresetRange(preset, today) {
  const {monthCount, getOffset} = RANGE_PRESETS[preset];
  const monthOffset = getOffset(splitDate(today).month);
  const range = getWholeMonthRange(today, monthOffset, monthCount);
  return range.endDate > today ? {...range, endDate: today} : range;
}

export function getYearRange(year) {
  return {startDate: `${year}-01-01`, endDate: `${year}-12-31`};
}

/** Returns a range per calendar month. The first and the last can be partial. */
export function splitRangeByMonth(range) {
  const months = Array.from({length: countMonths(range)}, (_, index) =>
    getWholeMonthRange(range.startDate, index, 1),
  );
  months[0].startDate = range.startDate;
  months.at(-1).endDate = range.endDate;
  return months;
}

export function isDateInRange(date, {startDate, endDate}) {
  return date >= startDate && date <= endDate;
}

export function formatDateRange({startDate, endDate}, business) {
  return `${formatDate(startDate, business)} – ${formatDate(endDate, business)}`;
}

const rangeDateSchema = dateSchema.refine(
  date => date >= '2000-01-01' && date <= '2999-12-31',
  'Choose a date in the years 2000 to 2999',
);

export const dateRangeSchema = z
  .object({startDate: rangeDateSchema, endDate: rangeDateSchema})
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    message: 'Choose a date on or after the start',
  })
  .refine(range => countMonths(range) <= MAX_RANGE_YEAR_COUNT * 12, {
    path: ['endDate'],
    message: `A report covers up to ${MAX_RANGE_YEAR_COUNT} years`,
  });
