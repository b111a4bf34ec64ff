import {waitFor} from '@testing-library/react-native';
import {DAY_MS} from '~domain/dates/durations';
import {AppError} from '~errors/AppError';
import {sendMessage} from '~redux/chat/sendMessage';
import {channelRead, draftChanged} from '~redux/reducers/chatSlice';
import {selectMessages, selectUnreadCounts} from '~redux/selectors/chat';
import {launchSessionAs, relaunchSession} from '~support/app/launchSession';
import {server} from '~support/app/server';
import {createChatFixture, sendTestMessage} from '~support/chat';
import {listTestRecords, updateTestRecord} from '~support/server';
import {createPickedImage, createTestJpeg} from '~support/workOrders';

let fixture;

beforeEach(async () => {
  fixture = await createChatFixture(server);
});

const listBodies = (session, channel = 'team') =>
  selectMessages(session.getState(), channel).map(message => message.body);

const getUnreadCount = (session, member, channel = 'team') =>
  selectUnreadCounts(session.getState(), member.id).get(channel);

const waitForBodies = (session, channel, expectedBodies) =>
  waitFor(() => expect(listBodies(session, channel)).toEqual(expectedBodies));

test('20 offline messages arrive once, in order and unread after a relaunch and a lost response', async () => {
  const {owner, assignee, business} = fixture;
  const bodies = Array.from({length: 20}, (_, index) => `Message ${index + 1}`);
  const reader = await launchSessionAs(owner);
  let writer = await launchSessionAs(assignee);
  writer.device.network.setMode('offline');
  bodies.forEach(body => writer.dispatch(sendMessage({channel: 'team', body})));

  // The reader's last read message is written after all twenty.
  await sendTestMessage(server, owner, {body: 'Before'});
  await waitForBodies(reader, 'team', ['Before']);
  reader.dispatch(channelRead(selectMessages(reader.getState(), 'team')[0]));

  writer = await relaunchSession(writer);
  const {backend} = writer.adapters;
  const {writeRecords} = backend;
  jest.spyOn(backend, 'writeRecords').mockImplementationOnce(async writes => {
    // Retried, because the SDK has not reconnected yet.
    await waitFor(() => writeRecords(writes));
    await sendTestMessage(server, owner, {body: 'After'});
    throw new AppError('needs-connection', 'response was dropped by the test');
  });
  writer.device.network.setMode('online');
  await writer.waitForEmptyQueue();

  await waitForBodies(reader, 'team', ['Before', ...bodies, 'After']);
  await waitForBodies(writer, 'team', ['Before', ...bodies, 'After']);
  expect(getUnreadCount(reader, owner)).toBe(20);
  expect(await listTestRecords(server, 'messages', business.id)).toHaveLength(
    22,
  );
});

test('a photo that uploads after a reply keeps its index and stays read', async () => {
  const {owner, assignee} = fixture;
  const reader = await launchSessionAs(owner);
  const writer = await launchSessionAs(assignee);
  const image = createPickedImage(writer.device, await createTestJpeg());
  writer.adapters.mediaStore.setFailing(true);
  await writer.dispatch(
    sendMessage({channel: 'team', body: 'Swap it?', image}),
  );
  await writer.waitForEmptyQueue();
  await sendTestMessage(server, owner, {body: 'Yes'});
  await waitForBodies(reader, 'team', ['Swap it?', 'Yes']);
  reader.dispatch(channelRead(selectMessages(reader.getState(), 'team')[1]));

  writer.adapters.mediaStore.setFailing(false);

  await waitFor(() =>
    expect(selectMessages(reader.getState(), 'team')).toMatchObject([
      {body: 'Swap it?', photoUrl: expect.any(String)},
      {body: 'Yes'},
    ]),
  );
  expect(getUnreadCount(reader, owner)).toBe(0);
});

test('a first sign-in counts only later messages as unread', async () => {
  const {owner, assignee, workOrder} = fixture;
  const channel = workOrder.id;
  const {id} = await sendTestMessage(server, assignee, {channel, body: 'Old'});
  await server.db
    .doc(`messages/${id}`)
    .update({syncedAt: new Date(Date.now() - DAY_MS)});
  const session = await launchSessionAs(owner);

  await sendTestMessage(server, assignee, {channel, body: 'New'});

  await waitForBodies(session, channel, ['Old', 'New']);
  expect(getUnreadCount(session, owner, channel)).toBe(1);
});

describe('a thread on a crew phone', () => {
  let session;

  const unassignWorkOrder = () =>
    updateTestRecord(server, 'workOrders', fixture.workOrder.id, {
      assigneeIds: [],
    });

  beforeEach(async () => {
    await sendTestMessage(server, fixture.owner, {
      channel: fixture.workOrder.id,
    });
    session = await launchSessionAs(fixture.assignee);
    await waitForBodies(session, fixture.workOrder.id, ['On my way']);
  });

  test('is readable after an offline relaunch', async () => {
    session.device.network.setMode('offline');
    await session.dispatch((_dispatch, _getState, {flushStore}) =>
      flushStore(),
    );

    session = await relaunchSession(session);

    expect(listBodies(session, fixture.workOrder.id)).toEqual(['On my way']);
  });

  test('is removed by an unassignment', async () => {
    await unassignWorkOrder();

    await waitFor(() => expect(session.getRecords('messages')).toEqual([]));
  });

  test('loses its draft at an unassignment', async () => {
    for (const channel of ['team', fixture.workOrder.id]) {
      session.dispatch(draftChanged({channel, text: 'Unsent'}));
    }

    await unassignWorkOrder();

    await waitFor(() =>
      expect(session.getState().chat.drafts).toEqual({team: 'Unsent'}),
    );
  });

  test('loses its cached photos at an unassignment', async () => {
    const {fileStore} = session.device;
    const channel = fixture.workOrder.id;
    fileStore.storeBytes('media/photo-1', Buffer.alloc(1));
    await sendTestMessage(server, fixture.owner, {
      channel,
      body: '',
      hasPhoto: true,
      photoUrl: '/media/photo-1',
    });
    await waitForBodies(session, channel, ['On my way', '']);

    await unassignWorkOrder();

    await waitFor(async () =>
      expect(await fileStore.getFileUri('media/photo-1')).toBeNull(),
    );
  });
});
