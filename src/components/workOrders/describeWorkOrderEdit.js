import {formatLocalDate} from '~domain/documents/formatting';
import {formatTimeRange} from '~domain/schedule/format';
import {joinDetails} from '~domain/text';

const STATUS_CHANGES = {
  scheduled: 'Job reopened',
  in_progress: 'Job started',
  cancelled: 'Job cancelled',
};

function describeChecklistChange({id, text, done}, workOrder) {
  const storedText = workOrder?.checklist.find(item => item.id === id)?.text;
  if (text === undefined) {
    return joinDetails(done ? 'Task ticked' : 'Task unticked', storedText);
  }
  return text ?? joinDetails('Task removed', storedText);
}

/** Returns a line, or a falsy value, for each part of `edit`. `workOrder` may be null. */
export function describeWorkOrderEdit(edit, workOrder, business) {
  const {start, status, checklistChanges = [], newNote, signerName} = edit;
  return [
    start &&
      joinDetails(
        formatLocalDate(start, business),
        formatTimeRange(edit, business),
      ),
    edit.clientName,
    edit.assigneeIds && 'Crew changed',
    STATUS_CHANGES[status],
    ...checklistChanges.map(change =>
      describeChecklistChange(change, workOrder),
    ),
    newNote?.text,
    signerName && `Signed off by ${signerName}`,
  ];
}
