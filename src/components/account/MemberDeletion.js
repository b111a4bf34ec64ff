import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DoorOpen from 'lucide-react-native/icons/door-open';
import {useDeleteAccount} from '~hooks/members/useDeleteAccount';
import DeletionFrame from './DeletionFrame';

const MemberDeletion = ({business}) => {
  const {run, isPending} = useDeleteAccount({
    message: `You lose access to ${business.name} right away. This can’t be undone.`,
  });
  return (
    <DeletionFrame
      consequences={[
        {
          icon: DoorOpen,
          title: `You leave ${business.name}`,
          subtitle: 'You’d need a new invite to come back.',
        },
        {
          icon: ClipboardList,
          title: 'The business keeps its records',
          subtitle: 'That includes the jobs, photos and messages you added.',
        },
      ]}
      action={{label: 'Delete my account', isPending, onPress: () => run()}}
    />
  );
};

export default MemberDeletion;
