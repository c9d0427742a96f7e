import type { NetworkMonitor } from '../../../src/adapters/network/types';

export function createFakeNetworkMonitor(): NetworkMonitor {
  return {
    subscribe(listener) {
      const subscription = new AbortController();
      function reportState() {
        listener(navigator.onLine);
      }
      window.addEventListener('online', reportState, { signal: subscription.signal });
      window.addEventListener('offline', reportState, { signal: subscription.signal });
      reportState();
      return () => subscription.abort();
    },
  };
}
