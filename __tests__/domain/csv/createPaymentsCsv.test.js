import {createPaymentsCsv} from '~domain/csv/createPaymentsCsv';
import {listRevenueEntries} from '~domain/reports/revenue';

const TIME = Date.parse('2027-03-15T12:00Z');

test('subtracts each refunded client fee in the Client fee column', () => {
  const payment = {
    invoiceId: 'invoice',
    method: 'online',
    amount: 20000,
    feeAmount: 100,
    paidAt: TIME,
    refunds: [
      {amount: 20000, feeAmount: 40, refundedAt: TIME + 1},
      {amount: 0, feeAmount: 60, refundedAt: TIME + 2},
    ],
  };

  const csv = createPaymentsCsv({
    entries: listRevenueEntries([payment]),
    invoices: [{id: 'invoice', number: 'INV-1', clientId: 'client'}],
    clients: [{id: 'client', name: 'Ada'}],
    business: {currency: 'USD', timeZone: 'UTC'},
  });

  expect(csv.split('\r\n').slice(1, -1)).toEqual([
    '2027-03-15,Payment,INV-1,Ada,Card,200.00,1.00,USD,,',
    '2027-03-15,Refund,INV-1,Ada,Card,-200.00,-0.40,USD,,',
    '2027-03-15,Refund,INV-1,Ada,Card,0.00,-0.60,USD,,',
  ]);
});
