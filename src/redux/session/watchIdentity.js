import {reportError} from '~errors/reportError';

const IDENTITY_KEY = 'identity';

/**
 * Calls `onChange({user, member})`, and resolves to the unsubscribe function.
 * `user` is null when signed out. `member` is undefined until it has been read,
 * and null for a user without a business.
 *
 * The stored identity comes first, because on a weak signal Auth can take a
 * minute to report its user.
 */
export async function watchIdentity({backend, storage}, onChange) {
  let identity = JSON.parse(await storage.getItem(IDENTITY_KEY));
  let unsubscribeFromMember;

  function setIdentity(nextIdentity) {
    identity = nextIdentity;
    storage.setItem(IDENTITY_KEY, JSON.stringify(identity)).catch(reportError);
    onChange(identity);
  }

  if (identity?.user) {
    onChange(identity);
  }
  const unsubscribeFromUser = backend.subscribeToUser(user => {
    unsubscribeFromMember?.();
    if (!user || user.uid !== identity?.user?.uid) {
      setIdentity({user});
    }
    if (user) {
      unsubscribeFromMember = backend.subscribeToMember(user.uid, member =>
        setIdentity({user, member}),
      );
    }
  });

  return () => {
    unsubscribeFromUser();
    unsubscribeFromMember?.();
  };
}
