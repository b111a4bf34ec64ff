export const ONLINE_PAYMENT_ERROR_MESSAGES = {
  'payment-processing': 'The client’s card payment is already processing.',
  'processor-access-denied':
    'Crewslip no longer has access to this Stripe account. Disconnect it, then connect again.',
  'processor-rejected': ({reason}) => `Stripe says: ${reason}`,
  'processor-unavailable': 'Stripe isn’t responding. Try again in a minute.',
};
