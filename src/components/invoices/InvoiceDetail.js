import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Row, Screen} from '~components/common';
import DetailHeader from '~components/documents/DetailHeader';
import LineItemsCard from '~components/documents/LineItemsCard';
import MailFailureNotice from '~components/documents/MailFailureNotice';
import RelatedDocument from '~components/documents/RelatedDocument';
import {useSendFlow} from '~components/documents/useSendFlow';
import RecordPaymentSheet from '~components/payments/RecordPaymentSheet';
import {useAdapters} from '~context/AdaptersContext';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {isInvoiceUnpaid} from '~domain/invoices/status';
import {usePublicUrl} from '~hooks/documents/usePublicUrl';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {showToast} from '~utils/toast';
import InvoiceActivity from './InvoiceActivity';
import InvoiceSummary from './InvoiceSummary';
import RemindersSheet from './RemindersSheet';
import {useVoidInvoice} from './useVoidInvoice';

const InvoiceDetail = ({invoice}) => {
  const {sharing} = useAdapters();
  const offlineReason = useOfflineReason();
  const publicUrl = usePublicUrl('invoice', invoice);
  const requireSubscription = useSubscriptionGuard();
  const {updateRecord} = useRecordWriter();
  const sendFlow = useSendFlow({kind: 'invoice', document: invoice});
  const {requestVoid, ...voidState} = useVoidInvoice(invoice);
  const [sheetName, setSheetName] = useState(null);
  const isUnpaid = isInvoiceUnpaid(invoice);
  const isVoid = invoice.status === 'void';

  const openSheet = name => requireSubscription(() => setSheetName(name));
  const unmountSheet = () => setSheetName(null);
  const {run: copyPayLink} = useAsyncAction(async () => {
    await sharing.copyText(publicUrl);
    showToast('Pay link copied');
  });

  const paymentAction = {
    label: 'Record payment',
    icon: Banknote,
    onPress: () => openSheet('payment'),
  };
  const voidAction = {
    label: 'Void',
    icon: Ban,
    disabledReason: voidState.disabledReason,
    onPress: () => requestVoid({shouldDuplicate: false}),
  };
  const menuActions = [
    {
      label: 'Resend email',
      icon: Send,
      disabledReason: offlineReason,
      onPress: sendFlow.openSendSheet,
    },
    {label: 'Share link', icon: Share2, onPress: sendFlow.shareLink},
    isUnpaid
      ? {
          label: 'Change due date',
          icon: CalendarClock,
          onPress: () => openSheet('reminders'),
        }
      : paymentAction,
    {
      ...voidAction,
      label: 'Void and duplicate',
      icon: FilePen,
      description: 'Correct this invoice in a new draft',
      isDestructive: true,
      onPress: () => requestVoid({shouldDuplicate: true}),
    },
    !isUnpaid && {...voidAction, isDestructive: true},
  ];

  const footer = isUnpaid ? (
    <>
      <Button {...paymentAction} />
      <Row align="stretch" style={styles.buttons}>
        <Button
          variant="outline"
          icon={Link}
          label="Copy pay link"
          style={styles.button}
          onPress={copyPayLink}
        />
        <Button
          {...voidAction}
          variant="danger"
          isPending={voidState.isPending}
          style={styles.button}
        />
      </Row>
    </>
  ) : (
    <Button
      variant="outline"
      icon={Share2}
      label="Share receipt"
      onPress={sendFlow.shareLink}
    />
  );

  return (
    <Screen
      header={
        <DetailHeader
          kind="invoice"
          document={invoice}
          menuActions={isVoid ? [] : menuActions}
        />
      }
      footer={!isVoid && footer}>
      {isUnpaid && (
        <MailFailureNotice
          document={invoice}
          onResend={sendFlow.openSendSheet}
        />
      )}
      <InvoiceSummary invoice={invoice} />
      <InvoiceActivity
        invoice={invoice}
        action={
          isUnpaid && {
            label: 'Edit reminders',
            onPress: () => openSheet('reminders'),
          }
        }
      />
      <RelatedDocument
        label="Replaced by"
        kind="invoice"
        documentId={invoice.duplicateId}
      />
      <RelatedDocument
        label="From quote"
        kind="quote"
        documentId={invoice.quoteId}
      />
      <LineItemsCard document={invoice} />
      {sendFlow.sendSheet}
      {sheetName === 'payment' && (
        <RecordPaymentSheet invoice={invoice} onClosed={unmountSheet} />
      )}
      {sheetName === 'reminders' && (
        <RemindersSheet
          invoice={invoice}
          onSave={changes => updateRecord('invoices', invoice.id, changes)}
          onClosed={unmountSheet}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  buttons: {flexWrap: 'wrap'},
  button: {flexGrow: 1},
});

export default InvoiceDetail;
