import Receipt from 'lucide-react-native/icons/receipt';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {useOpenDocument} from '~hooks/documents/useOpenDocument';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {useRecord} from '~hooks/store/useRecords';

/**
 * Returns the props of a button that opens `invoiceId`, or if there is no such
 * invoice creates one with the operation `operationName` and its `input`.
 */
export function useInvoiceAction({
  invoiceId,
  operationName,
  input,
  label,
  disabledReason,
}) {
  const invoice = useRecord('invoices', invoiceId);
  const offlineReason = useOfflineReason();
  const openDocument = useOpenDocument();
  const requireSubscription = useSubscriptionGuard();
  const createInvoice = useOperation(operationName, {afterReplay: true});
  const {run, isPending} = useAsyncAction(async () => {
    const result = await createInvoice(input);
    openDocument('invoice', result.invoiceId);
  });

  if (invoice) {
    return {
      icon: Receipt,
      label: 'Open invoice',
      onPress: () => openDocument('invoice', invoice.id),
    };
  }
  return {
    icon: Receipt,
    label,
    isPending,
    disabledReason: disabledReason ?? offlineReason,
    onPress: () => requireSubscription(run),
  };
}
