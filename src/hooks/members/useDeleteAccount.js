import {useSession} from '~context/SessionContext';
import {useConfirmedAction} from '~hooks/requests/useConfirmedAction';
import {useOperation} from '~hooks/requests/useOperation';
import {showToast} from '~utils/toast';

/**
 * Returns an async action. `run({businessName})` asks with `prompt`, deletes the
 * account and clears the device.
 */
export function useDeleteAccount(prompt) {
  const {signOut} = useSession();
  const deleteAccount = useOperation('deleteAccount');

  return useConfirmedAction({
    getPrompt: () => ({
      title: 'Delete your account?',
      confirmLabel: 'Delete for good',
      isDestructive: true,
      ...prompt,
    }),
    onConfirm: async input => {
      await deleteAccount(input);
      await signOut();
      showToast('Your account was deleted');
    },
  });
}
