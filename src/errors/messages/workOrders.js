import {MAX_PHOTO_COUNT} from '~domain/limits';

const FIELD_GROUP_LABELS = {
  address: 'address',
  assigneeIds: 'crew',
  checklist: 'checklist',
  client: 'client',
  interval: 'time',
  status: 'status',
  title: 'title',
};

export const WORK_ORDER_ERROR_MESSAGES = {
  'not-assigned': 'This job is no longer assigned to you.',
  'photo-limit': `A job can have ${MAX_PHOTO_COUNT} photos. Delete one to add another.`,
  'stale-fields': ({groups}) =>
    `Another device has since changed this job’s ${groups.map(group => FIELD_GROUP_LABELS[group]).join(' and ')}. Anything else you changed is saved.`,
  'work-order-completed': 'This job has already been signed off.',
};
