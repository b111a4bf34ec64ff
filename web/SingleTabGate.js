import AppWindow from 'lucide-react-native/icons/app-window';
import {useEffect, useState} from 'react';
import {EmptyListPrompt} from '~components/common';
import UiProviders from '~components/UiProviders';
import {useDelayedFlag} from '~hooks/ui/useDelayedFlag';
import SessionScreen from '~screens/session/SessionScreen';

const LOCK_NAME = 'crewslip-store';

/** After a reload, the previous page holds the lock for a moment. */
const MESSAGE_DELAY_MS = 500;

/**
 * Renders `children` in one tab at a time. Tabs share the stored sync queue, and
 * each would overwrite it with its own copy.
 */
const SingleTabGate = ({children}) => {
  const [hasLock, setHasLock] = useState(false);
  const isWaiting = useDelayedFlag(!hasLock, MESSAGE_DELAY_MS);

  useEffect(() => {
    // The promise never settles, so the lock is held until the tab closes.
    navigator.locks.request(
      LOCK_NAME,
      () => new Promise(() => setHasLock(true)),
    );
  }, []);

  if (hasLock) {
    return children;
  }
  return (
    isWaiting && (
      <UiProviders>
        <SessionScreen>
          <EmptyListPrompt
            icon={AppWindow}
            title="Crewslip is open in another tab"
            message="It runs in one tab at a time, so that no change gets lost. Switch to that tab, or close it to continue here."
          />
        </SessionScreen>
      </UiProviders>
    )
  );
};

export default SingleTabGate;
