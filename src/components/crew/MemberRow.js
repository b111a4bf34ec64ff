import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserX from 'lucide-react-native/icons/user-x';
import {formatCount} from '~domain/text';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useMember} from '~hooks/members/useMember';
import {useOperation} from '~hooks/requests/useOperation';
import PersonRow from './PersonRow';
import {ROLE_DESCRIPTIONS} from './roleDescriptions';

function describeDeactivation(openWorkOrderCount) {
  const consequence =
    'They lose access right away, and work that hasn’t synced from their phone won’t arrive.';
  return openWorkOrderCount > 0
    ? `${consequence} ${formatCount(openWorkOrderCount, 'open job stays', 'open jobs stay')} on your schedule for you to reassign.`
    : consequence;
}

const MemberRow = ({member, openWorkOrderCount, isLastOwner}) => {
  const changeMemberRole = useOperation('changeMemberRole');
  const deactivateMember = useOperation('deactivateMember');
  const reactivateMember = useOperation('reactivateMember');
  const {id: memberId, name} = member;
  const isSelf = useMember().id === memberId;
  const role = member.role === 'owner' ? 'crew' : 'owner';

  const roleAction = {
    label: `Change role to ${role}`,
    description: ROLE_DESCRIPTIONS[role],
    disabledReason: isLastOwner && getErrorMessage({code: 'last-owner'}),
    icon: UserCog,
    prompt: {
      title: `Make ${isSelf ? 'yourself' : name} ${role === 'owner' ? 'an owner' : 'crew'}?`,
      message: ROLE_DESCRIPTIONS[role],
      confirmLabel: 'Change role',
    },
    run: () => changeMemberRole({memberId, role}),
    successMessage: 'Role changed',
  };
  const deactivateAction = {
    label: 'Deactivate',
    description: 'End their access and keep their history.',
    icon: UserX,
    isDestructive: true,
    prompt: {
      title: `Deactivate ${name}?`,
      message: describeDeactivation(openWorkOrderCount),
      confirmLabel: 'End access',
      isDestructive: true,
    },
    run: () => deactivateMember({memberId}),
    successMessage: `${name} is deactivated`,
  };
  const reactivateAction = {
    label: 'Reactivate',
    description: 'Give them their access back.',
    icon: UserCheck,
    requiresSubscription: true,
    run: () => reactivateMember({memberId}),
    successMessage: `${name} is back on the crew`,
  };

  return (
    <PersonRow
      person={member}
      title={isSelf ? `${name} (you)` : name}
      actions={[
        !member.active && reactivateAction,
        roleAction,
        member.active && !isSelf && deactivateAction,
      ].filter(Boolean)}
    />
  );
};

export default MemberRow;
