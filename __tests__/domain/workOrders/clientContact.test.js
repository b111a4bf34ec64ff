import {filterByOutdatedContact} from '~domain/workOrders/clientContact';

const CLIENT = {id: 'client-1', name: 'Grace Lin', phone: '555-0199'};
const OUTDATED_WORK_ORDER = {
  status: 'scheduled',
  clientId: 'client-1',
  clientName: 'Grace Lin',
  clientPhone: '555-0100',
};

test('keeps an open work order with another clientPhone', () => {
  expect(filterByOutdatedContact([OUTDATED_WORK_ORDER], CLIENT)).toHaveLength(
    1,
  );
});

test.each([
  {status: 'completed'},
  {clientId: 'client-2'},
  {clientPhone: '555-0199'},
])('omits a work order with %j', overrides => {
  const workOrder = {...OUTDATED_WORK_ORDER, ...overrides};

  expect(filterByOutdatedContact([workOrder], CLIENT)).toEqual([]);
});
