/**
 * An in-memory `notifier` adapter whose user grants the permission.
 * `pressNotification` stands in for a tap on a system notification.
 */
export function createTestNotifier() {
  const pressListeners = new Set();
  let isGranted = false;

  return {
    hasPermission: async () => isGranted,
    requestPermission: jest.fn(async () => {
      isGranted = true;
      return isGranted;
    }),
    showNotification: jest.fn(async () => {}),
    dismissNotification: jest.fn(async () => {}),
    setReminders: jest.fn(async () => {}),
    clearNotifications: jest.fn(async () => {}),

    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },

    pressNotification({id, target}) {
      pressListeners.forEach(listener => listener({id, target}));
    },
  };
}
