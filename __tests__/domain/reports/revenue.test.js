import {indexById} from '~domain/collections';
import {formatCompactMoney} from '~domain/reports/formatCompactMoney';
import {
  listRevenueEntries,
  rankClients,
  sumRevenueByMonth,
} from '~domain/reports/revenue';

const RANGE = {startDate: '2026-11-15', endDate: '2027-01-10'};

function getMonthAmounts(paidAt, overrides) {
  const payment = {amount: 100, paidAt: Date.parse(paidAt), ...overrides};
  return sumRevenueByMonth(
    listRevenueEntries([payment]),
    RANGE,
    'America/Chicago',
  ).map(month => month.amount);
}

test.each([
  ['2026-11-14T23:59:59-06:00', [0, 0, 0]],
  ['2026-11-15T00:00:00-06:00', [100, 0, 0]],
  ['2026-11-30T23:30:00-06:00', [100, 0, 0]],
  ['2026-12-31T23:30:00-06:00', [0, 100, 0]],
  ['2027-01-01T00:00:00-06:00', [0, 0, 100]],
  ['2027-01-10T23:59:59-06:00', [0, 0, 100]],
  ['2027-01-11T00:00:00-06:00', [0, 0, 0]],
])('assigns a payment at %s to the months %j', (paidAt, expected) => {
  expect(getMonthAmounts(paidAt)).toEqual(expected);
});

test.each([
  ['excludes a reversed payment', {reversedAt: 1}, [0, 0, 0]],
  ['excludes the client fee', {feeAmount: 1}, [100, 0, 0]],
  [
    'subtracts a refund on its own date',
    {refunds: [{amount: 40, refundedAt: Date.parse('2027-01-05')}]},
    [100, 0, -40],
  ],
])('%s', (_, overrides, expected) => {
  expect(getMonthAmounts('2026-11-20', overrides)).toEqual(expected);
});

test('ranks the clients with positive revenue across their invoices', () => {
  const invoices = ['ada', 'ben', 'ben', 'cy', null].map((clientId, id) => ({
    id,
    clientId,
  }));
  const entries = listRevenueEntries([
    {invoiceId: 0, amount: 300},
    {invoiceId: 1, amount: 200},
    {invoiceId: 2, amount: 200},
    {invoiceId: 3, amount: 900, refunds: [{amount: 900}]},
    {invoiceId: 4, amount: 900},
  ]);

  expect(rankClients(entries, indexById(invoices))).toEqual([
    {clientId: 'ben', amount: 400},
    {clientId: 'ada', amount: 300},
  ]);
});

test.each([
  [0, 'USD', 'en-US', '$0'],
  [46550, 'USD', 'en-US', '$466'],
  [1423000, 'USD', 'en-US', '$14.2k'],
  [99996000, 'USD', 'en-US', '$1M'],
  [-150000, 'USD', 'en-US', '-$1.5k'],
  [1423000, 'EUR', 'de-DE', '14,2k\u00A0€'],
  [1423000, 'JPY', 'en-US', '¥1.4M'],
])('abbreviates %i %s in %s as %s', (amount, currency, locale, expected) => {
  expect(formatCompactMoney(amount, {currency, locale})).toBe(expected);
});
