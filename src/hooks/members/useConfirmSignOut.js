import {useConfirm} from '~context/ConfirmContext';
import {useSession} from '~context/SessionContext';
import {formatCount} from '~domain/text';

function getSignOutPrompt(unsyncedCount) {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Everything is synced. You’ll need an emailed code to sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`,
    message:
      'Signing out deletes unsynced work from this phone for good. To keep it, stay signed in until it has synced.',
    confirmLabel: 'Delete and sign out',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Returns `confirmSignOut(unsyncedCount)`, which warns before it deletes work. */
export function useConfirmSignOut() {
  const {signOut} = useSession();
  const confirm = useConfirm();
  return async unsyncedCount => {
    if (await confirm(getSignOutPrompt(unsyncedCount))) {
      await signOut();
    }
  };
}
