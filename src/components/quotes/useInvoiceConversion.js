import Receipt from 'lucide-react-native/icons/receipt';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {useOfflineReason} from '~hooks/useIsOnline';
import {useOpenDocument} from '~hooks/useOpenDocument';
import {useOperation} from '~hooks/useOperation';
import {useRecord} from '~hooks/useRecords';

const NOT_APPROVED_REASON = 'Needs the client’s approval';
const UNCONVERTIBLE_REASONS = {
  sent: NOT_APPROVED_REASON,
  viewed: NOT_APPROVED_REASON,
  declined: 'This quote was declined',
  expired: 'This quote has expired',
};

/** Returns the props of the button that creates the quote's invoice, or opens it. */
export function useInvoiceConversion(quote, status) {
  const invoice = useRecord('invoices', quote.invoiceId);
  const offlineReason = useOfflineReason();
  const openDocument = useOpenDocument();
  const requireSubscription = useSubscriptionGuard();
  const convertQuote = useOperation('convertQuoteToInvoice', {
    afterReplay: true,
  });
  const {run, isPending} = useAsyncAction(async () => {
    const {invoiceId} = await convertQuote({quoteId: quote.id});
    openDocument('invoice', invoiceId);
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
    label: 'Convert to invoice',
    isPending,
    disabledReason: UNCONVERTIBLE_REASONS[status] ?? offlineReason,
    onPress: () => requireSubscription(run),
  };
}
