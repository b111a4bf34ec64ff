export const ACCOUNT_ERROR_MESSAGES = {
  'business-name-required':
    'You’re the only owner, so this also deletes the business. Type its current name to confirm.',
};
