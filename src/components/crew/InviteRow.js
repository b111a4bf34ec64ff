import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import {useOperation} from '~hooks/requests/useOperation';
import {createId} from '~utils/createId';
import PersonRow from './PersonRow';

const InviteRow = ({invite}) => {
  const sendInvite = useOperation('sendInvite');
  const revokeInvite = useOperation('revokeInvite');
  const inviteId = invite.id;
  const lastEmail = invite.emails.at(-1);
  const isUnsent = !lastEmail || lastEmail.status === 'failed';

  return (
    <PersonRow
      person={invite}
      badge={isUnsent ? {label: 'Not sent', tone: 'red'} : undefined}
      actions={[
        {
          label: 'Resend invite',
          icon: Send,
          requiresSubscription: true,
          run: () => sendInvite({inviteId, requestId: createId()}),
          successMessage: `Invite sent to ${invite.email}`,
        },
        {
          label: 'Revoke invite',
          icon: MailX,
          isDestructive: true,
          prompt: {
            title: 'Revoke this invite?',
            message: `${invite.name} won’t be able to join unless you invite them again.`,
            confirmLabel: 'Revoke',
            isDestructive: true,
          },
          run: () => revokeInvite({inviteId}),
          successMessage: 'Invite revoked',
        },
      ]}
    />
  );
};

export default InviteRow;
