import {ErrorView, LoadingView, Text} from '~components/common';
import ReceivedInviteCard from '~components/crew/ReceivedInviteCard';
import {useSession} from '~context/SessionContext';
import {useReceivedInvites} from '~hooks/members/useReceivedInvites';
import SessionScreen from '~screens/session/SessionScreen';
import SignOutButton from '~screens/session/SignOutButton';

/** Shows the user's pending invites, and `children` once there are none. */
const InviteGate = ({children}) => {
  const {user} = useSession();
  const {invites, request, removeInvite} = useReceivedInvites();

  if (invites?.length === 0) {
    return children;
  }
  return (
    <SessionScreen
      subtitle={user.email}
      footer={(invites || request.error) && <SignOutButton />}>
      {request.error && (
        <ErrorView error={request.error} onRetry={request.reload} />
      )}
      {request.isPending && <LoadingView label="Checking for invites…" />}
      {invites?.map(invite => (
        <ReceivedInviteCard
          key={invite.id}
          invite={invite}
          onDeclined={removeInvite}
        />
      ))}
      {invites && (
        <Text variant="caption" color="textSecondary" align="center">
          Decline to set up your own business instead.
        </Text>
      )}
    </SessionScreen>
  );
};

export default InviteGate;
