import {Button} from '~components/common';
import {useSession} from '~context/SessionContext';
import {useDeleteAccount} from '~hooks/members/useDeleteAccount';
import {useOfflineReason} from '~hooks/requests/useIsOnline';

/** Deletes the account of a user who is not an active member of a business. */
const DeleteAccountLink = () => {
  const {user} = useSession();
  const offlineReason = useOfflineReason();
  const {run, isPending} = useDeleteAccount({
    message: `This deletes the account for ${user.email} and anything unsynced on this device. If you pay for Crewslip, cancel the subscription in the App Store or Google Play too.`,
  });
  return (
    <Button
      variant="link"
      label="Delete my account"
      isCompact
      isPending={isPending}
      disabledReason={offlineReason}
      onPress={() => run()}
    />
  );
};

export default DeleteAccountLink;
