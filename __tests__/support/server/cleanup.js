const cleanupCallbacks = [];

/** Runs `callback` after the last test of the file, newest callback first. */
export function registerCleanup(callback) {
  cleanupCallbacks.unshift(callback);
}

afterAll(async () => {
  for (const callback of cleanupCallbacks) {
    await callback();
  }
});
