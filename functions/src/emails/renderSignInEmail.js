import {MINUTE_MS} from '../../domain/dates/durations.js';
import {CODE_TTL_MS} from '../signIn/signInCodes.js';
import {renderEmail} from './renderEmail.js';

export function renderSignInEmail(code) {
  return renderEmail({
    subject: `${code} is your Crewslip sign-in code`,
    paragraphs: ['Enter this code in Crewslip to sign in.'],
    highlight: {
      label: 'Your code',
      value: code,
      caption: `It works once and expires in ${CODE_TTL_MS / MINUTE_MS} minutes.`,
    },
    closingLines: ['If you didn’t ask for it, you can ignore this email.'],
  });
}
