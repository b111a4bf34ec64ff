import fc from 'fast-check';
import {
  findScheduleConflicts,
  findWorkOrderConflicts,
} from '~domain/schedule/conflicts';

function buildWorkOrder(id, start, end, overrides) {
  return {
    id,
    start,
    end,
    assigneeIds: ['priya'],
    status: 'scheduled',
    ...overrides,
  };
}

test('reports an overlap once for each shared assignee', () => {
  expect(
    findScheduleConflicts([
      buildWorkOrder('b', 9, 11, {assigneeIds: ['priya', 'tom', 'marcus']}),
      buildWorkOrder('a', 8, 10, {assigneeIds: ['priya', 'tom']}),
    ]),
  ).toEqual([
    {memberId: 'priya', workOrderIds: ['a', 'b']},
    {memberId: 'tom', workOrderIds: ['a', 'b']},
  ]);
});

test('pairs a long work order with each one that it contains', () => {
  const conflicts = findScheduleConflicts([
    buildWorkOrder('long', 0, 100),
    buildWorkOrder('a', 10, 20),
    buildWorkOrder('b', 30, 40),
  ]);

  expect(conflicts.map(conflict => conflict.workOrderIds)).toEqual([
    ['long', 'a'],
    ['long', 'b'],
  ]);
});

test.each([
  ['touching ends', {start: 10}],
  ['a cancelled work order', {status: 'cancelled'}],
  ['another assignee', {assigneeIds: ['tom']}],
  ['no assignee', {assigneeIds: []}],
])('reports no conflict for %s', (description, overrides) => {
  expect(
    findScheduleConflicts([
      buildWorkOrder('a', 8, 10),
      buildWorkOrder('b', 9, 11, overrides),
    ]),
  ).toEqual([]);
});

test('returns the overlap of an edited work order and ignores its stored version', () => {
  const otherWorkOrder = buildWorkOrder('b', 10, 13);

  expect(
    findWorkOrderConflicts(buildWorkOrder('a', 9, 11), [
      buildWorkOrder('a', 8, 10),
      otherWorkOrder,
    ]),
  ).toEqual([
    {memberIds: ['priya'], otherWorkOrder, overlap: {start: 10, end: 11}},
  ]);
});

test('the sweep finds the same pairs as the pairwise comparison', () => {
  const bookingArbitrary = fc.record({
    start: fc.nat(30),
    duration: fc.integer({min: 1, max: 10}),
    assigneeIds: fc.subarray(['marcus', 'priya', 'tom']),
    status: fc.constantFrom('scheduled', 'completed', 'cancelled'),
  });
  const getKey = (memberId, ids) => [memberId, ...ids.sort()].join();

  fc.assert(
    fc.property(fc.array(bookingArbitrary), bookings => {
      const workOrders = bookings.map((booking, id) => ({
        ...booking,
        id,
        end: booking.start + booking.duration,
      }));
      const expectedKeys = workOrders.flatMap((workOrder, index) =>
        findWorkOrderConflicts(workOrder, workOrders.slice(index)).flatMap(
          ({memberIds, otherWorkOrder}) =>
            memberIds.map(id => getKey(id, [workOrder.id, otherWorkOrder.id])),
        ),
      );

      const keys = findScheduleConflicts(workOrders).map(
        ({memberId, workOrderIds}) => getKey(memberId, workOrderIds),
      );

      expect(keys.sort()).toEqual(expectedKeys.sort());
    }),
    {seed: 1},
  );
});
