import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {useAdapters} from '~context/AdaptersContext';
import {reportError} from '~errors/reportError';
import {isClientSigning} from '~hooks/ui/useClientSigning';
import {isAppActive} from '~hooks/ui/useIsAppActive';
import {selectUnreadNotifications} from '~redux/selectors/notifications';
import {usePermissionPrompt} from './useNotificationPermission';
import {isTargetOpen, useOpenNotification} from './useNotifications';

function isSuppressed(containerRef, {kind, target}) {
  return (
    isAppActive() &&
    (isClientSigning(containerRef) ||
      (kind === 'message' && isTargetOpen(containerRef, target)))
  );
}

/** A replacement keeps the id and has a later `createdAt`. */
const getVersionKey = ({id, createdAt}) => `${id}/${createdAt}`;

/**
 * Displays each notification that is created while the app runs, and opens its
 * target on a press. Earlier ones appear only behind the bell.
 */
export function useSystemNotifications() {
  const {clock, notifier} = useAdapters();
  const containerRef = useContext(NavigationContainerRefContext);
  const openNotification = useOpenNotification();
  const promptForPermission = usePermissionPrompt();
  const unreadNotifications = useSelector(selectUnreadNotifications);
  const [deviceLaunchTime] = useState(clock.now);
  const launchTime = useSelector(
    state => deviceLaunchTime + state.device.clockOffsetMs,
  );
  const handledKeysRef = useRef(
    new Set(unreadNotifications.map(getVersionKey)),
  );

  useEffect(
    () => notifier.onPress(openNotification),
    [notifier, openNotification],
  );

  useEffect(() => {
    for (const notification of unreadNotifications) {
      const {createdAt} = notification;
      const versionKey = getVersionKey(notification);
      if (createdAt < launchTime || handledKeysRef.current.has(versionKey)) {
        continue;
      }
      handledKeysRef.current.add(versionKey);
      if (!isSuppressed(containerRef, notification)) {
        promptForPermission()
          .then(() => notifier.showNotification(notification))
          .catch(reportError);
      }
    }
  }, [
    containerRef,
    launchTime,
    notifier,
    promptForPermission,
    unreadNotifications,
  ]);
}
