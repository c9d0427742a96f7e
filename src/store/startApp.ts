import { CACHE_DIRECTORY } from '../storage/photoFiles';
import { networkChanged, selectIsOnline } from './networkSlice';
import { selectSessionStatus } from './sessionSlice';
import { restoreSession } from './sessionThunks';
import { refreshCvs } from './syncThunks';
import type { AppThunk } from './types';

/** Restores the session and keeps the phone in sync. Returns a function that stops syncing. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, getState, { services, storageQueue, syncScheduler }) => {
    syncScheduler.start();

    // React may run the calling effect again, as after a Fast Refresh, with a draft open.
    if (selectSessionStatus(getState()) === 'loading') {
      void Promise.allSettled([
        storageQueue.enqueue(() => services.files.removePath(CACHE_DIRECTORY)),
      ]);
      void dispatch(restoreSession());
    }

    const unsubscribeFromNetwork = services.network.subscribe(isOnline => {
      const hasReconnected = isOnline && !selectIsOnline(getState());
      dispatch(networkChanged(isOnline));
      if (hasReconnected) {
        void dispatch(refreshCvs());
      }
    });
    const unsubscribeFromForeground = services.device.subscribeToForeground(() => {
      void dispatch(refreshCvs());
    });

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
      syncScheduler.stop();
    };
  };
}
