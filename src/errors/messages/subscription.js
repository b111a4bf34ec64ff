export const SUBSCRIPTION_ERROR_MESSAGES = {
  'billing-failed': 'We couldn’t reach the app store. Try again.',
  'purchase-in-use':
    'This app store account already pays for another business. Subscribe with a different store account.',
  'purchase-not-found': 'The app store has no record of this purchase.',
  'store-unavailable':
    'We couldn’t confirm your purchase with the app store. Try again: you won’t be charged twice.',
};
