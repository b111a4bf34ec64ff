import NetInfo from '@react-native-community/netinfo';

export function createConnectivity({serverUrl}) {
  const listeners = new Set();
  let isOnline = true;

  NetInfo.configure({
    reachabilityUrl: serverUrl,
    // A captive portal cannot answer over TLS, so any HTTP status is a success.
    reachabilityTest: async () => true,
  });
  NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    // Either value is null while it is unknown, which counts as online.
    const nextIsOnline = isConnected !== false && isInternetReachable !== false;
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
