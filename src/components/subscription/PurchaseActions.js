import Smartphone from 'lucide-react-native/icons/smartphone';
import {Button, ErrorNotice, Notice} from '~components/common';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useBusiness} from '~hooks/store/useBusiness';
import {usePlanPurchase} from '~hooks/subscription/usePlanPurchase';
import SubscriptionNotice from './SubscriptionNotice';

function getPrimaryAction(billing, purchase) {
  if (purchase.error) {
    return {label: 'Retry', onPress: purchase.retry};
  }
  if (billing.error) {
    return {label: 'Retry', onPress: billing.reload};
  }
  return {
    label: billing.status?.plan.trialPeriod ? 'Start free trial' : 'Subscribe',
    isPending: !billing.status || purchase.pendingAction === 'subscribe',
    onPress: () => purchase.run('subscribe'),
  };
}

/** `billing` is the result of `useBillingStatus`. */
const PurchaseActions = ({billing}) => {
  const {subscription} = useBusiness();
  const offlineReason = useOfflineReason();
  const purchase = usePlanPurchase();

  if (billing.status?.isAvailable === false) {
    return (
      <Notice
        icon={Smartphone}
        title="Subscribe on your phone"
        message="Sign in to the Crewslip app on iPhone or Android and subscribe there. Your plan works here too."
      />
    );
  }
  return (
    <>
      <SubscriptionNotice
        state={purchase.isAwaitingApproval ? 'pending' : subscription?.state}
        store={subscription?.store}
      />
      {purchase.isPlanMissing && (
        <Notice message="This app store account has no active Crewslip plan." />
      )}
      <ErrorNotice error={purchase.error ?? billing.error} />
      <Button
        disabledReason={offlineReason}
        {...getPrimaryAction(billing, purchase)}
      />
      <Button
        variant="outline"
        label="Restore purchase"
        isDisabled={Boolean(offlineReason)}
        isPending={purchase.pendingAction === 'restore'}
        onPress={() => purchase.run('restore')}
      />
    </>
  );
};

export default PurchaseActions;
