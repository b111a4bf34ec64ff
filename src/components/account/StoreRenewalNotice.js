import {Notice} from '~components/common';
import {
  openStoreSubscriptions,
  STORE_NAMES,
} from '~components/subscription/stores';
import {hasEnded} from '~domain/subscriptions/status';

const StoreRenewalNotice = ({subscription}) =>
  subscription && !hasEnded(subscription) ? (
    <Notice
      tone="orange"
      title="This doesn’t cancel the subscription"
      message={`Whoever pays for it must cancel it in their ${STORE_NAMES[subscription.store]} account.`}
      action={{
        label: 'Manage',
        onPress: () => openStoreSubscriptions(subscription.store),
      }}
    />
  ) : null;

export default StoreRenewalNotice;
