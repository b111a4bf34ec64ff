import {KB, MAX_CHECKLIST_ITEM_COUNT, MAX_DOCUMENT_BYTES} from '../limits.js';
import {CHECKLIST_LIMIT_MESSAGE} from '../schemas/workOrder.js';
import {getJsonByteLength} from '../text.js';

/** Returns the `{field, message}` that prevents saving `workOrder`, or null. */
export function findWorkOrderIssue({start, end, checklist, notes}) {
  if (end <= start) {
    return {field: 'end', message: 'The job has to end after it starts'};
  }
  if (checklist.length > MAX_CHECKLIST_ITEM_COUNT) {
    return {field: 'checklist', message: CHECKLIST_LIMIT_MESSAGE};
  }
  // Excludes `done`, so that a change of it cannot exceed the limit.
  const itemTexts = checklist.map(item => item.text);
  if (getJsonByteLength([itemTexts, notes]) > MAX_DOCUMENT_BYTES) {
    return {
      field: 'checklist',
      message: `A job’s tasks and notes can hold ${MAX_DOCUMENT_BYTES / KB} KB of text`,
    };
  }
  return null;
}
