/** A clock that follows the real time until `initialTime` or `setTime` fixes it. */
export function createFakeClock(initialTime = null) {
  let fixedTime = initialTime;
  const now = () => new Date(fixedTime ?? Date.now()).getTime();

  return {
    now,
    /** `time` is epoch milliseconds or an ISO 8601 string. */
    setTime(time) {
      fixedTime = time;
    },
    advanceTime(durationMs) {
      fixedTime = now() + durationMs;
    },
  };
}
