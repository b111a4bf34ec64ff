import {groupBy} from '../collections.js';

/** Whether `workOrder` occupies part of `[start, end)`. A cancelled one does not. */
export function isBookedDuring(workOrder, {start, end}) {
  return (
    workOrder.status !== 'cancelled' &&
    workOrder.start < end &&
    workOrder.end > start
  );
}

/** `workOrders` must be sorted by `start`. */
function listOverlappingPairs(workOrders) {
  const pairs = [];
  let openWorkOrders = [];
  for (const workOrder of workOrders) {
    openWorkOrders = openWorkOrders.filter(({end}) => end > workOrder.start);
    openWorkOrders.forEach(({id}) => pairs.push([id, workOrder.id]));
    openWorkOrders.push(workOrder);
  }
  return pairs;
}

/**
 * Returns `{memberId, workOrderIds}` for each pair of overlapping work orders of
 * one assignee, with the earlier id first. Touching ends do not overlap.
 */
export function findScheduleConflicts(workOrders) {
  const assignments = workOrders
    .filter(({status, start, end}) => status !== 'cancelled' && start < end)
    .sort((first, second) => first.start - second.start)
    .flatMap(workOrder =>
      [...new Set(workOrder.assigneeIds)].map(memberId => ({
        memberId,
        workOrder,
      })),
    );

  return [...groupBy(assignments, ({memberId}) => memberId)].flatMap(
    ([memberId, memberAssignments]) =>
      listOverlappingPairs(
        memberAssignments.map(({workOrder}) => workOrder),
      ).map(workOrderIds => ({memberId, workOrderIds})),
  );
}

/**
 * Returns `{memberIds, otherWorkOrder, overlap}` for each of `workOrders` that
 * conflicts with `workOrder`, earliest first. `workOrder` may be unsaved.
 */
export function findWorkOrderConflicts(workOrder, workOrders) {
  if (workOrder.status === 'cancelled' || !(workOrder.start < workOrder.end)) {
    return [];
  }
  return workOrders
    .filter(
      other => other.id !== workOrder.id && isBookedDuring(other, workOrder),
    )
    .map(other => ({
      memberIds: workOrder.assigneeIds.filter(id =>
        other.assigneeIds.includes(id),
      ),
      otherWorkOrder: other,
      overlap: {
        start: Math.max(workOrder.start, other.start),
        end: Math.min(workOrder.end, other.end),
      },
    }))
    .filter(({memberIds}) => memberIds.length > 0)
    .sort((first, second) => first.overlap.start - second.overlap.start);
}
