import HardHat from 'lucide-react-native/icons/hard-hat';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {
  Button,
  EmptyListPrompt,
  Screen,
  ScreenHeader,
  SectionCard,
} from '~components/common';
import InviteFormSheet from '~components/crew/InviteFormSheet';
import InviteRow from '~components/crew/InviteRow';
import MemberRow from '~components/crew/MemberRow';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {isLastOwner} from '~domain/members/roles';
import {isWorkOrderOpen} from '~domain/workOrders/listing';
import {useMembers} from '~hooks/members/useMembers';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecords} from '~hooks/store/useRecords';

const CrewScreen = ({navigation}) => {
  const business = useBusiness();
  const offlineReason = useOfflineReason();
  const requireSubscription = useSubscriptionGuard();
  const {activeMembers, inactiveMembers} = useMembers();
  const [isInviting, setIsInviting] = useState(false);
  const pendingInvites = useRecords('invites')
    .filter(invite => invite.status === 'pending')
    .sort((first, second) => second.createdAt - first.createdAt);
  const openAssigneeIds = useRecords('workOrders')
    .filter(isWorkOrderOpen)
    .flatMap(workOrder => workOrder.assigneeIds);

  const renderMember = member => (
    <MemberRow
      key={member.id}
      member={member}
      openWorkOrderCount={openAssigneeIds.filter(id => id === member.id).length}
      isLastOwner={isLastOwner(member, activeMembers)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Crew"
          subtitle={business.name}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Invite someone"
          icon={UserPlus}
          disabledReason={offlineReason}
          onPress={() => requireSubscription(() => setIsInviting(true))}
        />
      }>
      {pendingInvites.length > 0 && (
        <SectionCard title="Invited" detail="Waiting for a reply">
          {pendingInvites.map(invite => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        </SectionCard>
      )}
      <SectionCard title="Active">
        {activeMembers.map(renderMember)}
      </SectionCard>
      {inactiveMembers.length > 0 && (
        <SectionCard title="Deactivated">
          {inactiveMembers.map(renderMember)}
        </SectionCard>
      )}
      {activeMembers.length === 1 && pendingInvites.length === 0 && (
        <EmptyListPrompt
          icon={HardHat}
          title="Just you so far"
          message="Invite your crew to give them their jobs. They never see prices."
        />
      )}
      {isInviting && <InviteFormSheet onClosed={() => setIsInviting(false)} />}
    </Screen>
  );
};

export default CrewScreen;
