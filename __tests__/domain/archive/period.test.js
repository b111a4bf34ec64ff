import {getArchivePeriod} from '~domain/archive/period';

test.each([
  ['2027-04-01T04:30Z', {paidDate: '2027-03-31', year: 2027, month: 3}],
  ['2027-01-01T05:30Z', {paidDate: '2026-12-31', year: 2026, month: 12}],
])('uses the local date of a payment at %s', (time, expectedPeriod) => {
  const invoice = {amountPaid: 100, paidAt: Date.parse(time)};

  expect(getArchivePeriod(invoice, 'America/Chicago')).toEqual(expectedPeriod);
});

test('uses issueDate for an invoice without payments', () => {
  const invoice = {amountPaid: 0, issueDate: '2027-02-28'};

  expect(getArchivePeriod(invoice, 'Asia/Tokyo')).toEqual({
    paidDate: '2027-02-28',
    year: 2027,
    month: 2,
  });
});
