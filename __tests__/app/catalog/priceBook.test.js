import {server} from '~support/app';
import {launchAndPress} from '~support/appActions';
import {createTestCatalogItem} from '~support/catalog';
import {waitForRecords} from '~support/documentScreens';
import {createInvoiceFixture} from '~support/invoices';

let fixture;

beforeEach(async () => {
  fixture = await createInvoiceFixture({}, server);
});

function createItem(overrides) {
  return createTestCatalogItem(server, fixture.business, overrides);
}

test('sends a five-line quote in 12 taps from Home', async () => {
  const descriptions = ['Valve', 'Labor', 'Permit', 'Heater', 'Tank'];
  await Promise.all(descriptions.map(description => createItem({description})));
  const taps = [
    'New quote',
    /^Client,/,
    fixture.client.name,
    'Add from price book',
    ...descriptions,
    'Add 5 items',
    'Send',
    'Send email',
  ];

  await launchAndPress(fixture.owner, taps);

  await waitForRecords(fixture, 'quotes', [
    {
      status: 'sent',
      total: 42500,
      lineItems: descriptions.map(description => ({description})),
    },
  ]);
  expect(taps).toHaveLength(12);
});

test('adds a picked item with its typed and stepped quantity', async () => {
  await createItem();
  const app = await launchAndPress(fixture.owner, [
    'New quote',
    'Add from price book',
    'Service call',
  ]);

  await app.enterText('Quantity: Service call', '1.5');
  await app.press('More: Service call');
  await app.press('Add 1 item');

  await waitForRecords(fixture, 'quotes', [
    {lineItems: [{qty: 2.5}], total: 21250},
  ]);
});

test('disables the picker button while a quantity is invalid', async () => {
  await createItem();
  const app = await launchAndPress(fixture.owner, [
    'New quote',
    'Add from price book',
    'Service call',
  ]);

  await app.enterText('Quantity: Service call', '0');

  expect(app.getByRole('button', {name: 'Add 1 item'})).toBeDisabled();
});

test('fills a line from a suggestion', async () => {
  await createItem();
  const app = await launchAndPress(fixture.owner, ['New quote', 'Add line']);

  await app.enterText('Description', 'serv');
  await app.press('Service call');
  await app.press('Done');

  await waitForRecords(fixture, 'quotes', [
    {
      lineItems: [
        {description: 'Service call', unitPrice: 8500, taxable: false},
      ],
    },
  ]);
});

test('updates the saved item when a line is saved to the price book again', async () => {
  const app = await launchAndPress(fixture.owner, ['New quote', 'Add line']);
  await app.enterText('Description', 'Valve');
  await app.enterText('Unit price', '20');
  await app.press('Save to price book');
  await app.findByText('In your price book');

  await app.enterText('Unit price', '25');
  await app.press('Update in price book');

  await waitForRecords(fixture, 'catalogItems', [
    {description: 'Valve', unitPrice: 2500},
  ]);
});

test('replays an item that was added offline', async () => {
  const app = await launchAndPress(fixture.owner, [
    'More',
    'Price book',
    'Add an item',
  ]);
  app.device.network.setMode('offline');
  await app.enterText('Description', 'Valve');
  await app.enterText('Unit price', '20');
  await app.press('Save item');
  await app.findByText('Not synced yet · Taxable');

  app.device.network.setMode('online');

  await waitForRecords(fixture, 'catalogItems', [
    {description: 'Valve', unitPrice: 2000},
  ]);
});

test('keeps the price of a line when its item is edited', async () => {
  await createItem();
  const app = await launchAndPress(fixture.owner, [
    'New quote',
    'Add from price book',
    'Service call',
    'Add 1 item',
    'Back',
    'More',
    'Price book',
    'Service call',
  ]);

  await app.enterText('Unit price', '99');
  await app.press('Save item');

  await waitForRecords(fixture, 'catalogItems', [{unitPrice: 9900}]);
  await waitForRecords(fixture, 'quotes', [{lineItems: [{unitPrice: 8500}]}]);
});

test('deletes an item after confirmation', async () => {
  await createItem();

  await launchAndPress(fixture.owner, [
    'More',
    'Price book',
    'Service call',
    'Delete',
    'Delete item',
  ]);

  await waitForRecords(fixture, 'catalogItems', [
    {deletedAt: expect.any(Number)},
  ]);
});
