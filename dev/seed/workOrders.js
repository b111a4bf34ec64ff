import {randomUUID} from 'node:crypto';
import {
  addDaysToDate,
  getEpochMs,
  getLocalDate,
} from '../../functions/domain/dates/calendar.js';
import {HOUR_MS} from '../../functions/domain/dates/durations.js';
import {getClientContactFields} from '../../functions/domain/workOrders/form.js';
import {TEST_LOGINS} from '../testLogins.js';
import {BUSINESS} from './business.js';
import {CLIENTS} from './clients.js';
import {applySeedOp, createOwnerRecord} from './operations.js';
import {addWorkOrderPhotos} from './photos.js';
import {renderSignature} from './signature.js';

const {owner, marcus, priya, tom} = TEST_LOGINS;

const BOOKED_DAYS_AGO = 4;

const SINK_TASKS = [
  'Remove old trap and lines',
  'Fit new trap and valves',
  'Run water and check for leaks',
];

/** Days from today, start time, duration in hours, title, client and crew. */
const BOOKINGS = [
  [-2, '08:00', 2, 'Break room sink', CLIENTS.ridgeway, [marcus]],
  [-1, '08:30', 1.5, 'Bathroom sink trap', CLIENTS.nora, [tom]],
  [0, '08:00', 2, 'Kitchen sink repipe', CLIENTS.grace, [marcus]],
  [0, '11:00', 2, 'Drain repair', CLIENTS.juniper, [marcus]],
  [0, '08:00', 1, 'New outlets', CLIENTS.helen, [priya]],
  [0, '10:30', 2, 'Panel swap', CLIENTS.ben, [priya]],
  [0, '10:00', 1.5, 'Leak check', CLIENTS.ada, [tom]],
  [0, '13:00', 1.5, 'Ceiling fan', CLIENTS.owen, [tom]],
  [1, '08:00', 6, 'Replace water heaters', CLIENTS.oakline, [marcus, tom]],
  [1, '14:00', 1, 'Site visit', CLIENTS.sam, [owner]],
  [2, '09:00', 2, 'Outdoor faucet', CLIENTS.walter, []],
];

const WORK_ORDERS = BOOKINGS.map(
  ([dayOffset, time, hours, title, client, crew]) => ({
    id: randomUUID(),
    dayOffset,
    time,
    hours,
    title,
    client,
    crew,
    checklist: (title.includes('sink')
      ? SINK_TASKS
      : ['Walk through the job with the client', 'Test and clean up']
    ).map(text => ({id: randomUUID(), text})),
  }),
);

function createWorkOrder(context, workOrder) {
  const {timeZone} = BUSINESS;
  const date = addDaysToDate(
    getLocalDate(context.clock.now(), timeZone),
    BOOKED_DAYS_AGO + workOrder.dayOffset,
  );
  const start = getEpochMs(date, workOrder.time, timeZone);
  return createOwnerRecord(context, 'workOrders', {
    id: workOrder.id,
    title: workOrder.title,
    clientId: workOrder.client.id,
    ...getClientContactFields(workOrder.client),
    address: workOrder.client.address,
    assigneeIds: workOrder.crew.map(login => login.uid),
    start,
    end: start + workOrder.hours * HOUR_MS,
    checklistChanges: workOrder.checklist,
    ...(workOrder.client === CLIENTS.grace && {
      newNote: {
        id: randomUUID(),
        text: 'Use the side gate. The dog is friendly.',
      },
    }),
  });
}

async function completeWorkOrder(
  context,
  {id, client, checklist, crew: [assignee]},
) {
  await addWorkOrderPhotos(context, assignee, id);
  await applySeedOp(context, assignee, 'workOrders', {
    id,
    checklistChanges: checklist.map(item => ({id: item.id, done: true})),
  });
  await applySeedOp(context, assignee, 'workOrders', {
    id,
    status: 'completed',
    signerName: client.name,
    signature: await renderSignature(),
    completedAt: context.clock.now(),
  });
}

export const WORK_ORDER_STEPS = [
  ...WORK_ORDERS.map(workOrder => ({
    daysAgo: BOOKED_DAYS_AGO,
    run: context => createWorkOrder(context, workOrder),
  })),
  ...WORK_ORDERS.filter(workOrder => workOrder.dayOffset < 0).map(
    workOrder => ({
      daysAgo: -workOrder.dayOffset,
      run: context => completeWorkOrder(context, workOrder),
    }),
  ),
];
