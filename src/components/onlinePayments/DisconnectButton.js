import {Button, useConfirm} from '~components/common';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {useOfflineReason} from '~hooks/useIsOnline';
import {useOperation} from '~hooks/useOperation';
import {showToast} from '~utils/toast';

const DisconnectButton = () => {
  const confirm = useConfirm();
  const offlineReason = useOfflineReason();
  const disconnectProcessor = useOperation('disconnectProcessor');
  const {run, isPending} = useAsyncAction(async () => {
    await disconnectProcessor();
    showToast('Stripe disconnected');
  });

  async function confirmDisconnect() {
    const isConfirmed = await confirm({
      title: 'Disconnect Stripe?',
      message:
        'Clients can no longer pay by card. Your Stripe account and past payments stay as they are. Connecting again means a new Stripe setup.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) {
      await run();
    }
  }

  return (
    <Button
      variant="danger"
      label="Disconnect Stripe"
      isPending={isPending}
      disabledReason={offlineReason}
      onPress={confirmDisconnect}
    />
  );
};

export default DisconnectButton;
