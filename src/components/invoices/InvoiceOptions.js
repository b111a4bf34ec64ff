import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import {useState} from 'react';
import {Button, IconTile, ListRow, SectionCard} from '~components/common';
import RecordPaymentSheet from '~components/payments/RecordPaymentSheet';
import {useReversalAction} from '~components/payments/useReversalAction';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {formatLocalDate} from '~domain/documents/formatting';
import {isPaymentActive} from '~domain/invoices/payments';
import {formatMoney} from '~domain/money/format';
import {PAYMENT_METHOD_LABELS} from '~domain/schemas/payment';
import {formatCount, joinDetails} from '~domain/text';
import {useInvoicePayments} from '~hooks/documents/useInvoicePayments';
import {useBusiness} from '~hooks/store/useBusiness';
import RemindersSheet from './RemindersSheet';

/** The editor's rows that only an invoice has: deposits and reminders. */
const InvoiceOptions = ({invoice, onChange}) => {
  const business = useBusiness();
  const deposits = useInvoicePayments(invoice).filter(isPaymentActive);
  const getReversalAction = useReversalAction();
  const requireSubscription = useSubscriptionGuard();
  const [sheetName, setSheetName] = useState(null);
  const hasLines = invoice.lineItems.length > 0;
  const reminderCount = invoice.reminderDays.length;

  const openSheet = name => requireSubscription(() => setSheetName(name));
  const unmountSheet = () => setSheetName(null);

  return (
    <>
      <SectionCard>
        {deposits.map(deposit => (
          <ListRow
            key={deposit.id}
            leading={<IconTile icon={Banknote} tone="green" />}
            title={`Deposit of ${formatMoney(deposit.amount, business)}`}
            subtitle={joinDetails(
              PAYMENT_METHOD_LABELS[deposit.method],
              formatLocalDate(deposit.paidAt, business),
            )}
            trailing={
              <Button
                variant="link"
                isCompact
                {...getReversalAction(deposit)}
              />
            }
          />
        ))}
        {deposits.length === 0 && (
          <ListRow
            icon={Banknote}
            title="Deposit received"
            subtitle={
              hasLines ? 'Record money paid up front' : 'Add a line first'
            }
            disabled={!hasLines}
            hasChevron={hasLines}
            onPress={() => openSheet('deposit')}
          />
        )}
        <ListRow
          icon={Bell}
          title="Reminders"
          subtitle={
            reminderCount > 0
              ? `Up to ${formatCount(reminderCount, 'email')} until it’s paid`
              : 'Off'
          }
          onPress={() => openSheet('reminders')}
        />
      </SectionCard>
      {sheetName === 'deposit' && (
        <RecordPaymentSheet invoice={invoice} onClosed={unmountSheet} />
      )}
      {sheetName === 'reminders' && (
        <RemindersSheet
          invoice={invoice}
          onSave={onChange}
          onClosed={unmountSheet}
        />
      )}
    </>
  );
};

export default InvoiceOptions;
