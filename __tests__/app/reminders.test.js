import {server} from '~support/app';
import {launchAppAtInvoice} from '~support/app/paymentFlow';
import {createInvoiceFixture, createSentInvoice} from '~support/invoices';
import {updateTestRecord, waitForInboxMessage} from '~support/server';

async function openSentInvoice() {
  const fixture = await createInvoiceFixture({}, server);
  const invoice = await createSentInvoice(fixture);
  return {...fixture, app: await launchAppAtInvoice({...fixture, invoice})};
}

test('Remind now emails the client, once a day', async () => {
  const {app, client} = await openSentInvoice();

  await app.press('Remind now');
  await app.press('Send reminder');

  expect((await waitForInboxMessage(client.email)).subject).toMatch(
    /^Reminder: invoice INV-1001/,
  );
  expect(await app.findByText('Reminder sent')).toBeOnTheScreen();
  expect(app.queryByText('Remind now')).toBeNull();
});

test('explains that a client without an email gets no reminder', async () => {
  const {app, client} = await openSentInvoice();
  await app.findByText('Reminder queued');

  await updateTestRecord(server, 'clients', client.id, {email: ''});

  expect(await app.findByText('This client has no email')).toBeOnTheScreen();
  expect(app.queryByText('Remind now')).toBeNull();
});
