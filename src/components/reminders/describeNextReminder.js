import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {countDaysBetween, getLocalDate} from '~domain/dates/calendar';
import {formatReminderOffset} from '~domain/reminders/format';

const BLOCKER_TEXTS = {
  'client-has-no-email': {
    title: 'No reminders',
    detail: 'This client has no email',
  },
  'subscription-inactive': {
    title: 'Reminders paused',
    detail: 'Your plan isn’t active',
  },
  'payment-processing': {
    title: 'Reminders paused',
    detail: 'A card payment is processing',
  },
};

/** `blocker` is the result of `findReminderBlocker`. Only a queued reminder has a `time`. */
export function describeNextReminder(invoice, {blocker, reminderAt, timeZone}) {
  if (BLOCKER_TEXTS[blocker]) {
    return {icon: BellOff, ...BLOCKER_TEXTS[blocker]};
  }
  if (!reminderAt) {
    return {
      icon: BellOff,
      title: 'No reminders queued',
      detail:
        invoice.reminderDays.length > 0
          ? 'The last reminder day has passed'
          : 'They’re off for this invoice',
    };
  }
  return {
    time: reminderAt,
    icon: Bell,
    title: 'Reminder queued',
    detail: formatReminderOffset(
      countDaysBetween(invoice.dueDate, getLocalDate(reminderAt, timeZone)),
    ),
  };
}
