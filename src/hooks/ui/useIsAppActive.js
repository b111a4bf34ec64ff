import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

/** `inactive` counts as active: iOS reports it while a system prompt covers the app. */
export function isAppActive() {
  return AppState.currentState !== 'background';
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}
