import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ActivityCard from '~components/documents/ActivityCard';
import {listDeliveryEvents} from '~components/documents/listDeliveryEvents';
import {listRefundEvents} from '~components/onlinePayments/listRefundEvents';
import {useReversalAction} from '~components/payments/useReversalAction';
import {useReminderEvent} from '~components/reminders/useReminderEvent';
import {isPaymentActive} from '~domain/invoices/payments';
import {formatMoney} from '~domain/money/format';
import {PAYMENT_METHOD_LABELS} from '~domain/schemas/payment';
import {getFirstName, joinDetails} from '~domain/text';
import {useInvoicePayments} from '~hooks/documents/useInvoicePayments';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecords} from '~hooks/store/useRecords';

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
    ...listRefundEvents(payment, business),
  ];
}

const InvoiceActivity = ({invoice, action}) => {
  const business = useBusiness();
  const members = useRecords('members');
  const payments = useInvoicePayments(invoice);
  const getReversalAction = useReversalAction();
  const reminderEvent = useReminderEvent(invoice);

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
        reminderEvent,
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
