import {waitFor} from '@testing-library/react-native';
import {server} from '~support/app';
import {launchAndPress, waitForRecord} from '~support/appActions';
import {waitForRecords} from '~support/documentScreens';
import {
  createTestBusiness,
  createTestClient,
  createTestRecord,
} from '~support/server';

let business, owner;

beforeEach(async () => {
  ({business, owner} = await createTestBusiness(server));
});

const openClientList = () => launchAndPress(owner, ['More', 'Clients']);
const openClientMenu = () =>
  launchAndPress(owner, ['More', 'Clients', /Maria Lopez/, 'More actions']);

test('stores a new client on the server', async () => {
  const app = await openClientList();

  await app.press('Add a client');
  await app.enterText('Name', 'Helen Marsh');
  await app.enterText('Email', ' Helen@Example.com ');
  await app.press('Save client');

  await waitForRecords({business}, 'clients', [
    {name: 'Helen Marsh', email: 'helen@example.com', ownerId: owner.id},
  ]);
});

test('keeps the typed name when the email is invalid', async () => {
  const app = await openClientList();

  await app.press('Add a client');
  await app.enterText('Name', 'Helen Marsh');
  await app.enterText('Email', 'helen@');
  await app.press('Save client');

  await app.findByText('Enter an email like name@example.com');
  expect(app.getByDisplayValue('Helen Marsh')).toBeOnTheScreen();
});

test('finds a client by a misspelled name', async () => {
  await createTestClient(server, business, {name: 'Sam Whitaker'});
  await createTestClient(server, business, {name: 'Nora Castillo'});
  const app = await openClientList();

  await app.enterText('Search name, phone or street', 'witaker');

  await waitFor(() => expect(app.queryByText('Nora Castillo')).toBeNull());
  expect(app.getByText('Sam Whitaker')).toBeOnTheScreen();
});

test('archives a client', async () => {
  const client = await createTestClient(server, business);
  const app = await openClientMenu();

  await app.press(/Archive client/);

  await waitForRecord('clients', client.id, {archived: true});
});

test('does not report an empty client list when all clients are archived', async () => {
  await createTestClient(server, business, {archived: true});

  const app = await openClientList();

  expect(await app.findByText('No active clients')).toBeOnTheScreen();
});

test('deletes a client without documents', async () => {
  await createTestClient(server, business);
  const app = await openClientMenu();

  await app.press(/Delete client/);
  await app.press('Delete');

  expect(await app.findByText('No clients yet')).toBeOnTheScreen();
});

test('disables deletion for a client with a document', async () => {
  const client = await createTestClient(server, business);
  await createTestRecord(server, 'quotes', {
    businessId: business.id,
    clientId: client.id,
    status: 'draft',
    lineItems: [],
    validUntil: '2027-01-31',
  });

  const app = await openClientMenu();

  expect(
    await app.findByText(
      'They have jobs, quotes or invoices. Archive them instead.',
    ),
  ).toBeOnTheScreen();
});
