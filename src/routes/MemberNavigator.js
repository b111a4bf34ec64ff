import DeviceNotifications from '~components/notifications/DeviceNotifications';
import {SubscriptionGuardProvider} from '~context/SubscriptionGuardContext';
import {useIsOwner} from '~hooks/members/useMember';
import {useRejectedOpToast} from '~hooks/store/useRejectedOps';
import {useHasAccountData} from '~hooks/store/useSyncStatus';
import LoadingAccountScreen from '~screens/session/LoadingAccountScreen';
import CrewNavigator from './CrewNavigator';
import OwnerNavigator from './OwnerNavigator';

const MemberNavigator = () => {
  const hasAccountData = useHasAccountData();
  const isOwner = useIsOwner();
  useRejectedOpToast();

  if (!hasAccountData) {
    return <LoadingAccountScreen />;
  }
  return (
    <SubscriptionGuardProvider>
      {isOwner ? <OwnerNavigator /> : <CrewNavigator />}
      <DeviceNotifications />
    </SubscriptionGuardProvider>
  );
};

export default MemberNavigator;
