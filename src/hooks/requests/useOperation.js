import {useCallback} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {useSession} from '~context/SessionContext';
import {AppError} from '~errors/AppError';

/**
 * Returns a function that runs the server operation `name`, and throws an
 * AppError on failure. With `afterReplay` it first waits for the queued changes,
 * for operations that depend on them.
 */
export function useOperation(name, {afterReplay = false} = {}) {
  const {backend, connectivity} = useAdapters();
  const {account} = useSession();

  return useCallback(
    async input => {
      if (!connectivity.isOnline()) {
        throw new AppError(
          'needs-connection',
          `operation ${name} was called offline`,
        );
      }
      if (afterReplay) {
        await account.waitForReplay();
      }
      return backend.runOperation(name, input);
    },
    [account, afterReplay, backend, connectivity, name],
  );
}
