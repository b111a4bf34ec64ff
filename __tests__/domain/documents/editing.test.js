import {buildDraft, getDocumentContent} from '~domain/documents/drafts';
import {
  moveLineItem,
  removeLineItem,
  upsertLineItem,
} from '~domain/documents/lineItems';

const business = {taxRatePct: 10, termsDays: 14, reminderDays: [-3, 0, 7]};
const today = '2027-01-21';
const lineItems = ['a', 'b', 'c'].map((id, sort) => ({
  id,
  qty: 1,
  unitPrice: 1000,
  taxable: true,
  sort,
}));
const paidInvoice = {
  status: 'paid',
  number: 'INV-1001',
  clientId: 'client-1',
  lineItems,
  notes: 'Side gate',
  dueDate: '2026-06-01',
  reminderDays: [0],
  taxRatePct: 5,
  amountPaid: 3150,
};

const formatOrder = items => items.map(({id, sort}) => `${sort}:${id}`).join();

test('a new quote is valid for 30 days', () => {
  expect(
    buildDraft({kind: 'quote', source: {clientId: null}, business, today})
      .validUntil,
  ).toBe('2027-02-20');
});

test('a duplicate has new dates, the current tax rate and no payments', () => {
  expect(
    buildDraft({kind: 'invoice', source: paidInvoice, business, today}),
  ).toEqual({
    status: 'draft',
    clientId: 'client-1',
    lineItems,
    notes: 'Side gate',
    dueDate: '2027-02-04',
    reminderDays: [0],
    subtotal: 3000,
    tax: 300,
    total: 3300,
    amountPaid: 0,
  });
});

test('the content of an issued document uses its own tax rate', () => {
  expect(
    getDocumentContent({kind: 'invoice', document: paidInvoice, business})
      .total,
  ).toBe(3150);
});

test.each([
  [0, 2, '0:b,1:c,2:a'],
  [2, 1, '0:a,1:c,2:b'],
])(
  'moves a line from index %i to index %i',
  (fromIndex, toIndex, expectedOrder) => {
    expect(formatOrder(moveLineItem(lineItems, fromIndex, toIndex))).toBe(
      expectedOrder,
    );
  },
);

test('renumbers the lines after a removal', () => {
  expect(formatOrder(removeLineItem(lineItems, 'a'))).toBe('0:b,1:c');
});

test('keeps the index of an edited line', () => {
  expect(upsertLineItem(lineItems, {id: 'b', qty: 4})[1]).toEqual({
    id: 'b',
    qty: 4,
    sort: 1,
  });
});
