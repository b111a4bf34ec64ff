export const NEEDS_CONNECTION_MESSAGE = 'Needs connection';

export const COMMON_ERROR_MESSAGES = {
  'invalid-input': ({message}) => message,
  'needs-connection': NEEDS_CONNECTION_MESSAGE,
  'no-handler-app': 'This device has no app that can open that.',
  'not-a-member': 'You no longer have access to this business.',
  'not-found': 'This was deleted, or you no longer have access to it.',
  'op-rejected': ({reason}) => `Change not saved. ${reason}`,
  'owner-only': 'Only an owner can do this.',
  'read-only': 'This can’t be changed.',
  'render-failed': 'Your saved work is safe. Try again.',
  'stale-write': 'A newer change was made on another device.',
  'storage-unreadable': 'Nothing was erased. Try again, or restart your phone.',
  'subscription-inactive': 'Your plan isn’t active. Renew it to continue.',
  unauthenticated: 'Your sign-in has expired. Try again.',
};
