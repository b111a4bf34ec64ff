import DoorOpen from 'lucide-react-native/icons/door-open';
import {ActivityIndicator} from 'react-native';
import {ListRow, useConfirm} from '~components/common';
import {formatCount} from '~domain/text';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {useBusiness} from '~hooks/useBusiness';
import {useOfflineReason} from '~hooks/useIsOnline';
import {useOperation} from '~hooks/useOperation';

const LeaveBusinessRow = ({unsyncedCount}) => {
  const business = useBusiness();
  const confirm = useConfirm();
  const offlineReason = useOfflineReason();
  const leaveBusiness = useOperation('leaveBusiness');

  const request = useAsyncAction(async () => {
    const warning =
      unsyncedCount > 0
        ? ` ${formatCount(unsyncedCount, 'unsynced change')} on this phone won’t arrive.`
        : '';
    const isConfirmed = await confirm({
      title: `Leave ${business.name}?`,
      message: `You lose access right away, and need a new invite to come back.${warning}`,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) {
      await leaveBusiness();
    }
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
