import {waitFor} from '@testing-library/react-native';
import {HOUR_MS} from '~domain/dates/durations';
import {launchAppAs, server} from '~support/app';
import {createTestArchiveItem} from '~support/archive';
import {openDrawerScreen} from '~support/archiveScreens';
import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
} from '~support/invoices';
import {createTestRecord} from '~support/server';

let fixture;
let app;

beforeEach(async () => {
  fixture = await createInvoiceFixture({}, server);
  await recordTestPayment(fixture, await createSentInvoice(fixture));
  app = await launchAppAs(fixture.owner);
  await openDrawerScreen(app, 'Archive');
});

function createRunningExport(deadlineAt) {
  return createTestRecord(server, 'archiveJobs', {
    businessId: fixture.business.id,
    kind: 'export',
    year: null,
    status: 'running',
    fileCount: 41,
    writtenFileCount: 27,
    deadlineAt,
  });
}

test('shares a PDF found by search', async () => {
  await app.enterText('Search the archive', 'lopez 1001');
  await app.press(/INV-1001 · Maria Lopez/);

  await app.press('Share');

  await waitFor(() =>
    expect(app.device.sharing.shareFile).toHaveBeenCalledWith({
      uri: expect.any(String),
      fileName: 'INV-1001 Maria Lopez.pdf',
      contentType: 'application/pdf',
    }),
  );
});

test('shows the progress of an export that this screen did not start', async () => {
  await createRunningExport(Date.now() + HOUR_MS);

  expect(
    await app.findByText('Building your ZIP · 27 of 41 files'),
  ).toBeOnTheScreen();
});

test('retries an interrupted export', async () => {
  await createRunningExport(Date.now() - HOUR_MS);

  await app.press('Retry');

  expect(await app.findByText('Your ZIP is ready')).toBeOnTheScreen();
});

test('counts the items archived after a completed export', async () => {
  await app.press('Export All');
  await app.findByText('Your ZIP is ready');

  await createTestArchiveItem(fixture, {paidDate: '2026-03-02'});

  expect(await app.findByText(/add 1 newer file$/)).toBeOnTheScreen();
});

test('warns that the pack excludes a payment dated in a closed year', async () => {
  await createTestArchiveItem(fixture, {
    kind: 'year_close',
    year: 2024,
    month: null,
  });
  await createSentInvoice(fixture);
  await openDrawerScreen(app, 'Invoices');
  await app.press(/INV-1002/);
  await app.press('Record payment');

  await app.pickDate(/^Paid on/, '2024-12-30');

  expect(await app.findByText('2024 is closed')).toBeOnTheScreen();
});
