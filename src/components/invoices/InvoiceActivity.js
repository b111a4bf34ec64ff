import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ActivityCard from '~components/documents/ActivityCard';
import {listDeliveryEvents} from '~components/documents/listDeliveryEvents';
import {useReversalAction} from '~components/payments/useReversalAction';
import {countDaysBetween, getLocalDate} from '~domain/dates/calendar';
import {isPaymentActive} from '~domain/invoices/payments';
import {formatMoney} from '~domain/money/format';
import {formatReminderOffset} from '~domain/reminders/format';
import {getNextReminderAt} from '~domain/reminders/schedule';
import {PAYMENT_METHOD_LABELS} from '~domain/schemas/payment';
import {getFirstName, joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/useBusiness';
import {useInvoicePayments} from '~hooks/useInvoicePayments';
import {useIsUnsynced, useRecord, useRecords} from '~hooks/useRecords';
import {useNow} from '~hooks/useTime';

function listPaymentEvents(payment, {business, members, action}) {
  const amount = formatMoney(payment.amount, business);
  const recorder = members.find(({id}) => id === payment.recordedBy);
  return [
    {
      key: payment.id,
      time: payment.paidAt,
      icon: Banknote,
      tone: isPaymentActive(payment) ? 'green' : 'grey',
      title: `Payment of ${amount}`,
      detail: joinDetails(
        PAYMENT_METHOD_LABELS[payment.method],
        payment.note,
        recorder && `recorded by ${getFirstName(recorder.name)}`,
      ),
      action,
    },
    payment.reversedAt && {
      key: `${payment.id}-reversal`,
      time: payment.reversedAt,
      icon: Undo2,
      tone: 'orange',
      title: 'Payment reversed',
      detail: `${amount} no longer counts`,
    },
  ];
}

function buildReminderEvent(reminderAt, {invoice, client, timeZone}) {
  const event = {key: 'next-reminder', time: reminderAt, tone: 'grey'};
  if (!client?.email) {
    return {
      ...event,
      icon: BellOff,
      title: 'Reminder will be skipped',
      detail: 'This client has no email',
    };
  }
  const offsetDays = countDaysBetween(
    invoice.dueDate,
    getLocalDate(reminderAt, timeZone),
  );
  return {
    ...event,
    icon: Bell,
    title: 'Reminder queued',
    detail: formatReminderOffset(offsetDays),
  };
}

const InvoiceActivity = ({invoice, action}) => {
  const business = useBusiness();
  const now = useNow();
  const client = useRecord('clients', invoice.clientId);
  const members = useRecords('members');
  const payments = useInvoicePayments(invoice);
  const getReversalAction = useReversalAction();
  const {timeZone} = business;
  // The stored `nextReminderAt` does not reflect a queued payment or due date.
  const reminderAt = useIsUnsynced('invoices', invoice.id)
    ? getNextReminderAt(invoice, {now, timeZone})
    : invoice.nextReminderAt;

  return (
    <ActivityCard
      action={action}
      events={[
        ...listDeliveryEvents(invoice),
        ...payments.flatMap(payment =>
          listPaymentEvents(payment, {
            business,
            members,
            action: getReversalAction(payment),
          }),
        ),
        reminderAt &&
          buildReminderEvent(reminderAt, {invoice, client, timeZone}),
        invoice.voidedAt && {
          key: 'voided',
          time: invoice.voidedAt,
          icon: Ban,
          tone: 'red',
          title: 'Voided',
          detail: invoice.duplicateId
            ? 'Replaced by a new invoice'
            : 'The client can no longer pay it',
        },
      ]}
    />
  );
};

export default InvoiceActivity;
