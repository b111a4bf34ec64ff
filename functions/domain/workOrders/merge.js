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

/** Returns the entries of `groups` with a field that differs between the two. */
function listChangedGroups(groups, previous, next) {
  const isChanged = field =>
    JSON.stringify(previous[field]) !== JSON.stringify(next[field]);
  return Object.entries(groups).filter(([, fields]) => fields.some(isChanged));
}

function mergeFieldGroups(edit, claimField) {
  const changes = Object.entries(FIELD_GROUPS)
    .map(([group, fields]) => [group, pickFields(edit, fields)])
    .filter(
      ([group, values]) => Object.keys(values).length > 0 && claimField(group),
    )
    .map(([, values]) => values);
  return Object.assign({}, ...changes);
}

/** A null `text` removes the item. A new item is inserted at `index`. */
function setItemText(items, {id, text, index = items.length}) {
  if (text === null) {
    return items.filter(item => item.id !== id);
  }
  return items.some(item => item.id === id)
    ? items.map(item => (item.id === id ? {...item, text} : item))
    : [
        ...items.slice(0, index),
        {id, text, done: false},
        ...items.slice(index),
      ];
}

function mergeChecklist(checklist, {checklistChanges = []}, claimField) {
  let items = checklist;
  for (const change of checklistChanges) {
    const {id, text, done} = change;
    if (text !== undefined && claimField(`${id}:text`)) {
      items = setItemText(items, change);
    }
    if (
      done !== undefined &&
      items.some(item => item.id === id) &&
      claimField(`${id}:done`)
    ) {
      items = items.map(item => (item.id === id ? {...item, done} : item));
    }
  }
  return items;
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

/** Returns the groups in which `edit` loses to a later edit with another value. */
export function listSupersededGroups(workOrder, edit) {
  return listChangedGroups(
    {...FIELD_GROUPS, checklist: ['checklist'], status: ['status']},
    mergeWorkOrderEdit(workOrder, edit),
    mergeWorkOrderEdit({...workOrder, fieldUpdatedAt: {}}, edit),
  ).map(([group]) => group);
}

/** Returns the work order that the payload of a create op describes. */
export function buildWorkOrder(payload) {
  const metadataFields = ['businessId', 'ownerId', 'createdAt', 'updatedAt'];
  return mergeWorkOrderEdit(
    {...INITIAL_WORK_ORDER_FIELDS, ...pickFields(payload, metadataFields)},
    payload,
  );
}

/** Removals come first, so that each `index` refers to the resulting list. */
function listChecklistChanges(previousItems, nextItems) {
  const previousTexts = new Map(previousItems.map(({id, text}) => [id, text]));
  const nextIds = new Set(nextItems.map(({id}) => id));
  return [
    ...previousItems
      .filter(({id}) => !nextIds.has(id))
      .map(({id}) => ({id, text: null})),
    ...nextItems
      .map(({id, text}, index) => ({id, text, index}))
      .filter(({id, text}) => text !== previousTexts.get(id)),
  ];
}

/**
 * Returns the edit that turns `previous` into `next`. It omits what is equal,
 * so that it cannot overwrite another phone's change to those fields.
 */
export function getWorkOrderEdit(previous, next) {
  const changedFields = listChangedGroups(FIELD_GROUPS, previous, next).flatMap(
    ([, fields]) => fields,
  );
  return {
    ...pickFields(next, changedFields),
    checklistChanges: listChecklistChanges(
      previous.checklist ?? [],
      next.checklist,
    ),
  };
}
