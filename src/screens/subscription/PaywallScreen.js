import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import CrewPaywall from '~components/subscription/CrewPaywall';
import OwnerPaywall from '~components/subscription/OwnerPaywall';
import {useResumeInterruptedAction} from '~context/SubscriptionGuardContext';
import {useIsOwner} from '~hooks/members/useMember';
import {useBusiness} from '~hooks/store/useBusiness';
import {showToast} from '~utils/toast';

/** Closes when the server activates the plan, whichever device bought it. */
const PaywallScreen = ({navigation, route}) => {
  const {subscriptionActive} = useBusiness();
  const isOwner = useIsOwner();
  const isFocused = useIsFocused();
  const resumeInterruptedAction = useResumeInterruptedAction();
  const closePaywall = () => navigation.goBack();

  const handleActivation = useEffectEvent(() => {
    closePaywall();
    showToast('Your plan is active');
    if (route.params?.hasInterruptedAction) {
      resumeInterruptedAction();
    }
  });
  useEffect(() => {
    if (subscriptionActive && isFocused) {
      handleActivation();
    }
  }, [subscriptionActive, isFocused]);

  return isOwner ? (
    <OwnerPaywall
      onClose={closePaywall}
      onOpenArchive={() => navigation.popTo('Tabs', {screen: 'Archive'})}
    />
  ) : (
    <CrewPaywall onClose={closePaywall} />
  );
};

export default PaywallScreen;
