import {
  addDaysToDate,
  getEpochMs,
  getLocalDate,
  getLocalTime,
} from '../dates/calendar.js';
import {isBookedDuring} from './conflicts.js';
import {getDayRange, listWeekDates, WORKDAY_START_TIME} from './ranges.js';

const BLOCK_HEIGHT = 48;
const ROW_PADDING = 4;
const MIN_ROW_HEIGHT = 64;

function stackBlocks(columns, dayRange, rowTop) {
  return columns.flatMap(({workOrders}, columnIndex) =>
    workOrders
      .filter(workOrder => isBookedDuring(workOrder, dayRange))
      .map((workOrder, index) => ({
        workOrder,
        dayRange,
        columnIndex,
        top: rowTop + ROW_PADDING + index * BLOCK_HEIGHT,
        height: BLOCK_HEIGHT,
        laneIndex: 0,
        laneCount: 1,
      })),
  );
}

/** Keeps the local start time and the duration. */
function shiftByDays({start, end}, dayCount, timeZone) {
  if (dayCount === 0) {
    return {start, end};
  }
  const shiftedStart = getEpochMs(
    addDaysToDate(getLocalDate(start, timeZone), dayCount),
    getLocalTime(start, timeZone),
    timeZone,
  );
  return {start: shiftedStart, end: shiftedStart + end - start};
}

/** One row for each day of `date`'s week. `buildSchedule` describes the result. */
export function buildWeekLayout({columns, date, timeZone}) {
  const rows = [];
  const blocks = [];
  let top = 0;
  for (const rowDate of listWeekDates(date)) {
    const rowBlocks = stackBlocks(columns, getDayRange(rowDate, timeZone), top);
    const bottom = Math.max(
      top + MIN_ROW_HEIGHT,
      ...rowBlocks.map(block => block.top + block.height + ROW_PADDING),
    );
    const start = getEpochMs(rowDate, WORKDAY_START_TIME, timeZone);
    rows.push({date: rowDate, start, top, height: bottom - top});
    blocks.push(...rowBlocks);
    top = bottom;
  }

  const getRowIndex = y =>
    Math.max(
      0,
      rows.findLastIndex(row => row.top <= y),
    );

  function getMovedTimes(block, offsetY) {
    const centerY = block.top + block.height / 2;
    const dayCount = getRowIndex(centerY + offsetY) - getRowIndex(centerY);
    return shiftByDays(block.workOrder, dayCount, timeZone);
  }

  const initialOffset = rows.find(row => row.date === date).top;
  return {rows, blocks, initialOffset, getMovedTimes};
}
