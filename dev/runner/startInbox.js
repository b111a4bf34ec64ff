import {MailDev} from 'maildev';

/** Starts the SMTP inbox. The session emits `email` for each message. */
export async function startInbox({addresses, events, addCleanup}) {
  const {host, ports} = addresses;
  const inbox = new MailDev({
    ip: host,
    smtp: ports.smtp,
    webIp: host,
    web: ports.inbox,
    hideExtensions: ['STARTTLS'],
    silent: true,
  });
  const {smtp} = await inbox.start();
  addCleanup(() => inbox.stop());
  smtp.on('new', email => events.emit('email', email));
}
