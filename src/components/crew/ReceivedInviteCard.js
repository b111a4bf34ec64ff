import MailOpen from 'lucide-react-native/icons/mail-open';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  IconTile,
  Stack,
  Text,
} from '~components/common';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useConfirmedAction} from '~hooks/requests/useConfirmedAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {SPACING, TILE_SIZES} from '~theme';

const INVITATIONS = {
  crew: 'invited you to join the crew. You’ll see your schedule and jobs here.',
  owner:
    'invited you to join as an owner. You’ll run quotes, jobs and invoices here.',
};

/** Accepting changes the member record, and the session then opens the business. */
const ReceivedInviteCard = ({invite, onDeclined}) => {
  const offlineReason = useOfflineReason();
  const acceptInvite = useOperation('acceptInvite');
  const declineInvite = useOperation('declineInvite');
  const {id: inviteId, businessName} = invite;

  const acceptAction = useAsyncAction(() => acceptInvite({inviteId}), {
    onError: null,
  });
  const declineAction = useConfirmedAction({
    getPrompt: () => ({
      title: 'Decline this invite?',
      message: `You’ll need a new invite to join ${businessName}.`,
      confirmLabel: 'Decline invite',
      isDestructive: true,
    }),
    onConfirm: async () => {
      await declineInvite({inviteId});
      onDeclined(invite);
    },
  });

  return (
    <Card>
      <Stack gap="sm">
        <Stack gap="sm" align="center" style={styles.summary}>
          <IconTile icon={MailOpen} size={TILE_SIZES.xl} isRound />
          <Text role="heading" variant="title" align="center">
            {businessName}
          </Text>
          <Text color="textSecondary" align="center">
            {INVITATIONS[invite.role]}
          </Text>
        </Stack>
        <ErrorNotice error={acceptAction.error} />
        <Button
          label="Accept invite"
          isPending={acceptAction.isPending}
          disabledReason={offlineReason}
          onPress={acceptAction.run}
        />
        <Button
          label="Decline"
          variant="outline"
          isPending={declineAction.isPending}
          isDisabled={acceptAction.isPending}
          disabledReason={offlineReason}
          onPress={declineAction.run}
        />
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {padding: SPACING.md},
});

export default ReceivedInviteCard;
