import {HOUR_MS} from '~domain/dates/durations';
import {listAssigneeEvents} from '~domain/notifications/workOrderEvents';
import {
  extendSigningPeriod,
  listWorkOrderReminders,
} from '~domain/notifications/workOrderReminders';

const START = Date.parse('2027-03-15T15:00Z');
const WORK_ORDER = {
  id: 'order-1',
  title: 'Panel swap',
  address: '9 Elm Street',
  status: 'scheduled',
  assigneeIds: ['a'],
  start: START,
  end: START + HOUR_MS,
};

describe('listAssigneeEvents', () => {
  test.each([
    ['a new start', {}, {start: 1}, [['moved', 'a']]],
    ['a new end', {}, {end: 1}, [['moved', 'a']]],
    ['a cancellation', {}, {status: 'cancelled'}, [['cancelled', 'a']]],
    ['a restoration', {status: 'cancelled'}, {}, [['assigned', 'a']]],
    [
      'a move to another assignee',
      {},
      {assigneeIds: ['b'], start: 1},
      [
        ['assigned', 'b'],
        ['unassigned', 'a'],
      ],
    ],
    ['a start of work', {}, {status: 'in_progress'}, []],
    ['a completion', {}, {status: 'completed'}, []],
    [
      'a move while cancelled',
      {status: 'cancelled'},
      {status: 'cancelled', start: 1},
      [],
    ],
  ])('returns the events of %s', (_title, before, after, expectedEvents) => {
    expect(
      listAssigneeEvents({...WORK_ORDER, ...before}, {...WORK_ORDER, ...after}),
    ).toEqual(
      expectedEvents.map(([kind, recipientId]) => ({
        kind: `work_order_${kind}`,
        recipientIds: [recipientId],
      })),
    );
  });
});

describe('listWorkOrderReminders', () => {
  const listReminders = (workOrders, signingPeriod) =>
    listWorkOrderReminders(workOrders, {
      memberId: 'a',
      business: {locale: 'en-GB', timeZone: 'Europe/Berlin'},
      now: START - 2 * HOUR_MS,
      signingPeriod,
    });

  test('schedules one hour before the start, named in the business time zone', () => {
    expect(listReminders([WORK_ORDER])).toEqual([
      {
        id: 'reminder-order-1',
        showAt: Date.parse('2027-03-15T14:00Z'),
        title: 'Job at 16:00',
        body: 'Panel swap · 9 Elm Street',
        target: {table: 'workOrders', id: 'order-1'},
      },
    ]);
  });

  test.each([
    {status: 'cancelled'},
    {status: 'in_progress'},
    {assigneeIds: ['b']},
    {start: START - HOUR_MS},
  ])('omits a work order with %j', changes => {
    expect(listReminders([{...WORK_ORDER, ...changes}])).toEqual([]);
  });

  test.each([
    [['13:40'], '14:00'],
    [['13:55'], '14:10'],
    [['14:01'], '14:00'],
    [['13:55', '14:05'], '14:20'],
    [['13:40', '14:05'], '14:00'],
  ])('with signings at %j, showAt is %s', (signingTimes, expectedTime) => {
    const parseTime = time => Date.parse(`2027-03-15T${time}Z`);
    const signingPeriod = signingTimes
      .map(parseTime)
      .reduce(extendSigningPeriod, null);

    const [{showAt}] = listReminders([WORK_ORDER], signingPeriod);

    expect(showAt).toBe(parseTime(expectedTime));
  });

  test('keeps the 50 earliest', () => {
    const workOrders = Array.from({length: 60}, (_, index) => ({
      ...WORK_ORDER,
      id: index,
      start: START + index * HOUR_MS,
    })).reverse();

    expect(listReminders(workOrders).at(-1).id).toBe('reminder-49');
  });
});
