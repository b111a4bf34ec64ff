import {readFile} from 'node:fs/promises';
import {PROJECT_ID} from '~dev/addresses';
import {createBrowserPage} from '~support/browser';
import {createInvoiceFixture} from '~support/invoices';
import {createTestClient, createTestContext} from '~support/server';
import {
  clickButton,
  signIn,
  startWebApp,
  waitForHeading,
  WEB_APP_URL,
} from '~support/webApp';
import '~support/retryEmulatorFaults';

const BUILD_TIMEOUT_MS = 600000;
const EXTRA_CLIENT_COUNT = 80;

jest.setTimeout(180000);

let page, errors, client;

beforeAll(async () => {
  await startWebApp();
  const context = createTestContext({projectId: PROJECT_ID});
  const fixture = await createInvoiceFixture({}, context);
  client = fixture.client;
  await Promise.all(
    Array.from({length: EXTRA_CLIENT_COUNT}, (_, index) =>
      createTestClient(context, fixture.business, {name: `Tenant ${index}`}),
    ),
  );
  ({page, errors} = await createBrowserPage({baseURL: WEB_APP_URL}));
  page.setDefaultTimeout(60000);
  await signIn(page, fixture.owner.email);
}, BUILD_TIMEOUT_MS);

async function openDrawerItem(name) {
  await page.getByRole('tab', {name: 'More'}).click();
  await clickButton(page, name);
}

async function openClientFromList() {
  await page.goto('/clients');
  await clickButton(page, /Maria Lopez/);
  await page.waitForURL(`/clients/${client.id}`);
}

test('takes an invoice from a reloaded draft to a PDF in the archive', async () => {
  await page.goto('/');
  await clickButton(page, 'New invoice');
  await clickButton(page, /^Client,/);
  await page.getByRole('radio', {name: /Maria Lopez/}).click();
  await clickButton(page, 'Add line');
  await page.getByLabel('Description').fill('Replace water heater');
  await page.getByLabel('Unit price').fill('200');
  await clickButton(page, 'Done');
  await page.getByRole('dialog').waitFor({state: 'detached'});

  await page.reload();
  await clickButton(page, 'Send');
  await clickButton(page, 'Send email');
  await clickButton(page, 'Record payment');
  await clickButton(page, 'Save payment');
  await page.getByRole('button', {name: 'Share receipt'}).waitFor();

  await page.goBack();
  await openDrawerItem('Archive');
  await page.getByPlaceholder('Search the archive').fill('Maria');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download INV-1001'),
  ]);

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  expect(errors).toEqual([]);
});

test('follows the browser history, and sets the title of each screen', async () => {
  await openClientFromList();

  await page.goBack();
  await waitForHeading(page, 'Clients');
  const listTitle = await page.title();
  await page.goForward();
  await waitForHeading(page, 'Maria Lopez');

  expect([listTitle, await page.title()]).toEqual([
    'Clients · Crewslip',
    'Client · Crewslip',
  ]);
});

test('returns to Home from a screen that was opened by URL', async () => {
  await page.goto(`/clients/${client.id}`);

  await clickButton(page, 'Back');

  await page.waitForURL('/');
  expect(await page.title()).toBe('Home · Crewslip');
});

test('keeps a covered list virtualized', async () => {
  await openClientFromList();
  await clickButton(page, 'More actions');

  expect(await page.getByText(/^Tenant \d+$/).count()).toBeLessThan(
    EXTRA_CLIENT_COUNT / 2,
  );
});

test('hides the controls of an inactive tab screen', async () => {
  await page.goto('/');
  await page.getByText('New work order').waitFor();

  await openDrawerItem('Clients');

  await waitForHeading(page, 'Clients');
  expect(await page.getByText('New work order').isVisible()).toBe(false);
});

test('opens the store in a second tab only after the first has left', async () => {
  await openClientFromList();
  const [secondPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.evaluate('void open("/clients")'),
  ]);
  await secondPage.getByText('Crewslip is open in another tab').waitFor();
  expect(await secondPage.getByRole('tab').count()).toBe(0);

  await page.goto('about:blank');

  await waitForHeading(secondPage, 'Clients');
  await secondPage.close();
});
