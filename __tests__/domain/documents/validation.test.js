import {findExpiryIssue, findSendIssue} from '~domain/documents/validation';
import {MAX_AMOUNT} from '~domain/limits';

const BUSINESS = {taxRatePct: 10, currency: 'USD', locale: 'en-US'};

function createDocument(lineCount, lineOverrides) {
  const lineItem = {
    description: 'Valve',
    qty: 1,
    unitPrice: 100,
    taxable: false,
    ...lineOverrides,
  };
  return {
    clientId: 'client',
    notes: '',
    lineItems: Array(lineCount).fill(lineItem),
  };
}

test.each([
  ['500 lines', createDocument(500)],
  ['a zero total', createDocument(1, {unitPrice: 0})],
  ['a total of MAX_AMOUNT', createDocument(1, {unitPrice: MAX_AMOUNT})],
])('accepts %s', (title, document) => {
  expect(findSendIssue(document, BUSINESS)).toBeNull();
});

test.each([
  [
    'a null clientId',
    {...createDocument(1), clientId: null},
    'Choose a client',
  ],
  ['no lines', createDocument(0), 'at least one line'],
  ['501 lines', createDocument(501), 'at most 500 lines'],
  ['a negative total', createDocument(1, {unitPrice: -1}), 'below zero'],
  [
    'a total above MAX_AMOUNT after tax',
    createDocument(1, {unitPrice: MAX_AMOUNT, taxable: true}),
    'at most $999,999,999.99',
  ],
  [
    'UTF-8 text above MAX_DOCUMENT_BYTES',
    createDocument(14, {description: '王'.repeat(5000)}),
    '200 KB',
  ],
])('rejects %s', (title, document, expectedMessage) => {
  expect(findSendIssue(document, BUSINESS).message).toContain(expectedMessage);
});

test('rejects a line above MAX_AMOUNT that a discount offsets', () => {
  const lineItems = [MAX_AMOUNT, -MAX_AMOUNT].map(unitPrice => ({
    qty: 2,
    unitPrice,
  }));

  expect(findSendIssue({clientId: 'client', lineItems}, BUSINESS)).toEqual({
    field: 'lineItems',
    message: 'Each line and the total can be at most $999,999,999.99',
  });
});

test('rejects a taxable discount above the taxable lines', () => {
  const lineItems = [
    {qty: 1, unitPrice: 20000, taxable: false},
    {qty: 1, unitPrice: 1000, taxable: true},
    {qty: 1, unitPrice: -5000, taxable: true},
  ];

  expect(findSendIssue({clientId: 'client', lineItems}, BUSINESS).message).toBe(
    'The before-tax discount is $40.00 more than the taxable lines. Lower it, or take it off after tax.',
  );
});

test.each([
  [
    '2027-01-20',
    {field: 'validUntil', message: 'Choose today or a later date'},
  ],
  ['2027-01-21', null],
])('checks validUntil %s against 2027-01-21', (validUntil, expectedIssue) => {
  expect(findExpiryIssue({validUntil}, '2027-01-21')).toEqual(expectedIssue);
});
