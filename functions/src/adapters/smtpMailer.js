import {SECOND_MS} from '../../domain/dates/durations.js';

const DEFAULT_FROM_NAME = 'Crewslip';

/** Nodemailer's defaults are minutes long, and sign-in waits for its email. */
const TIMEOUT_MS = 15 * SECOND_MS;

/** `smtpUrl` is a Nodemailer connection URL: `smtps://user:password@host`. */
export function createSmtpMailer({smtpUrl, fromAddress}) {
  return {
    async sendMail({fromName, ...message}) {
      const {createTransport} = await import('nodemailer');
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({
        ...message,
        from: {name: fromName ?? DEFAULT_FROM_NAME, address: fromAddress},
      });
    },
  };
}
