import {
  createConnectedFixture,
  launchAppAtInvoice,
  payInBrowser,
} from '~support/app/paymentFlow';
import {listPayments} from '~support/onlinePayments';

test('with the client fee off, a $200 invoice shows no fee and charges $200.00', async () => {
  const fixture = await createConnectedFixture();
  const app = await launchAppAtInvoice(fixture);

  const {invoiceText, checkoutText, receiptText} = await payInBrowser(fixture);

  expect(invoiceText + checkoutText + receiptText).not.toMatch(/fee/i);
  expect(checkoutText).toContain('Charge $200.00');
  expect(await listPayments(fixture)).toMatchObject([
    {amount: 20000, feeAmount: 0},
  ]);
  expect(await app.findByText('Payment of $200.00')).toBeOnTheScreen();
});
