import type { NetworkMonitor } from '../../../src/adapters/network/types';
import { readFakeOptions } from './fakeOptions';

/** Follows the browser's online state and the `isOffline` option. */
export function createFakeNetworkMonitor(): NetworkMonitor {
  return {
    subscribe(listener) {
      let reportedIsOnline: boolean | undefined;
      function reportChange() {
        const isOnline = navigator.onLine && !readFakeOptions().isOffline;
        if (isOnline !== reportedIsOnline) {
          reportedIsOnline = isOnline;
          listener(isOnline);
        }
      }

      const subscription = new AbortController();
      for (const eventName of ['online', 'offline', 'storage']) {
        window.addEventListener(eventName, reportChange, { signal: subscription.signal });
      }
      reportChange();
      return () => subscription.abort();
    },
  };
}
