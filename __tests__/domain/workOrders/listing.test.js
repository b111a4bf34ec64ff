import {
  filterUninvoicedWorkOrders,
  filterWorkOrdersByDate,
  searchWorkOrders,
  sortWorkOrders,
} from '~domain/workOrders/listing';

test('sorts open work orders ascending, before the rest descending', () => {
  const workOrders = [
    {start: 1, status: 'completed'},
    {start: 4, status: 'scheduled'},
    {start: 2, status: 'cancelled'},
    {start: 3, status: 'in_progress'},
  ];

  expect(sortWorkOrders(workOrders).map(({start}) => start)).toEqual([
    3, 4, 2, 1,
  ]);
});

test.each([
  ['2027-01-20', 1],
  ['2027-01-21', 1],
  ['2027-01-22', 0],
])('counts an overnight work order on %s %i times', (date, expectedCount) => {
  const workOrder = {
    status: 'scheduled',
    start: Date.parse('2027-01-20T22:00:00-06:00'),
    end: Date.parse('2027-01-21T02:00:00-06:00'),
  };

  expect(
    filterWorkOrdersByDate([workOrder], date, 'America/Chicago'),
  ).toHaveLength(expectedCount);
});

test('treats a completed work order without a live invoice as uninvoiced', () => {
  const workOrders = [
    {status: 'completed', invoiceId: null},
    {status: 'completed', invoiceId: 'deleted'},
    {status: 'completed', invoiceId: 'live'},
    {status: 'scheduled', invoiceId: null},
  ];

  expect(filterUninvoicedWorkOrders(workOrders, [{id: 'live'}])).toEqual([
    {status: 'completed', invoiceId: null},
    {status: 'completed', invoiceId: 'deleted'},
  ]);
});

test('matches every search word across fields, ignoring accents', () => {
  const workOrders = [
    {title: 'Drain repair', clientName: 'Café Juniper', address: ''},
    {title: 'Drain repair', clientName: 'Grace Lin', address: ''},
  ];

  expect(searchWorkOrders(workOrders, 'cafe DRAIN')).toMatchObject([
    {clientName: 'Café Juniper'},
  ]);
});
