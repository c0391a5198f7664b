import NetInfo from '@react-native-community/netinfo';
import { MINUTE_MS } from '@trofare/common/time.js';

export function createConnectivity(apiUrl) {
  // Asking our own server also detects a phone that has signal and no data bundle. The checks are
  // rare because each costs data, and every failed request already takes the app offline.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityLongTimeout: 15 * MINUTE_MS,
    reachabilityShortTimeout: MINUTE_MS,
  });

  return {
    /** Calls `listener(isOnline)` whenever the answer is known. Returns the unsubscribe function. */
    onChange(listener) {
      return NetInfo.addEventListener(({ isInternetReachable }) => {
        if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
      });
    },
  };
}
