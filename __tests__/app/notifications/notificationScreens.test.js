import {waitFor} from '@testing-library/react-native';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '~domain/dates/durations';
import {launchAppAs, server} from '~support/app';
import {createChatFixture} from '~support/chat';
import {
  applySyncOpAs,
  createTestRecord,
  getTestRecord,
  updateTestRecord,
} from '~support/server';

let fixture;

beforeEach(async () => {
  fixture = await createChatFixture(server);
});

async function launchCrewApp() {
  const app = await launchAppAs(fixture.assignee);
  await app.findByLabelText(/^Notifications/);
  return app;
}

async function openSignOff(app) {
  await app.press('Jobs');
  await app.press(/Kitchen sink repipe/);
  await app.press('Complete job');
  await app.findByText('Client sign-off');
}

const editWorkOrder = payload =>
  applySyncOpAs(server, fixture.owner, {
    table: 'workOrders',
    recordId: fixture.workOrder.id,
    payload,
  });

function buildMessageNotification(channel, createdAt = Date.now()) {
  return {
    id: `${fixture.assignee.id}-${channel}`,
    businessId: fixture.business.id,
    ownerId: fixture.assignee.id,
    recipientRole: 'crew',
    kind: 'message',
    title: 'Dana Reyes',
    body: 'On my way',
    target: {table: 'messages', id: channel},
    readAt: null,
    createdAt,
    updatedAt: createdAt,
    syncedAt: createdAt,
  };
}

const listDisplayedNotifications = app =>
  app.device.notifier.showNotification.mock.calls.map(
    ([notification]) => notification,
  );

test('displays the trigger’s notification, and a press opens the work order', async () => {
  const app = await launchCrewApp();

  await editWorkOrder({status: 'cancelled'});
  await waitFor(
    () =>
      expect(listDisplayedNotifications(app)).toMatchObject([
        {title: 'Job cancelled'},
      ]),
    {timeout: 90000},
  );
  app.device.notifier.pressNotification(listDisplayedNotifications(app)[0]);

  expect(await app.findByText('Remove old trap and lines')).toBeOnTheScreen();
}, 120000);

test('displays a message notification except for the open thread', async () => {
  const app = await launchCrewApp();
  await app.press('Chat');
  await app.press(/^Team chat/);
  await app.findByText('No messages yet');

  app.adapters.push.emit([
    buildMessageNotification('team'),
    buildMessageNotification(fixture.workOrder.id),
  ]);

  await waitFor(() => expect(listDisplayedNotifications(app)).not.toEqual([]));
  await app.press('Back');
  await app.findByLabelText('Notifications, 1 unread');
  expect(listDisplayedNotifications(app)).toMatchObject([
    {target: {id: fixture.workOrder.id}},
  ]);
});

test('displays no notification on the sign-off screen', async () => {
  const app = await launchCrewApp();
  await openSignOff(app);

  app.adapters.push.emit([buildMessageNotification('team')]);

  await app.findAllByLabelText('Notifications, 1 unread', {
    includeHiddenElements: true,
  });
  expect(listDisplayedNotifications(app)).toEqual([]);
});

test('postpones a reminder that is due on the sign-off screen', async () => {
  const dueAt = Date.now() + 10 * MINUTE_MS;
  await updateTestRecord(server, 'workOrders', fixture.workOrder.id, {
    start: dueAt + HOUR_MS,
    end: dueAt + 2 * HOUR_MS,
  });
  const app = await launchCrewApp();

  await openSignOff(app);

  await waitFor(() => {
    const [[{showAt}]] = app.device.notifier.setReminders.mock.lastCall;
    expect(showAt).toBeGreaterThan(dueAt);
  });
});

describe('a notification from before the launch', () => {
  let notification;

  beforeEach(async () => {
    notification = await createTestRecord(
      server,
      'notifications',
      buildMessageNotification('team', Date.now() - DAY_MS),
    );
  });

  test('is listed without a system notification or a permission prompt', async () => {
    const app = await launchCrewApp();

    await app.press('Notifications, 1 unread');

    await app.findByText('On my way');
    expect(listDisplayedNotifications(app)).toEqual([]);
    expect(app.device.notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('is the only one listed when another has recipientRole owner', async () => {
    await createTestRecord(server, 'notifications', {
      ...buildMessageNotification('payment'),
      recipientRole: 'owner',
      body: 'Grace Lin paid $125.00',
    });
    const app = await launchCrewApp();

    await app.press(/^Notifications/);

    await app.findByText('On my way');
    expect(app.queryByText(/\$125/)).toBeNull();
  });

  test('syncs a readAt that was set offline without a subscription', async () => {
    await updateTestRecord(server, 'businesses', fixture.business.id, {
      subscriptionActive: false,
    });
    const app = await launchCrewApp();
    await app.press('Notifications, 1 unread');
    app.device.network.setMode('offline');

    await app.press('Mark all as read');
    await app.findByText('All caught up');
    app.device.network.setMode('online');

    await waitFor(async () =>
      expect(
        await getTestRecord(server, 'notifications', notification.id),
      ).toMatchObject({readAt: expect.any(Number)}),
    );
  });
});

describe('job reminders', () => {
  const start = Date.now() + DAY_MS;
  let notifier;

  beforeEach(async () => {
    await updateTestRecord(server, 'workOrders', fixture.workOrder.id, {
      start,
      end: start + HOUR_MS,
    });
    notifier = (await launchCrewApp()).device.notifier;
    await waitFor(() =>
      expect(notifier.setReminders).toHaveBeenLastCalledWith([
        expect.objectContaining({showAt: start - HOUR_MS}),
      ]),
    );
  });

  test('requests the permission for the first reminder', () => {
    expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('removes the reminder of a cancelled work order', async () => {
    await editWorkOrder({status: 'cancelled'});

    await waitFor(() =>
      expect(notifier.setReminders).toHaveBeenLastCalledWith([]),
    );
  });
});
