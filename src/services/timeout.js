import {SECOND_MS} from '~domain/dates/durations';
import {AppError} from '~errors/AppError';

export const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** Rejects after REQUEST_TIMEOUT_MS. The request itself is not cancelled. */
export function rejectOnTimeout(request) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(
          new AppError(
            'needs-connection',
            `request exceeded REQUEST_TIMEOUT_MS (${REQUEST_TIMEOUT_MS})`,
          ),
        ),
      REQUEST_TIMEOUT_MS,
    );
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timer));
}
