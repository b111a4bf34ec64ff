import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import {MINUTE_MS} from '~domain/dates/durations';

const EMAIL_EVENTS = {
  document: {
    icon: Send,
    sent: 'Sent',
    queued: 'Sending email',
    failed: 'Email not delivered',
  },
  reminder: {
    icon: Bell,
    sent: 'Reminder sent',
    queued: 'Sending reminder',
    failed: 'Reminder not delivered',
  },
  receipt: {
    icon: MailCheck,
    sent: 'Receipt sent',
    queued: 'Sending receipt',
    failed: 'Receipt not delivered',
  },
  signed_copy: {
    icon: MailCheck,
    sent: 'Signed copy sent',
    queued: 'Sending signed copy',
    failed: 'Signed copy not delivered',
  },
};

function buildEmailEvent({id, kind, to, queuedAt, status}) {
  const hasFailed = status === 'failed';
  return {
    key: id,
    time: queuedAt,
    icon: hasFailed ? MailX : EMAIL_EVENTS[kind].icon,
    tone: hasFailed ? 'red' : 'blue',
    title: EMAIL_EVENTS[kind][status],
    detail: to,
  };
}

/** Returns the ActivityCard events that quotes and invoices share. */
export function listDeliveryEvents({sentAt, viewedAt, emails = []}) {
  const wasIssuedByEmail = emails.some(
    ({kind, queuedAt}) => kind === 'document' && queuedAt - sentAt < MINUTE_MS,
  );
  return [
    sentAt &&
      !wasIssuedByEmail && {
        key: 'issued',
        time: sentAt,
        icon: Link,
        tone: 'blue',
        title: 'Issued',
        detail: 'The client’s link is ready',
      },
    ...emails.map(buildEmailEvent),
    viewedAt && {
      key: 'viewed',
      time: viewedAt,
      icon: Eye,
      tone: 'blue',
      title: 'Viewed',
      detail: 'The client opened the link',
    },
  ];
}
