import {server} from '~support/app';
import {launchQuoteScreen} from '~support/documentScreens';
import {createInvoiceFixture} from '~support/invoices';
import {approveQuoteInBrowser} from '~support/quotePage';
import {createDraftQuote} from '~support/quotes';
import {waitForInboxMessage} from '~support/server';

test('a quote signed through its emailed link shows the name and signature to the owner', async () => {
  const fixture = await createInvoiceFixture({}, server);
  await createDraftQuote(fixture);
  const app = await launchQuoteScreen(fixture);

  await app.press('Send');
  await app.press('Send email');
  const email = await waitForInboxMessage(fixture.client.email);
  const [publicUrl] = email.text.match(/http\S+\/q\/[\w-]+/);
  await approveQuoteInBrowser(publicUrl, 'Maria T. Lopez');

  expect(await app.findByText('Signed by Maria T. Lopez')).toBeOnTheScreen();
  expect(app.getByText('Approved')).toBeOnTheScreen();
  expect(
    await app.findByLabelText('Signature of Maria T. Lopez'),
  ).toBeOnTheScreen();
});
