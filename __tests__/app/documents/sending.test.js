import {waitFor} from '@testing-library/react-native';
import {AppError} from '~errors/AppError';
import {server} from '~support/app';
import {
  launchInvoiceScreen,
  pressMenuAction,
  waitForRecords,
} from '~support/documentScreens';
import {
  createDraftInvoice,
  createInvoiceFixture,
  createSentInvoice,
  reloadInvoice,
} from '~support/invoices';
import {
  createTestEmail,
  createTestRecord,
  updateTestRecord,
} from '~support/server';

let fixture;

beforeEach(async () => {
  fixture = await createInvoiceFixture({}, server);
});

test('sends a draft with its queued edit, then shows the detail screen', async () => {
  await createDraftInvoice(fixture);
  const app = await launchInvoiceScreen(fixture);

  await app.enterText('Notes for the client', 'One-year warranty ');
  await app.press('Send');
  await app.press('Send email');

  expect(await app.findByText('Invoice INV-1001')).toBeOnTheScreen();
  await waitForRecords(fixture, 'invoices', [
    {
      status: 'sent',
      notes: 'One-year warranty',
      emails: [{to: fixture.client.email}],
    },
  ]);
});

test('saves the recipient to a client without an email', async () => {
  const email = createTestEmail('client');
  await updateTestRecord(server, 'clients', fixture.client.id, {email: ''});
  await createDraftInvoice(fixture);
  const app = await launchInvoiceScreen(fixture);

  await app.press('Send');
  await app.enterText('Send to', email);
  await app.press('Send email');

  await waitForRecords(fixture, 'invoices', [{emails: [{to: email}]}]);
  await waitForRecords(fixture, 'clients', [{email}]);
});

test('issues a draft and opens the share sheet with its link', async () => {
  const draft = await createDraftInvoice(fixture);
  const app = await launchInvoiceScreen(fixture);
  const {shareLink} = app.device.sharing;

  await app.press('Send');
  await app.press('Share link');

  await waitFor(() => expect(shareLink).toHaveBeenCalledTimes(1));
  const {publicToken} = await reloadInvoice(fixture, draft);
  expect(shareLink.mock.calls[0][0]).toMatchObject({
    title: 'Invoice INV-1001 from Reyes Plumbing',
    url: `${server.config.serverUrl}/i/${publicToken}`,
  });
});

test('sends one email when a send is retried after a lost response', async () => {
  const invoice = await createSentInvoice(fixture);
  const app = await launchInvoiceScreen(fixture);
  await pressMenuAction(app, 'Resend email');
  const {backend} = app.adapters;
  const {runOperation} = backend;
  const operationSpy = jest
    .spyOn(backend, 'runOperation')
    .mockImplementation(async (name, input) => {
      await runOperation(name, input);
      throw new AppError('needs-connection', `response of ${name} was dropped`);
    });
  await app.press('Send email');
  await app.findByText('Needs connection');
  operationSpy.mockRestore();

  await app.press('Send email');

  await app.findByText('Invoice INV-1001 sent');
  expect((await reloadInvoice(fixture, invoice)).emails).toHaveLength(1);
});

test('resends a failed email', async () => {
  const invoice = await createSentInvoice(fixture);
  const to = fixture.client.email;
  const mailJob = await createTestRecord(server, 'mailJobs', {
    status: 'failed',
  });
  await updateTestRecord(server, 'invoices', invoice.id, {
    emails: [
      {
        id: mailJob.id,
        kind: 'document',
        to,
        queuedAt: invoice.sentAt,
        status: 'failed',
      },
    ],
  });
  const app = await launchInvoiceScreen(fixture);

  await app.press('Resend');
  await app.press('Send email');

  await waitForRecords(fixture, 'invoices', [{emails: [{to, status: 'sent'}]}]);
});

test('previews the server PDF while online', async () => {
  await createSentInvoice(fixture);
  const app = await launchInvoiceScreen(fixture);

  await app.press('Preview PDF');

  expect(await app.findByTestId('PdfView')).toHaveProp(
    'fileName',
    'Invoice INV-1001.pdf',
  );
});

test('previews queued edits as HTML while offline', async () => {
  await createDraftInvoice(fixture);
  const app = await launchInvoiceScreen(fixture);
  app.device.network.setMode('offline');

  await app.enterText('Notes for the client', 'Typed in the basement');
  await app.press('Preview');

  expect((await app.findByTestId('HtmlView')).props.html).toContain(
    'Typed in the basement',
  );
});

test('disables Send while offline', async () => {
  await createDraftInvoice(fixture);
  const app = await launchInvoiceScreen(fixture);

  app.device.network.setMode('offline');

  expect(
    await app.findByRole('button', {name: 'Send', disabled: true}),
  ).toHaveTextContent(/Needs connection/);
});
