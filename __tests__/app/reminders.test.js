import {server} from '~support/app';
import {launchAppAtInvoice} from '~support/app/paymentFlow';
import {pressControls} from '~support/appActions';
import {createInvoiceFixture, createSentInvoice} from '~support/invoices';
import {updateTestRecord, waitForInboxMessage} from '~support/server';

let app, client;

beforeEach(async () => {
  const fixture = await createInvoiceFixture({}, server);
  const invoice = await createSentInvoice(fixture);
  client = fixture.client;
  app = await launchAppAtInvoice({...fixture, invoice});
});

test('emails the client on Remind now', async () => {
  await pressControls(app, ['Remind now', 'Send reminder']);

  expect((await waitForInboxMessage(client.email)).subject).toMatch(
    /^Reminder: invoice INV-1001/,
  );
});

test('hides Remind now after a reminder on the same day', async () => {
  await pressControls(app, ['Remind now', 'Send reminder']);

  expect(await app.findByText('Reminder sent')).toBeOnTheScreen();
  expect(app.queryByText('Remind now')).toBeNull();
});

test('explains that a client without an email gets no reminder', async () => {
  await app.findByText('Reminder queued');

  await updateTestRecord(server, 'clients', client.id, {email: ''});

  expect(await app.findByText('This client has no email')).toBeOnTheScreen();
  expect(app.queryByText('Remind now')).toBeNull();
});
