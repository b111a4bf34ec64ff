import {getEpochMs} from '~domain/dates/calendar';
import {
  buildSchedule,
  getBookingChanges,
  getMovedBooking,
} from '~domain/schedule/buildSchedule';
import {formatBlockTime, formatHour} from '~domain/schedule/format';

const BUSINESS = {locale: 'en-US', timeZone: 'America/Chicago'};
const OWNER = {id: 'dana', role: 'owner'};
const PRIYA = {id: 'priya', role: 'crew'};
const TOM = {id: 'tom', role: 'crew'};

/** `text` is `MM-DD HH:mm` in 2027. */
const parseTime = text =>
  getEpochMs(...`2027-${text}`.split(' '), BUSINESS.timeZone);

const normalizeSpaces = text => text.replace(/\s/g, ' ');

function buildWorkOrder(start, end, assigneeIds = ['priya']) {
  return {
    id: start,
    start: parseTime(start),
    end: parseTime(end),
    assigneeIds,
    status: 'scheduled',
  };
}

function buildTestSchedule(workOrders, overrides) {
  return buildSchedule({
    view: 'day',
    date: '2027-01-21',
    timeZone: BUSINESS.timeZone,
    workOrders,
    activeMembers: [OWNER, PRIYA, TOM],
    viewer: OWNER,
    ...overrides,
  });
}

describe('columns', () => {
  const listColumnIds = (...args) =>
    buildTestSchedule(...args).columns.map(({id}) => id);

  test('gives an owner without crew a column', () => {
    expect(listColumnIds([], {activeMembers: [OWNER]})).toEqual(['dana']);
  });

  test('gives crew only their own column', () => {
    const workOrder = buildWorkOrder('01-21 08:00', '01-21 09:00', [
      'priya',
      'tom',
    ]);

    expect(listColumnIds([workOrder], {viewer: TOM})).toEqual(['tom']);
  });

  test('puts unassigned work orders and those of former members first', () => {
    expect(
      listColumnIds([
        buildWorkOrder('01-21 08:00', '01-21 09:00', ['Former']),
        buildWorkOrder('01-21 10:00', '01-21 11:00', []),
      ]),
    ).toEqual(['_unassigned', 'Former', 'priya', 'tom', 'dana']);
  });
});

describe('day view', () => {
  test.each([
    ['2027-01-21', {top: 1408, height: 128}],
    ['2027-01-22', {top: 0, height: 192}],
  ])('clips an overnight work order to %s', (date, expectedFrame) => {
    const {blocks} = buildTestSchedule(
      [buildWorkOrder('01-21 22:00', '01-22 03:00')],
      {date},
    );

    expect(blocks).toMatchObject([expectedFrame]);
  });

  test('omits a work order that ends at the start of the day', () => {
    expect(
      buildTestSchedule([buildWorkOrder('01-20 22:00', '01-21 00:00')]).blocks,
    ).toEqual([]);
  });

  test.each([
    ['03-14', 23, 512],
    ['11-07', 25, 640],
  ])(
    'aligns a block with its hour label on %s, which has %i hours',
    (day, rowCount, top) => {
      const {rows, blocks} = buildTestSchedule(
        [buildWorkOrder(`${day} 09:00`, `${day} 10:00`)],
        {date: `2027-${day}`},
      );

      expect(rows).toHaveLength(rowCount);
      expect(blocks[0].top).toBe(top);
      expect(
        formatHour(rows.find(row => row.top === top).start, BUSINESS),
      ).toMatch(/^9\sAM$/);
    },
  );

  test('reuses a free lane, and gives a separate block the whole column', () => {
    const {blocks} = buildTestSchedule([
      buildWorkOrder('01-21 08:00', '01-21 12:00'),
      buildWorkOrder('01-21 09:00', '01-21 10:00'),
      buildWorkOrder('01-21 10:00', '01-21 11:00'),
      buildWorkOrder('01-21 12:00', '01-21 13:00'),
    ]);

    expect(blocks).toMatchObject([
      {laneIndex: 0, laneCount: 2},
      {laneIndex: 1, laneCount: 2},
      {laneIndex: 1, laneCount: 2},
      {laneIndex: 0, laneCount: 1},
    ]);
  });

  test('marks a shared work order only in the double-booked column', () => {
    const {blocks} = buildTestSchedule([
      buildWorkOrder('01-21 08:00', '01-21 10:00', ['priya', 'tom']),
      buildWorkOrder('01-21 09:00', '01-21 11:00', ['tom']),
    ]);

    expect(blocks.map(block => block.hasConflict)).toEqual([false, true, true]);
  });
});

test('the week view repeats a multi-day work order on each of its days', () => {
  const {blocks} = buildTestSchedule(
    [buildWorkOrder('01-19 08:00', '01-21 17:00')],
    {view: 'week'},
  );

  expect(
    blocks.map(({workOrder, dayRange}) =>
      normalizeSpaces(
        formatBlockTime(workOrder, {dayRange, view: 'week'}, BUSINESS),
      ),
    ),
  ).toEqual(['From 8:00 AM', 'All day', 'Until 5:00 PM']);
});

describe('dropping a block', () => {
  function dropFirstBlock(workOrder, target, overrides) {
    const schedule = buildTestSchedule([workOrder], overrides);
    const booking = getMovedBooking(schedule, schedule.blocks[0], {
      columnIndex: 0,
      offsetY: 0,
      ...target,
    });
    return getBookingChanges(workOrder, booking);
  }

  const workOrder = buildWorkOrder('01-21 08:05', '01-21 09:05');

  test('snaps the start to 15 minutes and keeps the duration', () => {
    expect(dropFirstBlock(workOrder, {offsetY: 80})).toEqual({
      start: parseTime('01-21 09:15'),
      end: parseTime('01-21 10:15'),
    });
  });

  test('clamps the start to the day', () => {
    expect(dropFirstBlock(workOrder, {offsetY: -2000}).start).toBe(
      parseTime('01-21 00:00'),
    );
  });

  test('changes only assigneeIds after a horizontal drag', () => {
    expect(dropFirstBlock(workOrder, {columnIndex: 1})).toEqual({
      assigneeIds: ['tom'],
    });
  });

  test.each([
    ['keeps the other assignees', ['priya', 'dana'], ['tom', 'dana']],
    ['does not repeat an assignee', ['priya', 'tom'], ['tom']],
    ['assigns an unassigned work order', [], ['priya']],
  ])('%s', (description, assigneeIds, expectedIds) => {
    expect(
      dropFirstBlock({...workOrder, assigneeIds}, {columnIndex: 1}),
    ).toEqual({assigneeIds: expectedIds});
  });

  test('does not assign a former member', () => {
    expect(
      dropFirstBlock(
        {...workOrder, assigneeIds: ['former-1', 'former-2']},
        {columnIndex: 1},
      ),
    ).toEqual({});
  });

  test('keeps the local time across a daylight-saving change in the week view', () => {
    expect(
      dropFirstBlock(
        buildWorkOrder('03-13 09:00', '03-13 10:00'),
        {offsetY: 64},
        {view: 'week', date: '2027-03-13'},
      ),
    ).toEqual({
      start: Date.parse('2027-03-14T14:00:00Z'),
      end: Date.parse('2027-03-14T15:00:00Z'),
    });
  });
});
