import {waitFor} from '@testing-library/react-native';
import {AppError} from '~errors/AppError';
import {launchAppAs, server} from '~support/app';
import {
  mockPickedPhotos,
  pressControls,
  waitForRecord,
} from '~support/appActions';
import {createApprovedQuote} from '~support/quotes';
import {runOperationAs, updateTestRecord} from '~support/server';
import {createWorkOrderFixture, editTestWorkOrder} from '~support/workOrders';

let fixture, app;

beforeEach(async () => {
  fixture = await createWorkOrderFixture(server);
  app = await launchAppAs(fixture.owner);
});

const openWorkOrder = () => app.press(/Kitchen sink repipe/);

function waitForWorkOrder(expectedFields) {
  return waitForRecord('workOrders', fixture.workOrder.id, expectedFields);
}

test('creates a work order offline after an invalid end is corrected', async () => {
  await app.press('New work order');
  app.device.network.setMode('offline');
  await app.press(/^Client,/);
  await app.press(/Maria Lopez/);
  await app.enterText('Job title', 'Leak check');
  await app.pickDate(/^Start date/, '2020-06-01');
  await app.pickDate(/^Start time/, '09:00');
  await app.pickDate(/^End time/, '08:00');
  await app.press('Save work order');
  await app.findByText('The job has to end after it starts');

  await app.pickDate(/^End time/, '10:30');
  await app.press('Save work order');

  expect(await app.findByText('Jun 1, 2020, 9:00–10:30 AM')).toBeOnTheScreen();
  expect(app.getByText('18 Oak Street')).toBeOnTheScreen();
});

test('keeps a checklist change that arrives while the form is open', async () => {
  await openWorkOrder();
  await app.press('More actions');
  await app.press('Edit work order');
  await app.enterText('Task 1', 'Cut out the trap');
  await editTestWorkOrder(fixture, fixture.assignee, {
    checklistChanges: [{id: 'item-1', done: true}],
  });

  await app.press('Save work order');

  await waitForWorkOrder({
    checklist: [{text: 'Cut out the trap', done: true}, {done: false}],
  });
});

test('converts an approved quote to a work order with its lines as tasks', async () => {
  await createApprovedQuote(fixture);
  await app.press('Quotes');
  await app.press(/Maria Lopez/);

  await app.press('Convert to work order');
  await app.press('Save work order');

  expect(
    await app.findByRole('checkbox', {name: 'Replace water heater'}),
  ).toBeOnTheScreen();
});

test('opens the invoice that it creates from a work order', async () => {
  await openWorkOrder();
  await app.press('More actions');

  await app.press('Create invoice');

  expect(await app.findByLabelText('Client, Maria Lopez')).toBeOnTheScreen();
});

test('copies a client’s new phone number to their open work order', async () => {
  await openWorkOrder();
  await app.press('More actions');
  await app.press('View client');
  await app.press('Edit');
  await app.enterText('Phone', '555 0199');

  await app.press('Save client');

  await waitForWorkOrder({clientPhone: '555 0199'});
});

test('keeps a client’s name that another device changed while the form was open', async () => {
  await openWorkOrder();
  await app.press('More actions');
  await app.press('View client');
  await app.press('Edit');
  await app.enterText('Phone', '555 0199');
  await updateTestRecord(server, 'clients', fixture.client.id, {
    name: 'Maria Lind',
  });
  await app.findByText('Maria Lind');

  await app.press('Save client');

  await waitForWorkOrder({clientName: 'Maria Lind', clientPhone: '555 0199'});
});

test('requires a name and a signature to complete', async () => {
  await openWorkOrder();
  await app.press('Complete job');

  await app.press('Confirm and complete');

  expect(await app.findByText('Enter your full name')).toBeOnTheScreen();
  expect(app.getByText('Draw your signature in the box')).toBeOnTheScreen();
});

describe('taking a photo', () => {
  beforeEach(async () => {
    await openWorkOrder();
    await app.press('Add photo');
  });

  test('offers the system settings after a denied permission', async () => {
    const {imagePicker, device} = app.device;
    imagePicker.pickImages.mockRejectedValue(new AppError('permission-denied'));

    await app.press('Take a photo');
    await app.press('Open Settings');

    await waitFor(() => expect(device.openSettings).toHaveBeenCalled());
  });

  async function openSettingsWithPendingUpload() {
    await mockPickedPhotos(app);
    const upload = jest.spyOn(app.adapters.mediaStore, 'upload');
    app.adapters.mediaStore.setFailing(true);
    await app.press('Take a photo');
    await app.findByLabelText('Photo 1, pending');
    // An upload starts after its record's op has left the queue.
    await waitFor(() => expect(upload).toHaveBeenCalled());
    await pressControls(app, ['Back', 'More', 'Settings']);
  }

  test('counts a pending upload in the leave warning', async () => {
    await runOperationAs(server, fixture.owner, 'changeMemberRole', {
      memberId: fixture.assignee.id,
      role: 'owner',
    });
    await openSettingsWithPendingUpload();

    await app.press('Leave this business');

    expect(await app.findByText(/1 unsynced change/)).toBeOnTheScreen();
  });

  test('deletes the file of a pending upload after a confirmed sign-out', async () => {
    const {fileStore} = app.device;
    const importFile = jest.spyOn(fileStore, 'importFile');
    await openSettingsWithPendingUpload();

    await app.press('Sign out');
    await app.findByText('1 change hasn’t synced');
    await app.press('Delete and sign out');

    await app.findByText('Email me a code');
    const [{path}] = importFile.mock.lastCall;
    expect(await fileStore.getFileUri(path)).toBeNull();
  });
});
