import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './types';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google address on iOS. A connection without internet access
  // shows up as a failed request instead, which the sync retries.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown; a request is then worth trying.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
