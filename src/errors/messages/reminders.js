export const REMINDER_ERROR_MESSAGES = {
  'nothing-due': 'There’s nothing left to pay on this invoice.',
  'reminder-limit': 'This client has already had a reminder today.',
};
