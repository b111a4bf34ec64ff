import {DAY_MS} from '~domain/dates/durations';
import {server} from '~support/app';
import {launchQuoteScreen} from '~support/documentScreens';
import {createInvoiceFixture} from '~support/invoices';
import {createSentQuote} from '~support/quotes';

test('an unapproved quote past validUntil is expired and cannot be converted', async () => {
  const fixture = await createInvoiceFixture({}, server);
  // The quote is valid for 10 days from its send.
  server.clock.advanceTime(-12 * DAY_MS);
  await createSentQuote(fixture);

  const app = await launchQuoteScreen(fixture);

  const convertButton = await app.findByRole('button', {
    name: 'Convert to invoice',
  });
  expect(app.getByText('Expired')).toBeOnTheScreen();
  expect(convertButton).toBeDisabled();
  expect(convertButton).toHaveTextContent(/This quote has expired/);
});
