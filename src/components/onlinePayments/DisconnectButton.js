import {Button} from '~components/common';
import {useConfirmedAction} from '~hooks/requests/useConfirmedAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {showToast} from '~utils/toast';

const DisconnectButton = () => {
  const offlineReason = useOfflineReason();
  const disconnectProcessor = useOperation('disconnectProcessor');
  const {run, isPending} = useConfirmedAction({
    getPrompt: () => ({
      title: 'Disconnect Stripe?',
      message:
        'Clients can no longer pay by card. Your Stripe account and past payments stay as they are. Connecting again means a new Stripe setup.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    }),
    onConfirm: async () => {
      await disconnectProcessor();
      showToast('Stripe disconnected');
    },
  });

  return (
    <Button
      variant="danger"
      label="Disconnect Stripe"
      isPending={isPending}
      disabledReason={offlineReason}
      onPress={run}
    />
  );
};

export default DisconnectButton;
