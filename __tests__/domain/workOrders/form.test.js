import {
  buildFormValues,
  convertFieldsToInterval,
  createWorkOrderFormSchema,
  getFieldsFromQuote,
} from '~domain/workOrders/form';

const timeZone = 'America/Chicago';
const now = Date.parse('2027-03-13T15:20:00Z');

function parseForm(overrides) {
  const values = buildFormValues(
    {clientId: 'c', title: 'Repipe'},
    {now, timeZone},
  );
  return createWorkOrderFormSchema(timeZone).safeParse({
    ...values,
    ...overrides,
  });
}

test.each([
  ['America/Chicago', '2027-03-13', '10:00', '12:00'],
  ['Asia/Kolkata', '2027-03-13', '21:00', '23:00'],
  ['Asia/Singapore', '2027-03-14', '00:00', '02:00'],
])(
  'defaults to the next full hour in %s',
  (zone, startDate, startTime, endTime) => {
    expect(buildFormValues({}, {now, timeZone: zone})).toMatchObject({
      startDate,
      startTime,
      endTime,
    });
  },
);

test('converts an overnight interval across the start of daylight saving', () => {
  const fields = {
    startDate: '2027-03-13',
    startTime: '22:00',
    endDate: '2027-03-14',
    endTime: '04:00',
  };

  expect(convertFieldsToInterval(fields, timeZone)).toEqual({
    start: Date.parse('2027-03-14T04:00:00Z'),
    end: Date.parse('2027-03-14T09:00:00Z'),
  });
});

test.each([
  ['endTime', '09:00', 'The job has to end after it starts'],
  ['endTime', '10:00', 'The job has to end after it starts'],
  ['endDate', '2027-03-12', 'The job has to end after it starts'],
  ['title', '  ', 'Enter a job title'],
  ['clientId', null, 'Choose a client'],
])('reports %s %p on its field', (field, value, message) => {
  expect(parseForm({[field]: value}).error.issues).toMatchObject([
    {path: [field], message},
  ]);
});

test('names the checklist limit', () => {
  const checklist = Array(501).fill({id: 'a', text: 'Task'});

  expect(parseForm({checklist}).error.issues[0].message).toBe(
    'A checklist can have at most 500 tasks',
  );
});

test('drops blank checklist items', () => {
  expect(parseForm({checklist: [{id: 'a', text: ' '}]}).data.checklist).toEqual(
    [],
  );
});

test('copies a quote without prices or discount lines', () => {
  const lineItems = [
    {
      id: 'a',
      description: 'Replace heater\n50 gallon',
      qty: 1,
      unitPrice: 90000,
    },
    {id: 'b', description: '$50 off', qty: 1, unitPrice: -5000},
  ];

  expect(getFieldsFromQuote({clientId: 'c', lineItems})).toEqual({
    clientId: 'c',
    title: 'Replace heater 50 gallon',
    checklist: [{id: 'a', text: 'Replace heater 50 gallon'}],
  });
});
