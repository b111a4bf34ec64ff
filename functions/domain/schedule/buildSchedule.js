import {buildColumns, getMovedAssigneeIds} from './columns.js';
import {findScheduleConflicts, isBookedDuring} from './conflicts.js';
import {buildDayLayout} from './dayLayout.js';
import {getDayRange, getWeekRange} from './ranges.js';
import {buildWeekLayout} from './weekLayout.js';

const VIEWS = {
  day: {getRange: getDayRange, buildLayout: buildDayLayout},
  week: {getRange: getWeekRange, buildLayout: buildWeekLayout},
};

/**
 * Lays out the `view` (`day` or `week`) that contains `date`, in points.
 *
 * - A row is `{date, start, top, height}`; a booking in it begins at `start`.
 * - A block is the part of a work order in one column and one `dayRange`.
 * - `initialOffset` is the scroll offset at which the view opens.
 */
export function buildSchedule({
  view,
  date,
  timeZone,
  workOrders: allWorkOrders,
  activeMembers,
  viewer,
}) {
  const {getRange, buildLayout} = VIEWS[view];
  const range = getRange(date, timeZone);
  const workOrders = allWorkOrders
    .filter(workOrder => isBookedDuring(workOrder, range))
    .sort(
      (first, second) =>
        first.start - second.start || first.createdAt - second.createdAt,
    );
  const columns = buildColumns({workOrders, activeMembers, viewer});
  const layout = buildLayout({columns, date, timeZone});

  const conflictKeys = new Set(
    findScheduleConflicts(workOrders).flatMap(({memberId, workOrderIds}) =>
      workOrderIds.map(workOrderId => `${memberId}/${workOrderId}`),
    ),
  );
  const blocks = layout.blocks.map(block => {
    const assignmentKey = `${columns[block.columnIndex].id}/${block.workOrder.id}`;
    return {
      ...block,
      key: `${assignmentKey}/${block.dayRange.start}`,
      hasConflict: conflictKeys.has(assignmentKey),
    };
  });

  return {...layout, view, date, range, workOrders, columns, blocks};
}

/**
 * Returns the `{start, end, assigneeIds}` of `block` when dropped `offsetY` lower
 * in `columnIndex`. Outside the bookable columns it keeps its assignees.
 */
export function getMovedBooking(schedule, block, {columnIndex, offsetY}) {
  const source = schedule.columns[block.columnIndex];
  const target = schedule.columns[columnIndex];
  const targetId = target?.isBookable ? target.id : source.id;
  return {
    ...schedule.getMovedTimes(block, offsetY),
    assigneeIds: getMovedAssigneeIds(block.workOrder, source.id, targetId),
  };
}

/** Returns the fields of `booking` that differ. `start` and `end` change together. */
export function getBookingChanges(workOrder, {start, end, assigneeIds}) {
  return {
    ...(start !== workOrder.start && {start, end}),
    ...(assigneeIds.join() !== workOrder.assigneeIds.join() && {assigneeIds}),
  };
}
