/** Uses the Notification API. A reminder fires only while the page is open. */
export function createNotifier() {
  const pressListeners = new Set();
  const visibleNotifications = new Map();
  let reminderTimers = [];

  // Safari on an iPhone has no Notification API.
  const isGranted = () => window.Notification?.permission === 'granted';

  async function showNotification({id, title, body, target}) {
    if (!isGranted()) {
      return;
    }
    const notification = new Notification(title, {body, tag: id});
    notification.onclick = () => {
      window.focus();
      pressListeners.forEach(listener => listener({id, target}));
    };
    visibleNotifications.set(id, notification);
  }

  async function dismissNotification(id) {
    visibleNotifications.get(id)?.close();
    visibleNotifications.delete(id);
  }

  async function setReminders(reminders) {
    reminderTimers.forEach(clearTimeout);
    reminderTimers = reminders.map(reminder =>
      setTimeout(showNotification, reminder.showAt - Date.now(), reminder),
    );
  }

  return {
    hasPermission: async () => isGranted(),

    async requestPermission() {
      await window.Notification?.requestPermission();
      return isGranted();
    },

    showNotification,
    dismissNotification,
    setReminders,

    async clearNotifications() {
      await setReminders([]);
      [...visibleNotifications.keys()].forEach(dismissNotification);
    },

    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
