import notifee, {EventType} from '@notifee/react-native';
import {createNotifier} from '~adapters/notifier';
import {HOUR_MS} from '~domain/dates/durations';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {id: 'job-1', data: {target: '{"workOrderId":"order-1"}'}};
const EXPECTED_PRESS = {id: 'job-1', target: {workOrderId: 'order-1'}};

function waitForPress(notifier) {
  return new Promise(resolve => notifier.onPress(resolve));
}

test('emits the initial notification as a press', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  expect(await waitForPress(createNotifier())).toEqual(EXPECTED_PRESS);
});

test('emits a press event that preceded the first listener', async () => {
  notifee.getInitialNotification.mockResolvedValue(null);
  const notifier = createNotifier();
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await handleEvent({
    type: EventType.PRESS,
    detail: {notification: NOTIFICATION},
  });

  expect(await waitForPress(notifier)).toEqual(EXPECTED_PRESS);
});

test('cancels a future reminder, and keeps one whose alarm is overdue', async () => {
  notifee.getTriggerNotifications.mockResolvedValue([
    {notification: {id: 'overdue'}, trigger: {timestamp: Date.now() - 1}},
    {notification: {id: 'future'}, trigger: {timestamp: Date.now() + HOUR_MS}},
  ]);

  await createNotifier().setReminders([]);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['future']]);
});
