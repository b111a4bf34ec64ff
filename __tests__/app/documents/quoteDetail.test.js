import {randomUUID} from 'node:crypto';
import {waitFor} from '@testing-library/react-native';
import {writeFile} from '~server/files/fileStorage';
import {launchAppAs, server} from '~support/app';
import {
  launchQuoteScreen,
  pressMenuAction,
  waitForRecords,
} from '~support/documentScreens';
import {createInvoiceFixture} from '~support/invoices';
import {
  createApprovedQuote,
  createDraftQuote,
  createSentQuote,
  reviseTestQuote,
} from '~support/quotes';
import {updateTestRecord} from '~support/server';

let fixture;

beforeEach(async () => {
  fixture = await createInvoiceFixture({}, server);
});

test('counts only unanswered quotes in the Awaiting reply metric', async () => {
  await createSentQuote(fixture);
  await createDraftQuote(fixture);
  await createApprovedQuote(fixture);

  const app = await launchAppAs(fixture.owner);

  expect(
    await app.findByLabelText('Awaiting reply, 1, $220.00 quoted'),
  ).toBeOnTheScreen();
});

test('approves a draft offline and numbers it after reconnection', async () => {
  await createDraftQuote(fixture);
  const app = await launchQuoteScreen(fixture);
  app.device.network.setMode('offline');

  await pressMenuAction(app, 'Mark approved');
  await app.press('Yes, approved');

  expect(await app.findByText('Marked approved')).toBeOnTheScreen();
  app.device.network.setMode('online');
  await waitForRecords(fixture, 'quotes', [
    {status: 'approved', number: 'Q-1001', total: 22000},
  ]);
});

test('stores an edit of a sent quote in pendingRevision', async () => {
  await createSentQuote(fixture);
  const app = await launchQuoteScreen(fixture);

  await app.press('Revise');
  await app.enterText('Notes for the client', 'Includes haul-away');

  await waitForRecords(fixture, 'quotes', [
    {notes: '', pendingRevision: {notes: 'Includes haul-away'}},
  ]);
});

test('sends pendingRevision under the same number', async () => {
  await reviseTestQuote(fixture, await createSentQuote(fixture), {
    notes: 'Includes haul-away',
  });
  const app = await launchQuoteScreen(fixture);

  await app.press('Continue');
  await app.press('Send');
  await app.press('Send email');

  expect(await app.findByText('Revised')).toBeOnTheScreen();
  await waitForRecords(fixture, 'quotes', [
    {number: 'Q-1001', notes: 'Includes haul-away', pendingRevision: null},
  ]);
});

test('discards pendingRevision after confirmation', async () => {
  await reviseTestQuote(fixture, await createSentQuote(fixture), {
    notes: 'Includes haul-away',
  });
  const app = await launchQuoteScreen(fixture);

  await pressMenuAction(app, 'Discard revision');
  await app.findByText('Discard this revision?');
  await app.press('Discard revision');

  await waitForRecords(fixture, 'quotes', [{notes: '', pendingRevision: null}]);
});

test('shows the logo on the signing screen offline', async () => {
  const businessId = fixture.business.id;
  const file = {
    id: randomUUID(),
    businessId,
    scope: 'owner',
    contentType: 'image/png',
  };
  await writeFile(server.db, file, Buffer.from('logo'));
  const logoUrl = `/media/${file.id}`;
  await updateTestRecord(server, 'businesses', businessId, {logoUrl});
  await createSentQuote(fixture);
  const app = await launchQuoteScreen(fixture);
  const {fileStore, network} = app.device;
  await waitFor(async () =>
    expect(await fileStore.getFileUri(`media/${file.id}`)).not.toBeNull(),
  );
  network.setMode('offline');

  await app.press('Approve in person');

  expect(await app.findByLabelText('Your logo')).toBeOnTheScreen();
});

test('shows the decline reason', async () => {
  const quote = await createSentQuote(fixture);
  await updateTestRecord(server, 'quotes', quote.id, {
    status: 'declined',
    declinedAt: server.clock.now(),
    declineReason: 'Over our budget',
  });

  const app = await launchQuoteScreen(fixture);

  expect(await app.findByText('Over our budget')).toBeOnTheScreen();
});

test('converts an approved quote and opens the invoice draft', async () => {
  const quote = await createApprovedQuote(fixture);
  const app = await launchQuoteScreen(fixture);

  await app.press('Convert to invoice');

  expect(await app.findByLabelText('Total, $220.00')).toBeOnTheScreen();
  await waitForRecords(fixture, 'invoices', [
    {status: 'draft', quoteId: quote.id},
  ]);
});

test('duplicates an approved quote as a draft', async () => {
  await createApprovedQuote(fixture);
  const app = await launchQuoteScreen(fixture);

  await pressMenuAction(app, 'Duplicate');

  await waitForRecords(
    fixture,
    'quotes',
    expect.arrayContaining([
      expect.objectContaining({status: 'draft', total: 22000}),
    ]),
  );
});
