export const BUSINESS_ERROR_MESSAGES = {
  'already-a-member':
    'You’re already on a crew. Leave it before you set up your own business.',
  'currency-locked':
    'The currency can’t change after you’ve sent a document or recorded a payment.',
};
