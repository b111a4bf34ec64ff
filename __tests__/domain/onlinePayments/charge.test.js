import {calculateOnlineCharge} from '~domain/onlinePayments/charge';
import {isCheckoutStateOutdated} from '~domain/onlinePayments/checkouts';
import {allocateRefunds} from '~domain/onlinePayments/refunds';

test.each([
  [{total: 20000}, {clientFeeEnabled: true}, 20100],
  [{total: 11006}, {clientFeeEnabled: true, currency: 'JPY'}, 11061],
  [{total: 50}, {}, 50],
  [{total: 49}, {}, undefined],
  [{total: 30}, {currency: 'GBP'}, 30],
  [{total: 99999999}, {}, 99999999],
  [{total: 99999999}, {clientFeeEnabled: true}, undefined],
  [{total: 20000, amountPaid: 20000}, {}, undefined],
  [{total: 20000, status: 'void'}, {}, undefined],
  [{total: 20000}, {processorStatus: 'restricted'}, undefined],
])(
  'invoice %j of business %j has the charge total %s',
  (invoice, business, expectedTotal) => {
    const charge = calculateOnlineCharge(
      {status: 'sent', amountPaid: 0, ...invoice},
      {processorStatus: 'active', currency: 'USD', ...business},
    );

    expect(charge?.total).toBe(expectedTotal);
  },
);

test('allocates refunds to the payment first, then to the fee', () => {
  const refunds = [
    {amount: 5060, refundedAt: 2},
    {amount: 15000, refundedAt: 1},
  ];

  expect(allocateRefunds(refunds, 20000)).toEqual([
    {amount: 15000, feeAmount: 0, refundedAt: 1},
    {amount: 5000, feeAmount: 60, refundedAt: 2},
  ]);
});

test.each([
  [{status: 'paid', fetchedAt: 1}, 'processing', false],
  [{status: 'processing', fetchedAt: 3}, 'paid', true],
  [{status: 'paid', fetchedAt: 1}, 'paid', true],
  [{status: 'paid', fetchedAt: 3}, 'paid', false],
])(
  'state %j, after status %s with fetchedAt 2, is outdated: %s',
  (state, status, expected) => {
    expect(isCheckoutStateOutdated(state, {status, fetchedAt: 2})).toBe(
      expected,
    );
  },
);
