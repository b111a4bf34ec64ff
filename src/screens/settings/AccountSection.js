import LogOut from 'lucide-react-native/icons/log-out';
import {
  Avatar,
  IconTile,
  ListRow,
  SectionCard,
  useConfirm,
} from '~components/common';
import {useSession} from '~context/SessionContext';
import {formatCount} from '~domain/text';
import {useSyncStatus} from '~hooks/useSyncStatus';

function getSignOutPrompt(unsyncedCount) {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Everything is synced. You’ll need an emailed code to sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`,
    message:
      'Signing out deletes unsynced work from this phone for good. To keep it, stay signed in until it has synced.',
    confirmLabel: 'Delete and sign out',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

const AccountSection = () => {
  const {member, signOut} = useSession();
  const {pendingOpCount, rejectedOpCount} = useSyncStatus();
  const confirm = useConfirm();

  const confirmSignOut = async () => {
    if (await confirm(getSignOutPrompt(pendingOpCount + rejectedOpCount))) {
      await signOut();
    }
  };

  return (
    <SectionCard title="Account">
      <ListRow
        leading={<Avatar name={member.name} isAccent />}
        title={member.name}
        subtitle={member.email}
      />
      <ListRow
        leading={<IconTile icon={LogOut} tone="red" />}
        title="Sign out"
        titleColor="error"
        hasChevron={false}
        onPress={confirmSignOut}
      />
    </SectionCard>
  );
};

export default AccountSection;
