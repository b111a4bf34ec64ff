import {fireEvent} from '@testing-library/react-native';
import {launchAppAs, server} from '~support/app';
import {waitForRecords} from '~support/documentScreens';
import {createInvoiceFixture} from '~support/invoices';

test('2 × $100 taxable and $50 non-taxable at 10% tax total $270.00', async () => {
  const fixture = await createInvoiceFixture({taxRatePct: 10}, server);
  const app = await launchAppAs(fixture.owner);

  await app.press('New quote');
  await app.press('Add line');
  await app.enterText('Description', 'Shut-off valve');
  await app.enterText('Quantity', '2');
  await app.enterText('Unit price', '100');
  await app.press('Add another');
  await app.findByText('1 item');
  await app.enterText('Description', 'Labor');
  await app.enterText('Unit price', '50');
  fireEvent(app.getByLabelText('Taxable'), 'valueChange', false);
  await app.press('Done');

  expect(await app.findByLabelText('Total, $270.00')).toBeOnTheScreen();
  await waitForRecords(fixture, 'quotes', [
    {subtotal: 25000, tax: 2000, total: 27000},
  ]);
});
