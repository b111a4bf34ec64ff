import {useNavigation} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import {Avatar, IconTile, ListRow, SectionCard} from '~components/common';
import LeaveBusinessRow from '~components/crew/LeaveBusinessRow';
import {isLastOwner} from '~domain/members/roles';
import {useConfirmSignOut} from '~hooks/members/useConfirmSignOut';
import {useMember} from '~hooks/members/useMember';
import {useMembers} from '~hooks/members/useMembers';
import {useSyncStatus} from '~hooks/store/useSyncStatus';

const AccountSection = () => {
  const {navigate} = useNavigation();
  const member = useMember();
  const {activeMembers} = useMembers();
  const {pendingOpCount, rejectedOpCount} = useSyncStatus();
  const confirmSignOut = useConfirmSignOut();
  const unsyncedCount = pendingOpCount + rejectedOpCount;

  return (
    <SectionCard title="Account">
      <ListRow
        leading={<Avatar name={member.name} isAccent />}
        title={member.name}
        subtitle={member.email}
      />
      {!isLastOwner(member, activeMembers) && (
        <LeaveBusinessRow unsyncedCount={unsyncedCount} />
      )}
      <ListRow
        leading={<IconTile icon={LogOut} tone="red" />}
        title="Sign out"
        titleColor="error"
        hasChevron={false}
        onPress={() => confirmSignOut(unsyncedCount)}
      />
      <ListRow
        leading={<IconTile icon={UserX} tone="red" />}
        title="Delete account"
        titleColor="error"
        onPress={() => navigate('DeleteAccount')}
      />
    </SectionCard>
  );
};

export default AccountSection;
