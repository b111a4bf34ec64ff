import {HOUR_MS} from '~domain/dates/durations';
import {INITIAL_WORK_ORDER_FIELDS} from '~domain/workOrders/merge';
import {createTestRecord} from './server/records';

export const TEST_JOB_FIELDS = {
  title: 'Kitchen sink repipe',
  clientId: 'client-1',
  clientName: 'Grace Lin',
  clientPhone: '(512) 555-0117',
  address: '214 Alder Court, Millbrook, TX',
  assigneeIds: [],
};

/** Stores an unassigned, scheduled work order of two hours from now. */
export function createTestWorkOrder(context, business, overrides = {}) {
  const {start = context.clock.now()} = overrides;
  return createTestRecord(context, 'workOrders', {
    ...INITIAL_WORK_ORDER_FIELDS,
    ...TEST_JOB_FIELDS,
    businessId: business.id,
    ownerId: business.ownerId,
    start,
    end: start + 2 * HOUR_MS,
    checklist: [
      {id: 'item-1', text: 'Remove old trap and lines', done: false},
      {id: 'item-2', text: 'Fit new trap and valves', done: false},
    ],
    ...overrides,
  });
}
