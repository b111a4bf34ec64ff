import {
  sumBalancesByClient,
  summarizeReceivables,
} from '~domain/invoices/receivables';

const INVOICE = {
  status: 'sent',
  total: 5000,
  amountPaid: 0,
  dueDate: '2027-03-31',
};

test('does not subtract an overpayment from other balances', () => {
  const invoices = [INVOICE, {...INVOICE, status: 'paid', amountPaid: 10000}];

  expect(summarizeReceivables(invoices, '2027-03-01').outstandingAmount).toBe(
    5000,
  );
});

test('excludes void and draft invoices', () => {
  const invoices = ['void', 'draft', 'sent'].map(status => ({
    ...INVOICE,
    status,
  }));

  expect(summarizeReceivables(invoices, '2027-04-01')).toEqual({
    outstandingAmount: 5000,
    outstandingCount: 1,
    overdueAmount: 5000,
    overdueCount: 1,
  });
});

test('sums the balances of unpaid invoices by client', () => {
  const invoices = [
    {clientId: 'a', status: 'sent', total: 10000, amountPaid: 0},
    {clientId: 'a', status: 'partial', total: 5000, amountPaid: 2000},
    {clientId: 'b', status: 'draft', total: 7000, amountPaid: 0},
  ];

  expect([...sumBalancesByClient(invoices)]).toEqual([['a', 13000]]);
});
