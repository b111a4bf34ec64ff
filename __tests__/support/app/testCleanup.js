const cleanupCallbacks = [];

/** Runs `callback` after the current test, newest callback first. */
export function registerTestCleanup(callback) {
  cleanupCallbacks.unshift(callback);
}

afterEach(async () => {
  for (const callback of cleanupCallbacks.splice(0)) {
    await callback();
  }
});
