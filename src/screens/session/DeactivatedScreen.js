import UserX from 'lucide-react-native/icons/user-x';
import DeleteAccountLink from '~components/account/DeleteAccountLink';
import {Button, EmptyListPrompt, ErrorNotice, Text} from '~components/common';
import ReceivedInviteCard from '~components/crew/ReceivedInviteCard';
import {useSession} from '~context/SessionContext';
import {useReceivedInvites} from '~hooks/members/useReceivedInvites';
import SessionScreen from './SessionScreen';
import SignOutButton from './SignOutButton';

const DEACTIVATED_PROMPT = {
  title: 'Your access has ended',
  message:
    'An owner took you off the crew. Ask them to add you again if that was a mistake.',
};
const LEFT_PROMPT = {
  title: 'You left the business',
  message: 'Join another crew with an invite, or start your own business.',
};

const DeactivatedScreen = ({navigation}) => {
  const {user, member} = useSession();
  const {invites, request, removeInvite} = useReceivedInvites();

  return (
    <SessionScreen footer={<SignOutButton />}>
      {invites?.map(invite => (
        <ReceivedInviteCard
          key={invite.id}
          invite={invite}
          onDeclined={removeInvite}
        />
      ))}
      <EmptyListPrompt
        icon={UserX}
        tone="grey"
        isCompact={invites?.length > 0}
        {...(member.leftAt ? LEFT_PROMPT : DEACTIVATED_PROMPT)}
      />
      <ErrorNotice error={request.error} />
      {invites?.length === 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          No invites for {user.email} yet.
        </Text>
      )}
      <Button
        label="Check for invites"
        variant="outline"
        isPending={request.isPending}
        onPress={request.reload}
      />
      <Button
        label="Start my own business"
        variant="outline"
        onPress={() => navigation.navigate('Setup')}
      />
      <DeleteAccountLink />
    </SessionScreen>
  );
};

export default DeactivatedScreen;
