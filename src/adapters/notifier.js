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

async function replaceReminders(reminders) {
  await notifee.cancelTriggerNotifications();
  for (const reminder of reminders.filter(({showAt}) => showAt > Date.now())) {
    await notifee.createTriggerNotification(await buildNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.showAt,
      // An exact alarm would need a permission that Android denies by default.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  }
}

/** Call it while the bundle loads: notifee needs its background handler by then. */
export function createNotifier() {
  const pressListeners = new Set();
  let lastReplacement = Promise.resolve();

  function emitPress({id, data}) {
    const target = JSON.parse(data.target);
    pressListeners.forEach(listener => listener({id, target}));
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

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
      await notifee.cancelDisplayedNotifications();
    },

    onPress(listener) {
      pressListeners.add(listener);
      // The press that launched the app precedes every listener.
      notifee
        .getInitialNotification()
        .then(initial => initial && emitPress(initial.notification))
        .catch(reportError);
      return () => pressListeners.delete(listener);
    },
  };
}
