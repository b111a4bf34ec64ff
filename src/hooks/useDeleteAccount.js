import {useConfirm} from '~context/ConfirmContext';
import {useSession} from '~context/SessionContext';
import {showToast} from '~utils/toast';
import {useAsyncAction} from './useAsyncAction';
import {useOperation} from './useOperation';

/**
 * Returns an async action. `run({businessName})` asks with `prompt`, deletes the
 * account and clears the device.
 */
export function useDeleteAccount(prompt) {
  const {signOut} = useSession();
  const confirm = useConfirm();
  const deleteAccount = useOperation('deleteAccount');

  return useAsyncAction(async input => {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      confirmLabel: 'Delete for good',
      isDestructive: true,
      ...prompt,
    });
    if (isConfirmed) {
      await deleteAccount(input);
      await signOut();
      showToast('Your account was deleted');
    }
  });
}
