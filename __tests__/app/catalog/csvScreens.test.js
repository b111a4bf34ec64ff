import {waitFor} from '@testing-library/react-native';
import {launchAppAs, server} from '~support/app';
import {waitForRecords} from '~support/documentScreens';
import {createTestBusiness, createTestClient} from '~support/server';

async function pickFileFromList({owner}, listName, text) {
  const app = await launchAppAs(owner);
  app.device.documentPicker.pickTextFile.mockResolvedValue({
    name: 'export.csv',
    text,
  });
  await app.press('More');
  await app.press(listName);
  await app.press('Import a CSV file');
  await app.press('Choose a CSV file');
  return app;
}

test('imports the price book from its empty list', async () => {
  const fixture = await createTestBusiness(server);
  const app = await pickFileFromList(
    fixture,
    'Price book',
    'Our prices\nItem;Price\nValve;20,50\nValve;20,50\nPipe;',
  );

  await app.press('Import 1 item');

  await app.findByText('1 item imported');
  expect(
    app.getByText('Left out: 1 duplicate and 1 skipped row.'),
  ).toBeOnTheScreen();
  await waitForRecords(fixture, 'catalogItems', [
    {description: 'Valve', unitPrice: 2050, ownerId: fixture.owner.id},
  ]);
});

test('previews duplicate and skipped rows with their numbers and reasons', async () => {
  const fixture = await createTestBusiness(server);
  const app = await pickFileFromList(
    fixture,
    'Clients',
    'Name,Phone\nAda,1\nAda,1\n,2',
  );

  await app.press(/Duplicates/);
  expect(await app.findByText('Row 3 · Same as row 2')).toBeOnTheScreen();
  await app.press(/Skipped/);
  expect(await app.findByText('Row 4 · Has no name')).toBeOnTheScreen();
});

test('names the columns of a file without a usable header', async () => {
  const fixture = await createTestBusiness(server);

  const app = await pickFileFromList(
    fixture,
    'Clients',
    'Who,Where\nAda,9 Elm',
  );

  expect(
    await app.findByText(
      'The first row must name the columns, including “Name”. This file has: Who, Where.',
    ),
  ).toBeOnTheScreen();
});

test('exports clients offline with an inactive subscription', async () => {
  const {business, owner} = await createTestBusiness(server, {
    subscriptionActive: false,
  });
  await createTestClient(server, business, {
    name: '=SUM(A1)',
    email: '',
    phone: '+44 20',
    address: '',
  });
  const app = await launchAppAs(owner);
  const {fileStore, network, sharing} = app.device;
  let sharedText;
  sharing.shareFile.mockImplementation(async ({uri}) => {
    sharedText = fileStore.readBytes(uri).toString();
  });
  await app.press('More');
  await app.press('Settings');
  network.setMode('offline');

  await app.press('Import and export');
  await app.press('Export clients');
  await app.press('Share');

  await waitFor(() =>
    expect(sharedText).toBe(
      `\uFEFFName,Email,Phone,Address,Archived\r\n"'=SUM(A1)",,"'+44 20",,No\r\n`,
    ),
  );
});
