import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {HOUR_MS} from '~domain/dates/durations';
import {INITIAL_WORK_ORDER_FIELDS} from '~domain/workOrders/merge';
import {createInvoiceFixture} from './invoices';
import {
  applySyncOpAs,
  createTestMember,
  createTestRecord,
  getTestRecord,
} from './server';
import {createTestSignature} from './signatures';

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

/** Extends `createInvoiceFixture` with an `assignee` and their `workOrder`. */
export async function createWorkOrderFixture(testContext) {
  const fixture = await createInvoiceFixture({}, testContext);
  const {context, business, client} = fixture;
  const assignee = await createTestMember(context, business);
  const workOrder = await createTestWorkOrder(context, business, {
    clientId: client.id,
    assigneeIds: [assignee.id],
  });
  return {...fixture, assignee, workOrder};
}

export function reloadWorkOrder({context, workOrder}) {
  return getTestRecord(context, 'workOrders', workOrder.id);
}

/** Returns the op's `{status, error}`. */
export function editTestWorkOrder({context, workOrder}, member, payload) {
  return applySyncOpAs(context, member, {
    table: 'workOrders',
    recordId: workOrder.id,
    payload,
  });
}

export async function buildTestSignOff({context}, overrides) {
  return {
    status: 'completed',
    signerName: 'Grace Lin',
    signature: await createTestSignature(),
    completedAt: context.clock.now(),
    ...overrides,
  };
}

export function createTestJpeg() {
  const create = {width: 40, height: 30, background: 'teal', channels: 3};
  return sharp({create}).jpeg().toBuffer();
}

/** Stores `bytes` as a temporary file, and returns it as the image picker would. */
export function createPickedImage({fileStore}, bytes) {
  return {
    uri: fileStore.storeBytes(`picker/${randomUUID()}`, bytes),
    contentType: 'image/jpeg',
    byteLength: bytes.length,
  };
}
