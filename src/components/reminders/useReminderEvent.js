import {getBalanceDue} from '~domain/invoices/status';
import {formatMoney} from '~domain/money/format';
import {findReminderBlocker} from '~domain/reminders/eligibility';
import {getNextReminderAt} from '~domain/reminders/schedule';
import {useConfirmedAction} from '~hooks/requests/useConfirmedAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';
import {useIsUnsynced, useRecord} from '~hooks/store/useRecords';
import {useNow} from '~hooks/store/useTime';
import {showToast} from '~utils/toast';
import {describeNextReminder} from './describeNextReminder';

/**
 * Returns the ActivityCard event of the next reminder, or of the reason for
 * none, with "Remind now". Returns null if nothing is due.
 */
export function useReminderEvent(invoice) {
  const business = useBusiness();
  const client = useRecord('clients', invoice.clientId);
  const isUnsynced = useIsUnsynced('invoices', invoice.id);
  const now = useNow();
  const offlineReason = useOfflineReason();
  const sendReminder = useOperation('sendReminder', {afterReplay: true});
  const {timeZone} = business;
  // The stored `nextReminderAt` does not reflect a queued payment or due date.
  const reminderAt = isUnsynced
    ? getNextReminderAt(invoice, {now, timeZone})
    : invoice.nextReminderAt;
  const blocker = findReminderBlocker({invoice, client, business}, now);

  const {run, isPending} = useConfirmedAction({
    getPrompt: () => ({
      title: 'Send a reminder now?',
      message: `We’ll email ${client.email} about the ${formatMoney(getBalanceDue(invoice), business)} still to pay.`,
      confirmLabel: 'Send reminder',
    }),
    onConfirm: async () => {
      await sendReminder({invoiceId: invoice.id});
      showToast('Reminder on its way');
    },
  });

  if (blocker === 'nothing-due') {
    return null;
  }
  return {
    key: 'next-reminder',
    tone: 'grey',
    ...describeNextReminder(invoice, {blocker, reminderAt, timeZone}),
    action: !blocker && {
      label: 'Remind now',
      isPending,
      disabledReason: offlineReason,
      onPress: run,
    },
  };
}
