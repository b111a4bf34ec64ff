import {
  applyPaymentToInvoice,
  calculatePaymentFields,
} from '~domain/invoices/payments';

const INVOICE = {status: 'sent', total: 20000, amountPaid: 0, sentAt: 50};

describe('applyPaymentToInvoice', () => {
  test.each([
    ['sent', 5000, 'partial', null],
    ['sent', 20000, 'paid', 100],
    ['sent', 25000, 'paid', 100],
    ['draft', 20000, 'draft', null],
    ['void', 20000, 'void', null],
  ])(
    'status %s with amount %i becomes %s',
    (status, amount, expectedStatus, expectedPaidAt) => {
      const payment = {id: 'p1', amount, paidAt: 100};

      expect(applyPaymentToInvoice({...INVOICE, status}, payment)).toEqual({
        amountPaid: amount,
        paymentIds: ['p1'],
        status: expectedStatus,
        paidAt: expectedPaidAt,
      });
    },
  );

  test('returns no changes for a payment in paymentIds', () => {
    const invoice = {...INVOICE, amountPaid: 5000, paymentIds: ['p1']};

    expect(applyPaymentToInvoice(invoice, {id: 'p1', amount: 5000})).toEqual(
      {},
    );
  });
});

describe('calculatePaymentFields', () => {
  test('takes paidAt from the payment that completes the total in date order', () => {
    const payments = [
      {amount: 1000, paidAt: 300},
      {amount: 15000, paidAt: 200},
      {amount: 5000, paidAt: 100},
    ];

    expect(calculatePaymentFields(INVOICE, payments)).toEqual({
      amountPaid: 21000,
      status: 'paid',
      paidAt: 200,
    });
  });

  test('excludes reversed payments and fees', () => {
    const payments = [
      {amount: 15000, paidAt: 100, reversedAt: 150},
      {amount: 5000, feeAmount: 25, paidAt: 200},
    ];

    expect(calculatePaymentFields(INVOICE, payments).amountPaid).toBe(5000);
  });

  test('restores viewed when no payment remains', () => {
    const invoice = {...INVOICE, status: 'paid', paidAt: 100, viewedAt: 60};

    expect(calculatePaymentFields(invoice, [])).toEqual({
      amountPaid: 0,
      status: 'viewed',
      paidAt: null,
    });
  });

  test('marks a zero-total invoice paid at sentAt', () => {
    expect(calculatePaymentFields({...INVOICE, total: 0}, [])).toEqual({
      amountPaid: 0,
      status: 'paid',
      paidAt: 50,
    });
  });
});
