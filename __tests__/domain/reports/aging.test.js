import {addDaysToDate} from '~domain/dates/calendar';
import {groupInvoicesByAge, mergeAgingBuckets} from '~domain/reports/aging';

const TODAY = '2027-03-15';

function listFilledBuckets(daysOverdue, overrides) {
  const invoice = {
    status: 'partial',
    total: 500,
    amountPaid: 200,
    dueDate: addDaysToDate(TODAY, -daysOverdue),
    ...overrides,
  };
  return groupInvoicesByAge([invoice], TODAY).filter(
    bucket => bucket.documents.length > 0,
  );
}

test.each([
  [0, 'Not yet due'],
  [1, '1–30 days'],
  [30, '1–30 days'],
  [31, '31–60 days'],
  [60, '31–60 days'],
  [61, '61–90 days'],
  [90, '61–90 days'],
  [91, 'Over 90 days'],
])('assigns a balance %i days past due to %j', (daysOverdue, label) => {
  expect(listFilledBuckets(daysOverdue)).toMatchObject([{label, amount: 300}]);
});

test.each([
  {status: 'draft'},
  {status: 'void'},
  {status: 'paid', amountPaid: 900},
])('excludes an invoice with %j', overrides => {
  expect(listFilledBuckets(10, overrides)).toEqual([]);
});

test('merges buckets in dueDate order', () => {
  const invoices = ['2027-03-10', '2026-10-01', '2027-03-01'].map(dueDate => ({
    status: 'sent',
    total: 500,
    amountPaid: 0,
    dueDate,
  }));

  expect(mergeAgingBuckets(groupInvoicesByAge(invoices, TODAY))).toMatchObject({
    amount: 1500,
    documents: [
      {dueDate: '2026-10-01'},
      {dueDate: '2027-03-01'},
      {dueDate: '2027-03-10'},
    ],
  });
});
