import {Notice} from '~components/common';
import {openStoreSubscriptions} from './stores';

const PAYMENT_MESSAGES = {
  grace_period: 'Update your payment method to keep your plan.',
  on_hold: 'Your plan is on hold. Resume it or update your payment method.',
};

/** Explains a `state` that waits for a payment. Renders nothing for the others. */
const SubscriptionNotice = ({state, store}) => {
  if (state === 'pending') {
    return (
      <Notice
        title="Waiting for your payment"
        message="Your plan starts once the app store approves it. There’s no need to buy it again."
      />
    );
  }
  return PAYMENT_MESSAGES[state] ? (
    <Notice
      tone="orange"
      message={PAYMENT_MESSAGES[state]}
      action={{
        label: 'Open store',
        onPress: () => openStoreSubscriptions(store),
      }}
    />
  ) : null;
};

export default SubscriptionNotice;
