import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {reportError} from '~errors/reportError';
import {LIGHT_COLORS} from '~theme/colors';

// Android lets the user silence each channel separately.
const MESSAGE_CHANNEL = {id: 'messages', name: 'Chat messages'};
const UPDATE_CHANNEL = {id: 'updates', name: 'Jobs and other updates'};

/** On Android notifee parses a title and a body as HTML. */
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function buildNotification({id, kind, title, body, target}) {
  const channelId = await notifee.createChannel({
    ...(kind === 'message' ? MESSAGE_CHANNEL : UPDATE_CHANNEL),
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {target: JSON.stringify(target)},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.primary,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

/** An inexact alarm can still be pending after its time, and must remain. */
async function cancelFutureReminders() {
  const scheduled = await notifee.getTriggerNotifications();
  for (const {notification, trigger} of scheduled) {
    if (trigger.timestamp > Date.now()) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  }
}

async function replaceReminders(reminders) {
  await cancelFutureReminders();
  for (const reminder of reminders) {
    const notification = await buildNotification(reminder);
    // notifee throws for a timestamp in the past.
    if (reminder.showAt > Date.now()) {
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.showAt,
        // An exact alarm would need a permission that Android denies by default.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    }
  }
}

/** Call it while the bundle loads: notifee needs its background handler by then. */
export function createNotifier() {
  const pressListeners = new Set();
  let lastReplacement = Promise.resolve();
  let unhandledPress = null;

  function emitPress({id, data}) {
    const target = JSON.parse(data.target);
    pressListeners.forEach(listener => listener({id, target}));
  }

  async function handleEvent({type, detail}) {
    if (type !== EventType.PRESS) {
      return;
    }
    if (pressListeners.size > 0) {
      emitPress(detail.notification);
    } else {
      unhandledPress = detail.notification;
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  /**
   * The press that launched the app precedes every listener. Android reports it
   * as the initial notification, and iOS as an event.
   */
  async function emitLaunchPress() {
    const initial = await notifee.getInitialNotification();
    const notification = unhandledPress ?? initial?.notification;
    unhandledPress = null;
    if (notification) {
      emitPress(notification);
    }
  }

  /** Replacements run one at a time, so that an outdated one cannot finish last. */
  function setReminders(reminders) {
    const runReplacement = () => replaceReminders(reminders);
    lastReplacement = lastReplacement.then(runReplacement, runReplacement);
    return lastReplacement;
  }

  const isAuthorized = settings =>
    settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    showNotification: async notification =>
      notifee.displayNotification(await buildNotification(notification)),
    dismissNotification: id => notifee.cancelDisplayedNotification(id),
    setReminders,

    async clearNotifications() {
      await setReminders([]);
      await notifee.cancelAllNotifications();
    },

    onPress(listener) {
      pressListeners.add(listener);
      emitLaunchPress().catch(reportError);
      return () => pressListeners.delete(listener);
    },
  };
}
