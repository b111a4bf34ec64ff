import {launchApp, server} from '~support/app';
import {launchSessionAs} from '~support/app/launchSession';
import {pressMenuAction} from '~support/documentScreens';
import {createInvoiceFixture} from '~support/invoices';
import {createDraftQuote} from '~support/quotes';

test('hides the link to rejected ops while a client signs', async () => {
  const fixture = await createInvoiceFixture({}, server);
  await createDraftQuote(fixture);
  const session = await launchSessionAs(fixture.owner);
  session.recordPayment('unknown-invoice', 5000);
  await session.waitForEmptyQueue();
  await session.kill();
  const app = launchApp(session.device);
  await app.findByText('1 change not saved – tap to review');

  await app.press('Quotes');
  await app.press(/Maria Lopez/);
  await pressMenuAction(app, 'Approve in person');

  await app.findByText('Approve $220.00');
  expect(app.queryByText(/not saved – tap to review/)).toBeNull();
});
