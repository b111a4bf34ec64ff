import {MINUTE_MS, SECOND_MS} from '~domain/dates/durations';

/** Doubles from one second after the first failure, up to one minute. */
export function getRetryDelayMs(failureCount) {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MINUTE_MS);
}
