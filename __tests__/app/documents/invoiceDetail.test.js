import {launchAppAs, server} from '~support/app';
import {createTestArchiveItem} from '~support/archive';
import {
  launchInvoiceScreen,
  pressMenuAction,
  waitForRecords,
} from '~support/documentScreens';
import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
} from '~support/invoices';

let fixture;
let invoice;

beforeEach(async () => {
  fixture = await createInvoiceFixture({}, server);
  invoice = await createSentInvoice(fixture);
});

test('lists only overdue invoices from the Overdue metric', async () => {
  await createSentInvoice(fixture, {dueDate: '2020-01-15'});
  const app = await launchAppAs(fixture.owner);

  await app.press(/^Overdue, 1/);

  expect(await app.findByText(/INV-1002/)).toBeOnTheScreen();
  expect(app.queryByText(/INV-1001/)).toBeNull();
});

test('records a payment offline and replays it after reconnection', async () => {
  const app = await launchInvoiceScreen(fixture);
  app.device.network.setMode('offline');

  await app.press('Record payment');
  await app.press('Check');
  await app.press('Save payment');

  await app.findByText('Paid in full');
  expect(app.getByText('Not synced yet')).toBeOnTheScreen();
  app.device.network.setMode('online');
  await waitForRecords(fixture, 'payments', [{amount: 20000, method: 'check'}]);
});

test('dates an earlier payment in the business time zone', async () => {
  const app = await launchInvoiceScreen(fixture);

  await app.press('Record payment');
  await app.pickDate(/^Paid on/, '2020-01-31');
  await app.press('Save payment');

  await waitForRecords(fixture, 'payments', [
    {paidAt: Date.parse('2020-01-31T18:00Z')},
  ]);
});

test('records a payment above the balance after confirmation', async () => {
  const app = await launchInvoiceScreen(fixture);

  await app.press('Record payment');
  await app.enterText('Amount', '250');
  await app.press('Save payment');
  await app.press('Record anyway');

  expect(await app.findByText(/Overpaid by \$50\.00/)).toBeOnTheScreen();
});

test('reopens a paid invoice when its payment is reversed', async () => {
  await recordTestPayment(fixture, invoice);
  const app = await launchInvoiceScreen(fixture);

  await app.press('Reverse the $200.00 payment');
  await app.press('Reverse payment');

  expect(await app.findByText('Payment reversed')).toBeOnTheScreen();
  expect(await app.findByText('Balance due')).toBeOnTheScreen();
});

test('names the closed year in the reversal prompt', async () => {
  await recordTestPayment(fixture, invoice, {
    amount: 5000,
    paidAt: Date.parse('2025-06-10T17:00Z'),
  });
  await createTestArchiveItem(fixture, {
    kind: 'year_close',
    year: 2025,
    month: null,
  });
  const app = await launchInvoiceScreen(fixture);

  await app.press('Reverse the $50.00 payment');

  expect(await app.findByText(/2025 is closed/)).toBeOnTheScreen();
});

test('reschedules the queued reminder when the schedule changes', async () => {
  const app = await launchInvoiceScreen(fixture);

  await app.press('Edit reminders');
  await app.pickDate(/^Due date,/, '2099-01-20');
  await app.press('Remove reminder: 3 days before the due date');
  await app.press('Save');

  await waitForRecords(fixture, 'invoices', [
    {nextReminderAt: Date.parse('2099-01-20T15:00Z')},
  ]);
  expect(await app.findByText('On the due date')).toBeOnTheScreen();
});

test('copies the pay link', async () => {
  const app = await launchInvoiceScreen(fixture);

  await app.press('Copy pay link');

  expect(app.device.sharing.copyText).toHaveBeenCalledWith(
    `${app.adapters.config.serverUrl}/i/${invoice.publicToken}`,
  );
});

test('voids an invoice after confirmation', async () => {
  const app = await launchInvoiceScreen(fixture);

  await app.press('Void');
  await app.press('Void invoice');

  expect(await app.findByText('Voided')).toBeOnTheScreen();
});

test('opens the replacement draft with the payments of a voided invoice', async () => {
  await recordTestPayment(fixture, invoice, {amount: 5000});
  const app = await launchInvoiceScreen(fixture);

  await pressMenuAction(app, 'Void and duplicate');
  await app.press('Void and copy');

  expect(await app.findByText('Deposit of $50.00')).toBeOnTheScreen();
});
