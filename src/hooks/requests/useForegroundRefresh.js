import {useEffect} from 'react';
import {AppState} from 'react-native';
import {reportError} from '~errors/reportError';
import {useIsOnline} from './useIsOnline';

/** Calls the async, memoized `refresh` on mount, reconnect and foreground. */
export function useForegroundRefresh(refresh, isEnabled) {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isEnabled || !isOnline) {
      return undefined;
    }
    refresh().catch(reportError);
    const listener = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refresh().catch(reportError);
      }
    });
    return () => listener.remove();
  }, [isEnabled, isOnline, refresh]);
}
