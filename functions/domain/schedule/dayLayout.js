import {getEpochMs} from '../dates/calendar.js';
import {HOUR_MS, MINUTE_MS} from '../dates/durations.js';
import {getDayRange, WORKDAY_START_TIME} from './ranges.js';

const HOUR_HEIGHT = 64;
const MIN_BLOCK_HEIGHT = HOUR_HEIGHT / 2;
const SNAP_MS = 15 * MINUTE_MS;
export const SNAP_HEIGHT = (SNAP_MS / HOUR_MS) * HOUR_HEIGHT;

/** The axis is elapsed time, so a daylight-saving day has 23 or 25 hour rows. */
export function getTimeOffset(epochMs, dayRange) {
  return ((epochMs - dayRange.start) / HOUR_MS) * HOUR_HEIGHT;
}

function createBlock(workOrder, dayRange) {
  const dayHeight = getTimeOffset(dayRange.end, dayRange);
  const top = Math.min(
    Math.max(0, getTimeOffset(workOrder.start, dayRange)),
    dayHeight - MIN_BLOCK_HEIGHT,
  );
  const bottom = Math.min(dayHeight, getTimeOffset(workOrder.end, dayRange));
  return {
    workOrder,
    dayRange,
    top,
    height: Math.max(MIN_BLOCK_HEIGHT, bottom - top),
  };
}

/** Splits a column among overlapping `blocks`, which must be sorted by `top`. */
function assignLanes(blocks) {
  const clusters = [];
  for (const block of blocks) {
    const isFree = lane => lane.at(-1).top + lane.at(-1).height <= block.top;
    const lanes = clusters.at(-1) ?? [];
    if (lanes.every(isFree)) {
      clusters.push([[block]]);
    } else if (lanes.some(isFree)) {
      lanes.find(isFree).push(block);
    } else {
      lanes.push([block]);
    }
  }
  return clusters.flatMap(lanes =>
    lanes.flatMap((lane, laneIndex) =>
      lane.map(block => ({...block, laneIndex, laneCount: lanes.length})),
    ),
  );
}

/** Keeps the duration, snaps the start and keeps the work order on its day. */
function getMovedTimes({workOrder, dayRange}, offsetY) {
  const durationMs = workOrder.end - workOrder.start;
  const stepCount = Math.round(offsetY / SNAP_HEIGHT);
  if (stepCount === 0) {
    return {start: workOrder.start, end: workOrder.end};
  }
  const minStart =
    workOrder.start < dayRange.start
      ? dayRange.start + SNAP_MS - durationMs
      : dayRange.start;
  const snappedStart =
    (Math.round(workOrder.start / SNAP_MS) + stepCount) * SNAP_MS;
  const start = Math.min(
    Math.max(minStart, snappedStart),
    dayRange.end - SNAP_MS,
  );
  return {start, end: start + durationMs};
}

/** One row for each hour of `date`. `buildSchedule` describes the result. */
export function buildDayLayout({columns, date, timeZone}) {
  const dayRange = getDayRange(date, timeZone);
  const hourCount = Math.ceil((dayRange.end - dayRange.start) / HOUR_MS);
  const blocks = columns.flatMap(({workOrders}, columnIndex) =>
    assignLanes(
      workOrders.map(workOrder => ({
        ...createBlock(workOrder, dayRange),
        columnIndex,
      })),
    ),
  );
  const startOffsets = blocks
    .filter(({workOrder}) => workOrder.start >= dayRange.start)
    .map(({top}) => top);

  return {
    rows: Array.from({length: hourCount}, (_, index) => ({
      date,
      start: dayRange.start + index * HOUR_MS,
      top: index * HOUR_HEIGHT,
      height: HOUR_HEIGHT,
    })),
    blocks,
    initialOffset:
      startOffsets.length > 0
        ? Math.min(...startOffsets)
        : getTimeOffset(
            getEpochMs(date, WORKDAY_START_TIME, timeZone),
            dayRange,
          ),
    getMovedTimes,
  };
}
