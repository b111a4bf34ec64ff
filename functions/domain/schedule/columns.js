/** `idSchema` rejects this value, so no member has it as an id. */
export const UNASSIGNED_COLUMN_ID = '_unassigned';

function listColumnIds({assigneeIds}) {
  return assigneeIds.length > 0 ? assigneeIds : [UNASSIGNED_COLUMN_ID];
}

/**
 * Returns `{id, isBookable, workOrders}` for each column. Crew get their own. An
 * owner gets one for each active member, with owners last, preceded by one for
 * the unassigned `workOrders` and for each former member who still has some.
 */
export function buildColumns({workOrders, activeMembers, viewer}) {
  const activeIds = ['crew', 'owner'].flatMap(role =>
    activeMembers.filter(member => member.role === role).map(({id}) => id),
  );
  const bookedIds = workOrders.flatMap(listColumnIds).sort();
  const otherIds = [...new Set([UNASSIGNED_COLUMN_ID, ...bookedIds])].filter(
    id => bookedIds.includes(id) && !activeIds.includes(id),
  );
  const columnIds =
    viewer.role === 'owner' ? [...otherIds, ...activeIds] : [viewer.id];

  return columnIds.map(id => ({
    id,
    isBookable: id === UNASSIGNED_COLUMN_ID || activeIds.includes(id),
    workOrders: workOrders.filter(workOrder =>
      listColumnIds(workOrder).includes(id),
    ),
  }));
}

export function convertToAssigneeIds(columnIds) {
  return [...new Set(columnIds)].filter(id => id !== UNASSIGNED_COLUMN_ID);
}

/** Replaces the assignee of column `sourceId`, and keeps the others. */
export function getMovedAssigneeIds(workOrder, sourceId, targetId) {
  return convertToAssigneeIds(
    listColumnIds(workOrder).map(id => (id === sourceId ? targetId : id)),
  );
}
