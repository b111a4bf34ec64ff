import {fireEvent, waitFor} from '@testing-library/react-native';
import {
  createConnectedFixture,
  launchAppAtOnlinePayments,
  payInBrowser,
} from '~support/app/paymentFlow';
import {listPayments, reloadBusiness} from '~support/onlinePayments';

test('with the client fee on, a $200 invoice shows a $1.00 fee and records feeAmount 100', async () => {
  const fixture = await createConnectedFixture();
  const app = await launchAppAtOnlinePayments(fixture);
  fireEvent(await app.findByLabelText('Client fee'), 'valueChange', true);
  await waitFor(async () =>
    expect((await reloadBusiness(fixture)).clientFeeEnabled).toBe(true),
  );

  const {invoiceText, checkoutText, receiptText, errors} =
    await payInBrowser(fixture);

  expect(invoiceText).toContain(
    'Online payment fee (0.5%) $1.00 Total to pay $201.00',
  );
  expect(checkoutText).toContain('Charge $201.00');
  expect(receiptText).toContain('Charged to your card $201.00');
  expect(errors).toEqual([]);
  expect(await listPayments(fixture)).toMatchObject([
    {amount: 20000, feeAmount: 100},
  ]);
});
