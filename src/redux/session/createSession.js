import {reportError} from '~errors/reportError';
import {
  getKeyPrefixes,
  removeOutdatedCaches,
  removeUserData,
} from '../store/storageKeys';
import {getUploadDirectory} from '../uploads/uploadQueue';
import {openAccount} from './openAccount';
import {watchIdentity} from './watchIdentity';

function getSessionStatus({user, member}) {
  if (!user) {
    return 'signedOut';
  }
  if (member === undefined) {
    return 'loadingMember';
  }
  if (member === null || member.deletedAt) {
    return 'noBusiness';
  }
  return member.active ? 'active' : 'deactivated';
}

/**
 * Follows the signed-in member and keeps that member's account open. The state
 * is `{status, user, member, account, accountKey}`, where `status` is `starting`,
 * `storageError` or a result of `getSessionStatus`.
 */
export function createSession(adapters, onStateChange) {
  const {backend, connectivity, fileStore, mediaStore, notifier, storage} =
    adapters;
  let state = {status: 'starting'};
  let lastTransition = Promise.resolve();
  let stopWatchingIdentity;

  function setState(nextState) {
    state = nextState;
    onStateChange(state);
  }

  /** Transitions open and close stores, so they run one at a time. */
  function enqueueTransition(runTransition) {
    lastTransition = lastTransition.then(runTransition).catch(error => {
      reportError(error);
      setState({status: 'storageError'});
    });
    return lastTransition;
  }

  async function clearDeviceCaches() {
    await mediaStore.clearCache();
    // The system also writes temporary files, and one in use must not block a sign-out.
    await fileStore.clearTemporaryFiles().catch(reportError);
    await notifier.clearNotifications();
  }

  async function applyIdentity({user, member}) {
    const status = getSessionStatus({user, member});
    const activeMember = status === 'active' ? member : null;
    const accountKey = activeMember && getKeyPrefixes(activeMember).cache;
    if (accountKey && accountKey === state.accountKey) {
      setState({...state, user, member});
      return;
    }

    await state.account?.close();
    // Auth drops the user by itself after a deletion on another device.
    const droppedUser = user ? null : state.user;
    if (member !== undefined || droppedUser) {
      const removedKeyCount = await removeOutdatedCaches(
        storage,
        (user ?? droppedUser).uid,
        activeMember,
      );
      if (removedKeyCount > 0) {
        await clearDeviceCaches();
      }
    }
    const account = activeMember && (await openAccount(adapters, activeMember));
    setState({status, user, member, account, accountKey});
  }

  enqueueTransition(async () => {
    stopWatchingIdentity = await watchIdentity(adapters, identity =>
      enqueueTransition(() => applyIdentity(identity)),
    );
  });

  const unsubscribeFromConnectivity = connectivity.subscribe(() => {
    if (connectivity.isOnline()) {
      backend.reconnect().catch(reportError);
    }
  });

  return {
    /** Clears the user's data from the device, including unsynced changes. */
    signOut() {
      const {uid} = state.user;
      return enqueueTransition(async () => {
        await state.account?.close();
        await removeUserData(storage, uid);
        await fileStore.deletePath(getUploadDirectory(uid));
        await clearDeviceCaches();
        await backend.signOut();
      });
    },

    async stop() {
      unsubscribeFromConnectivity();
      await enqueueTransition(() => stopWatchingIdentity?.());
      await enqueueTransition(() => state.account?.close());
    },
  };
}
