import {waitFor} from '@testing-library/react-native';
import {launchAppAs, server} from '~support/app';
import {
  createTestBusiness,
  createTestClient,
  createTestRecord,
  getTestRecord,
  listTestRecords,
} from '~support/server';

async function openClientList(owner) {
  const app = await launchAppAs(owner);
  await app.press('More');
  await app.press('Clients');
  return app;
}

async function openClientMenu(owner) {
  const app = await openClientList(owner);
  await app.press(/Maria Lopez/);
  await app.press('More actions');
  return app;
}

test('stores a new client on the server', async () => {
  const {business, owner} = await createTestBusiness(server);
  const app = await openClientList(owner);

  await app.press('Add a client');
  await app.enterText('Name', 'Helen Marsh');
  await app.enterText('Email', ' Helen@Example.com ');
  await app.press('Save client');

  await waitFor(async () =>
    expect(await listTestRecords(server, 'clients', business.id)).toMatchObject(
      [{name: 'Helen Marsh', email: 'helen@example.com', ownerId: owner.id}],
    ),
  );
});

test('keeps the typed name when the email is invalid', async () => {
  const {owner} = await createTestBusiness(server);
  const app = await openClientList(owner);

  await app.press('Add a client');
  await app.enterText('Name', 'Helen Marsh');
  await app.enterText('Email', 'helen@');
  await app.press('Save client');

  await app.findByText('Enter an email like name@example.com');
  expect(app.getByDisplayValue('Helen Marsh')).toBeOnTheScreen();
});

test('finds a client by a misspelled name', async () => {
  const {business, owner} = await createTestBusiness(server);
  await createTestClient(server, business, {name: 'Sam Whitaker'});
  await createTestClient(server, business, {name: 'Nora Castillo'});
  const app = await openClientList(owner);

  await app.enterText('Search name, phone or address', 'witaker');

  await waitFor(() => expect(app.queryByText('Nora Castillo')).toBeNull());
  expect(app.getByText('Sam Whitaker')).toBeOnTheScreen();
});

test('archives a client', async () => {
  const {business, owner} = await createTestBusiness(server);
  const client = await createTestClient(server, business);
  const app = await openClientMenu(owner);

  await app.press(/Archive client/);

  await waitFor(async () =>
    expect(await getTestRecord(server, 'clients', client.id)).toMatchObject({
      archived: true,
    }),
  );
});

test('does not report an empty client list when all clients are archived', async () => {
  const {business, owner} = await createTestBusiness(server);
  await createTestClient(server, business, {archived: true});

  const app = await openClientList(owner);

  expect(await app.findByText('No active clients')).toBeOnTheScreen();
});

test('deletes a client without documents', async () => {
  const {business, owner} = await createTestBusiness(server);
  await createTestClient(server, business);
  const app = await openClientMenu(owner);

  await app.press(/Delete client/);
  await app.press('Delete');

  expect(await app.findByText('No clients yet')).toBeOnTheScreen();
});

test('disables deletion for a client with a document', async () => {
  const {business, owner} = await createTestBusiness(server);
  const client = await createTestClient(server, business);
  await createTestRecord(server, 'quotes', {
    businessId: business.id,
    clientId: client.id,
    status: 'draft',
    lineItems: [],
    validUntil: '2027-01-31',
  });

  const app = await openClientMenu(owner);

  expect(
    await app.findByText(
      'They have jobs, quotes or invoices. Archive them instead.',
    ),
  ).toBeOnTheScreen();
});
