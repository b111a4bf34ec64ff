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
import {addJobPhotos} from './photos.js';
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

const JOBS = BOOKINGS.map(([dayOffset, time, hours, title, client, crew]) => ({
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
}));

function bookJob(context, job) {
  const {timeZone} = BUSINESS;
  const date = addDaysToDate(
    getLocalDate(context.clock.now(), timeZone),
    BOOKED_DAYS_AGO + job.dayOffset,
  );
  const start = getEpochMs(date, job.time, timeZone);
  return createOwnerRecord(context, 'workOrders', {
    id: job.id,
    title: job.title,
    clientId: job.client.id,
    ...getClientContactFields(job.client),
    address: job.client.address,
    assigneeIds: job.crew.map(login => login.uid),
    start,
    end: start + job.hours * HOUR_MS,
    checklistChanges: job.checklist,
    ...(job.client === CLIENTS.grace && {
      newNote: {
        id: randomUUID(),
        text: 'Use the side gate. The dog is friendly.',
      },
    }),
  });
}

async function completeJob(context, {id, client, checklist, crew: [assignee]}) {
  await addJobPhotos(context, assignee, id);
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
  ...JOBS.map(job => ({
    daysAgo: BOOKED_DAYS_AGO,
    run: context => bookJob(context, job),
  })),
  ...JOBS.filter(job => job.dayOffset < 0).map(job => ({
    daysAgo: -job.dayOffset,
    run: context => completeJob(context, job),
  })),
];
