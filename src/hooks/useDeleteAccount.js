import {useSession} from '~context/SessionContext';
import {showToast} from '~utils/toast';
import {useConfirmedAction} from './useConfirmedAction';
import {useOperation} from './useOperation';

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
