import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {useInvoicePayments} from '~hooks/documents/useInvoicePayments';
import {useOpenDocument} from '~hooks/documents/useOpenDocument';
import {useConfirmedAction} from '~hooks/requests/useConfirmedAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {createId} from '~utils/createId';
import {showToast} from '~utils/toast';

function describeConsequence({amountPaid}, shouldDuplicate) {
  const sentences = shouldDuplicate
    ? [
        'You get a copy to correct and send under a new number.',
        amountPaid > 0 && 'Its payments move to the copy.',
      ]
    : [
        'The client can no longer pay it, and reminders stop.',
        amountPaid > 0 && 'Its payments stay recorded unless you reverse them.',
      ];
  return [...sentences, 'This can’t be undone.'].filter(Boolean).join(' ');
}

/** Returns `{requestVoid({shouldDuplicate}), isPending, disabledReason}`. */
export function useVoidInvoice(invoice) {
  const offlineReason = useOfflineReason();
  const openDocument = useOpenDocument();
  const requireSubscription = useSubscriptionGuard();
  const voidInvoice = useOperation('voidInvoice', {afterReplay: true});
  const isPaidOnline = useInvoicePayments(invoice).some(
    ({method}) => method === 'online',
  );

  const {run, isPending} = useConfirmedAction({
    getPrompt: shouldDuplicate => ({
      title: `Void ${invoice.number}?`,
      message: describeConsequence(invoice, shouldDuplicate),
      confirmLabel: shouldDuplicate ? 'Void and copy' : 'Void invoice',
      isDestructive: true,
    }),
    onConfirm: async shouldDuplicate => {
      const {duplicateId} = await voidInvoice({
        invoiceId: invoice.id,
        duplicateId: shouldDuplicate ? createId() : null,
      });
      showToast(`Invoice ${invoice.number} voided`);
      if (duplicateId) {
        openDocument('invoice', duplicateId);
      }
    },
  });

  return {
    requestVoid: ({shouldDuplicate}) =>
      requireSubscription(() => run(shouldDuplicate)),
    isPending,
    disabledReason: isPaidOnline ? 'Has a card payment' : offlineReason,
  };
}
