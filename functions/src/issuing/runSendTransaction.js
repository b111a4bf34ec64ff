/** Concurrent sends abort each other on the counter; the default is 5 attempts. */
const MAX_ATTEMPT_COUNT = 10;

export function runSendTransaction(db, callback) {
  return db.runTransaction(callback, {maxAttempts: MAX_ATTEMPT_COUNT});
}
