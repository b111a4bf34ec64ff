import {MINUTE_MS, SECOND_MS} from '~domain/dates/durations';
import {formatCount} from '~domain/text';

function formatRetryDelay(retryAfterMs) {
  return retryAfterMs < MINUTE_MS
    ? formatCount(Math.ceil(retryAfterMs / SECOND_MS), 'second')
    : formatCount(Math.ceil(retryAfterMs / MINUTE_MS), 'minute');
}

export const SIGN_IN_ERROR_MESSAGES = {
  'code-expired': 'That code has expired. Ask for a new one.',
  'code-incorrect':
    'That code isn’t right. Check the newest email and try again.',
  'code-not-sent':
    'We couldn’t send the email. Check the address and try again.',
  'code-rate-limit': ({retryAfterMs}) =>
    `You can ask for a new code in ${formatRetryDelay(retryAfterMs)}.`,
  'sign-in-locked': ({retryAfterMs}) =>
    `Too many wrong codes. Ask for a new one in ${formatRetryDelay(retryAfterMs)}.`,
};
