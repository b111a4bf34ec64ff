import {fireEvent, waitFor} from '@testing-library/react-native';
import sharp from 'sharp';
import {launchAppAs, server} from '~support/app';
import {launchAndPress, mockPickedPhotos} from '~support/appActions';
import {createChatFixture, sendTestMessage} from '~support/chat';
import {listTestRecords} from '~support/server';

let fixture;

beforeEach(async () => {
  fixture = await createChatFixture(server);
});

function openTeamChat(member) {
  return launchAndPress(member, [/^Chat/, /^Team chat/]);
}

async function sendText(app, text) {
  await app.enterText('Message', text);
  await app.press('Send');
}

async function attachPhoto(app) {
  await mockPickedPhotos(app);
  await app.press('Add photo');
  await app.press('Choose from library');
  await app.findByLabelText('Remove photo 1');
}

test('two apps exchange text and a photo in a work order thread', async () => {
  const ownerApp = await launchAppAs(fixture.owner);
  const crewApp = await launchAppAs(fixture.assignee);
  await crewApp.press('Jobs');
  await crewApp.press(/Kitchen sink repipe/);
  await ownerApp.press('Chat');
  await ownerApp.press(/^Kitchen sink repipe/);

  await sendText(ownerApp, 'How bad is the trap?');
  await crewApp.press('Job chat, 1 unread');
  await crewApp.findByText('How bad is the trap?');
  await attachPhoto(crewApp);
  await sendText(crewApp, 'Rusted through');

  await ownerApp.findByText('Rusted through');
  await ownerApp.findByLabelText('Photo, uploaded');
  const messages = await listTestRecords(
    server,
    'messages',
    fixture.business.id,
  );
  const {photoUrl} = messages.find(message => message.photoUrl);
  const uri = await ownerApp.adapters.mediaStore.get(photoUrl);
  expect(
    await sharp(ownerApp.device.fileStore.readBytes(uri)).metadata(),
  ).toMatchObject({format: 'jpeg', width: 40, height: 30});
}, 120000);

test('shows a message as queued offline, and as sent after reconnection', async () => {
  const app = await openTeamChat(fixture.assignee);
  app.device.network.setMode('offline');

  await sendText(app, 'Running late');
  await app.findByText('Queued · sends when you’re online');
  app.device.network.setMode('online');

  expect(await app.findByText(/^Sent \d/)).toBeOnTheScreen();
});

test('clears the unread count when the thread is opened', async () => {
  const app = await launchAppAs(fixture.assignee);
  await app.press('Chat');
  await sendTestMessage(server, fixture.owner);

  await app.press(/^Team chat · 1 unread · Dana: On my way/);
  await app.press('Back');

  expect(await app.findByText('No unread messages')).toBeOnTheScreen();
});

test('keeps unsent text after leaving the thread', async () => {
  const app = await openTeamChat(fixture.assignee);
  await app.enterText('Message', 'Need the 22 mm');

  await app.press('Back');
  await app.press('Team chat · Draft: Need the 22 mm');

  expect(await app.findByDisplayValue('Need the 22 mm')).toBeOnTheScreen();
});

test('asks before leaving a thread with an unsent photo', async () => {
  const app = await openTeamChat(fixture.assignee);
  await attachPhoto(app);

  await app.press('Back');
  await app.press('Stay here');

  expect(await app.findByLabelText('Remove photo 1')).toBeOnTheScreen();
});

test('disables Send above 4,000 characters and names the limit', async () => {
  const app = await openTeamChat(fixture.assignee);

  await app.enterText('Message', 'a'.repeat(4001));

  await app.findByText('Use at most 4,000 characters');
  expect(app.getByLabelText('Send')).toBeDisabled();
});

test('copies a message on a long press', async () => {
  await sendTestMessage(server, fixture.owner, {body: 'Gate code 4417'});
  const app = await openTeamChat(fixture.assignee);

  fireEvent(await app.findByText('Gate code 4417'), 'longPress');

  await waitFor(() =>
    expect(app.device.sharing.copyText).toHaveBeenCalledWith('Gate code 4417'),
  );
});
