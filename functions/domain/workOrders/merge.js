import {pickFields} from '../collections.js';

/** The fields of a group have one edit time, so a merge never mixes them. */
const FIELD_GROUPS = {
  title: ['title'],
  client: ['clientId', 'clientName', 'clientPhone'],
  address: ['address'],
  assigneeIds: ['assigneeIds'],
  interval: ['start', 'end'],
};

export const INITIAL_WORK_ORDER_FIELDS = {
  status: 'scheduled',
  checklist: [],
  notes: [],
  quoteId: null,
  invoiceId: null,
  signerName: '',
  signatureUrl: null,
  completedAt: null,
  fieldUpdatedAt: {},
  unassignedAt: {},
};

// `signature` is the drawing in a queued op; the server stores `signatureUrl`.
const SIGN_OFF_FIELDS = [
  'status',
  'signerName',
  'signature',
  'signatureUrl',
  'completedAt',
];

function mergeFieldGroups(edit, claimField) {
  const changes = Object.entries(FIELD_GROUPS)
    .map(([group, fields]) => [group, pickFields(edit, fields)])
    .filter(
      ([group, values]) => Object.keys(values).length > 0 && claimField(group),
    )
    .map(([, values]) => values);
  return Object.assign({}, ...changes);
}

function mergeChecklist(checklist, {checklistChanges = []}, claimField) {
  const items = new Map(checklist.map(item => [item.id, item]));
  for (const {id, text, done} of checklistChanges) {
    if (text !== undefined && claimField(`${id}:text`)) {
      if (text === null) {
        items.delete(id);
      } else {
        items.set(id, {id, text, done: items.get(id)?.done ?? false});
      }
    }
    if (done !== undefined && items.has(id) && claimField(`${id}:done`)) {
      items.set(id, {...items.get(id), done});
    }
  }
  return [...items.values()];
}

function mergeNotes(notes, {newNote, updatedAt}) {
  return !newNote || notes.some(note => note.id === newNote.id)
    ? notes
    : [...notes, {...newNote, createdAt: updatedAt}];
}

/** Completion is final, and a start never reverts a cancellation. */
function mergeStatus(status, edit, claimField) {
  if (status === 'completed') {
    return null;
  }
  switch (edit.status) {
    case 'completed':
      return pickFields(edit, SIGN_OFF_FIELDS);
    case 'in_progress':
      return status === 'scheduled' ? {status: 'in_progress'} : null;
    case 'cancelled':
      return claimField('status') ? {status: 'cancelled'} : null;
    case 'scheduled':
      return claimField('status') && status === 'cancelled'
        ? {status: 'scheduled'}
        : null;
    default:
      return null;
  }
}

/**
 * Returns `workOrder` with `edit`, the payload of a SyncOp, applied. The last
 * write wins for each field group and for each field of a checklist item.
 * Applying an edit twice changes nothing.
 */
export function mergeWorkOrderEdit(workOrder, edit) {
  const fieldUpdatedAt = {...workOrder.fieldUpdatedAt};

  /** Records the edit time of `key`. Returns false if a later edit holds it. */
  function claimField(key) {
    const isLatest = edit.updatedAt >= (fieldUpdatedAt[key] ?? 0);
    if (isLatest) {
      fieldUpdatedAt[key] = edit.updatedAt;
    }
    return isLatest;
  }

  return {
    ...workOrder,
    ...mergeFieldGroups(edit, claimField),
    ...mergeStatus(workOrder.status, edit, claimField),
    checklist: mergeChecklist(workOrder.checklist, edit, claimField),
    notes: mergeNotes(workOrder.notes, edit),
    fieldUpdatedAt,
    updatedAt: Math.max(workOrder.updatedAt, edit.updatedAt),
  };
}

/** Returns the work order that the payload of a create op describes. */
export function buildWorkOrder(payload) {
  const metadataFields = ['businessId', 'ownerId', 'createdAt', 'updatedAt'];
  return mergeWorkOrderEdit(
    {...INITIAL_WORK_ORDER_FIELDS, ...pickFields(payload, metadataFields)},
    payload,
  );
}

/**
 * Returns the edit that turns `previous` into `next`. It omits what is equal,
 * so that it cannot overwrite another phone's change to those fields.
 */
export function getWorkOrderEdit(previous, next) {
  const isChanged = field =>
    JSON.stringify(previous[field]) !== JSON.stringify(next[field]);
  const changedFields = Object.values(FIELD_GROUPS)
    .filter(fields => fields.some(isChanged))
    .flat();

  const [previousTexts, nextTexts] = [previous, next].map(
    ({checklist = []}) => new Map(checklist.map(({id, text}) => [id, text])),
  );
  const itemIds = new Set([...previousTexts.keys(), ...nextTexts.keys()]);
  return {
    ...pickFields(next, changedFields),
    checklistChanges: [...itemIds]
      .filter(id => previousTexts.get(id) !== nextTexts.get(id))
      .map(id => ({id, text: nextTexts.get(id) ?? null})),
  };
}
