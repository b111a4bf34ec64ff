import {reportError} from '~errors/reportError';
import {getRetryDelayMs} from '~utils/backoff';

/** Runs `runTask` one call at a time, and again with backoff after it throws. */
export function createRetryLoop(runTask) {
  let currentRun = null;
  let failureCount = 0;
  let isStopped = false;
  let timer = null;

  function clearTimer() {
    clearTimeout(timer);
    timer = null;
  }

  /** Does nothing if a run is scheduled already. */
  function schedule(delayMs) {
    if (timer === null && !isStopped) {
      timer = setTimeout(() => runNow().catch(reportError), delayMs);
    }
  }

  /** Replaces the scheduled run, such as a backoff. */
  function reschedule(delayMs) {
    clearTimer();
    schedule(delayMs);
  }

  async function runWithBackoff() {
    try {
      await runTask();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      reschedule(getRetryDelayMs(failureCount));
      throw error;
    }
  }

  /** Returns the promise of the run in progress, or of a new one. */
  function runNow() {
    clearTimer();
    currentRun ??= runWithBackoff().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  function stop() {
    isStopped = true;
    clearTimer();
  }

  return {reschedule, runNow, schedule, stop};
}
