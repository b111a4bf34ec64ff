import {DAY_MS} from '../dates/durations.js';

/** The owner can reassign a work order while its assignee's phone is offline. */
export const UNASSIGNMENT_GRACE_PERIOD_MS = 7 * DAY_MS;

export function canReadWorkOrder(member, workOrder) {
  return member.role === 'owner' || workOrder.assigneeIds.includes(member.id);
}

/** Whether `member` may submit crew edits, photos and a sign-off at time `now`. */
export function canSubmitWork(member, workOrder, now) {
  const unassignedAt = workOrder.unassignedAt[member.id] ?? -Infinity;
  return (
    canReadWorkOrder(member, workOrder) ||
    now - unassignedAt <= UNASSIGNMENT_GRACE_PERIOD_MS
  );
}

export function canDeletePhoto(member, photo) {
  return member.role === 'owner' || photo.ownerId === member.id;
}

/** Returns `unassignedAt` after `workOrder` is given `assigneeIds` at `now`. */
export function getUnassignedAt(workOrder, assigneeIds, now) {
  const entries = [
    ...Object.entries(workOrder.unassignedAt),
    ...workOrder.assigneeIds.map(memberId => [memberId, now]),
  ];
  return Object.fromEntries(
    entries.filter(([memberId]) => !assigneeIds.includes(memberId)),
  );
}

/** True if `edit` only sets status `in_progress`, an item's `done` or `newNote`. */
export function isCrewEdit({status, checklistChanges = [], newNote, ...rest}) {
  return (
    Object.keys(rest).length === 0 &&
    (status === undefined || status === 'in_progress') &&
    checklistChanges.every(change => change.text === undefined)
  );
}
