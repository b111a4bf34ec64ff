import {MAX_DAILY_EMAIL_COUNT} from '~domain/limits';

export const MAIL_ERROR_MESSAGES = {
  'email-limit': `You’ve reached the limit of ${MAX_DAILY_EMAIL_COUNT} emails a day. Share the link instead, or send it tomorrow.`,
};
