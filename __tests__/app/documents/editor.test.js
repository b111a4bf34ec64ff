import {waitFor} from '@testing-library/react-native';
import {launchAppAs, relaunchApp, server} from '~support/app';
import {getStoredText} from '~support/appActions';
import {
  launchInvoiceScreen,
  openInvoiceList,
  pressMenuAction,
  waitForRecords,
  waitForTextRemoval,
} from '~support/documentScreens';
import {
  createDraftInvoice,
  createInvoiceFixture,
  createTestLineItem,
} from '~support/invoices';

const NOTES_LABEL = 'Notes for the client';

let fixture;

beforeEach(async () => {
  fixture = await createInvoiceFixture({}, server);
});

async function launchEditor(draftOverrides) {
  await createDraftInvoice(fixture, draftOverrides);
  return launchInvoiceScreen(fixture);
}

function createLineItems(count) {
  return Array.from({length: count}, (_, sort) =>
    createTestLineItem({description: `Part ${sort + 1}`, sort}),
  );
}

test('creates no draft when the editor closes without an edit', async () => {
  const app = await launchAppAs(fixture.owner);

  await app.press('New invoice');
  await app.press('Back');
  await openInvoiceList(app);

  expect(await app.findByText('No invoices yet')).toBeOnTheScreen();
});

test('restores notes typed offline after the app is killed', async () => {
  const app = await launchAppAs(fixture.owner);
  await app.press('New invoice');
  app.device.network.setMode('offline');
  await app.enterText(NOTES_LABEL, 'Gate code 4417');
  await waitFor(() => expect(getStoredText(app)).toContain('Gate code'));

  const relaunchedApp = await relaunchApp(app);
  await openInvoiceList(relaunchedApp);
  await relaunchedApp.press('No client yet');

  expect(
    await relaunchedApp.findByDisplayValue('Gate code 4417'),
  ).toBeOnTheScreen();
});

test('restores the incomplete first line of a new draft after the app is killed', async () => {
  const app = await launchAppAs(fixture.owner);
  await app.press('New invoice');
  await app.press('Add line');
  await app.enterText('Description', 'Snake the main');
  await waitFor(() => expect(getStoredText(app)).toContain('Snake the main'));

  const relaunchedApp = await relaunchApp(app);
  await openInvoiceList(relaunchedApp);
  await relaunchedApp.press('No client yet');

  expect(
    await relaunchedApp.findByDisplayValue('Snake the main'),
  ).toBeOnTheScreen();
});

test('saves a restored edit to the line that it was typed in', async () => {
  const app = await launchEditor({lineItems: createLineItems(2)});
  await app.press('Part 2');
  await app.enterText('Description', 'Brass valve');
  await waitFor(() => expect(getStoredText(app)).toContain('Brass valve'));

  const relaunchedApp = await relaunchApp(app);
  await openInvoiceList(relaunchedApp);
  await relaunchedApp.press(fixture.client.name);
  await relaunchedApp.findByDisplayValue('Brass valve');
  await relaunchedApp.press('Done');

  await waitForRecords(fixture, 'invoices', [
    {lineItems: [{description: 'Part 1'}, {description: 'Brass valve'}]},
  ]);
});

test('removes a discarded line from the device store', async () => {
  const app = await launchEditor();
  await app.press('Add line');
  await app.enterText('Description', 'Brass valve');
  await waitFor(() => expect(getStoredText(app)).toContain('Brass valve'));

  await app.press('Close');
  await app.press('Discard');

  await waitFor(() => expect(getStoredText(app)).not.toContain('Brass valve'));
});

test('shows the send issue of a draft without a client', async () => {
  const app = await launchAppAs(fixture.owner);

  await app.press('New invoice');
  await app.press('Send');

  expect(await app.findByRole('alert')).toHaveTextContent('Choose a client');
});

test('stores a discount as a negative line', async () => {
  const app = await launchEditor();

  await app.press('Add discount');
  await app.enterText('Amount off', '20');
  await app.press('Done');

  await waitForRecords(fixture, 'invoices', [
    {lineItems: [{unitPrice: 20000}, {unitPrice: -2000}], total: 18000},
  ]);
});

test('stores a picked due date', async () => {
  const app = await launchEditor();

  await app.pickDate(/^Due date/, '2031-05-09');

  await waitForRecords(fixture, 'invoices', [{dueDate: '2031-05-09'}]);
});

test('reorders a line without a drag gesture', async () => {
  const app = await launchEditor({lineItems: createLineItems(2)});

  await app.press('Part 1');
  await app.press('Move down');

  await waitForRecords(fixture, 'invoices', [
    {lineItems: [{description: 'Part 2'}, {description: 'Part 1'}]},
  ]);
});

test('removes a line after confirmation', async () => {
  const app = await launchEditor({lineItems: createLineItems(2)});

  await app.press('Part 1');
  await app.press('Remove');
  await app.press('Remove line');

  await waitForRecords(fixture, 'invoices', [
    {lineItems: [{description: 'Part 2'}], total: 20000},
  ]);
});

test('keeps an incomplete line when the discard prompt is cancelled', async () => {
  const app = await launchEditor();
  await app.press('Add line');
  await app.enterText('Description', 'Snake the main drain');

  await app.press('Close');
  await app.press('Keep editing');

  await waitForTextRemoval(app, 'Keep editing');
  expect(app.getByDisplayValue('Snake the main drain')).toBeOnTheScreen();
});

test('rejects a line past MAX_LINE_ITEM_COUNT and keeps its text', async () => {
  const app = await launchEditor({lineItems: createLineItems(500)});

  await app.press('Add line');
  await app.enterText('Description', 'Disposal fee');
  await app.enterText('Unit price', '25');
  await app.press('Done');

  await app.findByText('Use at most 500 lines');
  expect(app.getByDisplayValue('Disposal fee')).toBeOnTheScreen();
});

test('asks before leaving with notes past MAX_NOTES_LENGTH', async () => {
  const app = await launchEditor();
  await app.enterText(NOTES_LABEL, 'x'.repeat(10001));
  await app.findByText('Use at most 10,000 characters');

  await app.press('Back');

  expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('subtracts a deposit from the balance of a draft', async () => {
  const app = await launchEditor();

  await app.press('Deposit received');
  await app.enterText('Amount', '50');
  await app.press('Save deposit');

  expect(await app.findByLabelText('Balance due, $150.00')).toBeOnTheScreen();
  await waitForRecords(fixture, 'invoices', [
    {status: 'draft', amountPaid: 5000},
  ]);
});

test('deletes a draft after confirmation', async () => {
  const app = await launchEditor();

  await pressMenuAction(app, 'Delete draft');
  await app.findByText('Delete this draft?');
  await app.press('Delete draft');

  expect(await app.findByText('No invoices yet')).toBeOnTheScreen();
  await waitForRecords(fixture, 'invoices', [{deletedAt: expect.any(Number)}]);
});

test('makes a draft read-only while the subscription is inactive', async () => {
  fixture = await createInvoiceFixture({subscriptionActive: false}, server);

  const app = await launchEditor();

  expect(await app.findByLabelText(NOTES_LABEL)).toHaveProp('readOnly', true);
  expect(app.getByRole('button', {name: /^Due date/})).toBeDisabled();
});
