import * as logger from 'firebase-functions/logger';

/** Logs a failure of `runTask`, so that it does not stop the tasks after it. */
export async function runIsolated(taskName, runTask) {
  try {
    await runTask();
  } catch (error) {
    logger.error(`scheduled task ${taskName} failed`, error);
  }
}
