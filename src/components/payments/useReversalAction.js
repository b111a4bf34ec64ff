import {useState} from 'react';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {findPack} from '~domain/archive/yearClose';
import {getLocalDate, splitDate} from '~domain/dates/calendar';
import {isPaymentActive} from '~domain/invoices/payments';
import {formatMoney} from '~domain/money/format';
import {useConfirmedAction} from '~hooks/requests/useConfirmedAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecords} from '~hooks/store/useRecords';
import {showToast} from '~utils/toast';

function describeConsequence({paidAt}, {timeZone}, archiveItems) {
  const {year} = splitDate(getLocalDate(paidAt, timeZone));
  const message =
    'Use this for a payment recorded by mistake. It stops counting toward the invoice. No money is moved.';
  return findPack(archiveItems, year)
    ? `${message} ${year} is closed, so its year-close pack won’t change.`
    : message;
}

/**
 * Returns `getReversalAction(payment)`: the props of its Reverse button, or null
 * if the payment cannot be reversed.
 */
export function useReversalAction() {
  const business = useBusiness();
  const archiveItems = useRecords('archiveItems');
  const offlineReason = useOfflineReason();
  const requireSubscription = useSubscriptionGuard();
  const reversePayment = useOperation('reversePayment', {afterReplay: true});
  const [selectedPaymentId, setSelectedPaymentId] = useState(null);

  const {run, isPending} = useConfirmedAction({
    getPrompt: payment => ({
      title: `Reverse this ${formatMoney(payment.amount, business)} payment?`,
      message: describeConsequence(payment, business, archiveItems),
      confirmLabel: 'Reverse payment',
      isDestructive: true,
    }),
    onConfirm: async ({id: paymentId}) => {
      setSelectedPaymentId(paymentId);
      await reversePayment({paymentId});
      showToast('The payment was reversed');
    },
  });

  return function getReversalAction(payment) {
    if (payment.method === 'online' || !isPaymentActive(payment)) {
      return null;
    }
    const amount = formatMoney(payment.amount, business);

    return {
      label: 'Reverse',
      'aria-label': `Reverse the ${amount} payment`,
      isPending: isPending && payment.id === selectedPaymentId,
      isDisabled: isPending,
      disabledReason: offlineReason,
      onPress: () => requireSubscription(() => run(payment)),
    };
  };
}
