import DoorOpen from 'lucide-react-native/icons/door-open';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '~components/common';
import {formatCount} from '~domain/text';
import {useConfirmedAction} from '~hooks/requests/useConfirmedAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';

const LeaveBusinessRow = ({unsyncedCount}) => {
  const business = useBusiness();
  const offlineReason = useOfflineReason();
  const leaveBusiness = useOperation('leaveBusiness');

  const warning =
    unsyncedCount > 0
      ? ` ${formatCount(unsyncedCount, 'unsynced change')} on this phone won’t arrive.`
      : '';
  const request = useConfirmedAction({
    getPrompt: () => ({
      title: `Leave ${business.name}?`,
      message: `You lose access right away, and need a new invite to come back.${warning}`,
      confirmLabel: 'Leave',
      isDestructive: true,
    }),
    onConfirm: leaveBusiness,
  });

  return (
    <ListRow
      icon={DoorOpen}
      title="Leave this business"
      subtitle={offlineReason}
      trailing={request.isPending && <ActivityIndicator />}
      hasChevron={false}
      disabled={Boolean(offlineReason)}
      onPress={request.run}
    />
  );
};

export default LeaveBusinessRow;
