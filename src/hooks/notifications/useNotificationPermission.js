import {useCallback, useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {useAdapters} from '~context/AdaptersContext';
import {reportError} from '~errors/reportError';
import {isAppActive, useIsAppActive} from '~hooks/ui/useIsAppActive';
import {notificationPermissionRequested} from '~redux/reducers/deviceSlice';

/**
 * Returns a function that shows the system's prompt once, because Android would
 * repeat it after a refusal. It resolves to whether this call showed it.
 */
export function usePermissionPrompt() {
  const {notifier} = useAdapters();
  const store = useStore();

  return useCallback(async () => {
    const {hasRequestedNotificationPermission} = store.getState().device;
    if (hasRequestedNotificationPermission || !isAppActive()) {
      return false;
    }
    store.dispatch(notificationPermissionRequested());
    await notifier.requestPermission();
    return true;
  }, [notifier, store]);
}

/** `enableNotifications` prompts for the permission, or opens the system settings. */
export function useNotificationPermission() {
  const {device, notifier} = useAdapters();
  const promptForPermission = usePermissionPrompt();
  const isActive = useIsAppActive();
  const [isGranted, setIsGranted] = useState(true);

  // `isActive` is a dependency because the user changes the setting in another app.
  useEffect(() => {
    notifier.hasPermission().then(setIsGranted, reportError);
  }, [notifier, isActive]);

  async function enableNotifications() {
    if (await promptForPermission()) {
      setIsGranted(await notifier.hasPermission());
    } else {
      await device.openSettings();
    }
  }

  return {isGranted, enableNotifications};
}
