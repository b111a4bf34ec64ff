const EVENT_NAMES = ['online', 'offline'];

export const connectivity = {
  isOnline: () => navigator.onLine,

  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of EVENT_NAMES) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};
