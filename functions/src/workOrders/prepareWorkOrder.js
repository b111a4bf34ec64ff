import {getUnassignedAt} from '../../domain/workOrders/access.js';
import {
  buildWorkOrder,
  mergeWorkOrderEdit,
} from '../../domain/workOrders/merge.js';
import {findWorkOrderIssue} from '../../domain/workOrders/validation.js';
import {assertNoIssue} from '../operations/parseInput.js';

function setNoteAuthor(edit, member) {
  return edit.newNote
    ? {...edit, newNote: {...edit.newNote, authorId: member.id}}
    : edit;
}

function validateWorkOrder(workOrder) {
  assertNoIssue(findWorkOrderIssue(workOrder));
  return workOrder;
}

/** `content` has passed `newWorkOrderSchema`. */
export function prepareNewWorkOrder({member}, content, {createdAt, updatedAt}) {
  return validateWorkOrder({
    ...buildWorkOrder({
      ...setNoteAuthor(content, member),
      businessId: member.businessId,
      ownerId: member.id,
      createdAt,
      updatedAt,
    }),
    updatedBy: member.id,
  });
}

/** Returns the fields to store after `edit` is merged into `workOrder`. */
export function prepareWorkOrderUpdate({member, clock}, workOrder, edit) {
  const {id, ...fields} = validateWorkOrder(
    mergeWorkOrderEdit(workOrder, setNoteAuthor(edit, member)),
  );
  return {
    ...fields,
    updatedBy: member.id,
    unassignedAt: getUnassignedAt(workOrder, fields.assigneeIds, clock.now()),
  };
}
