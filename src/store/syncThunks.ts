import type { AppThunk } from './types';

/** Sends what is queued, in the background. */
export function requestSync(): AppThunk {
  return (_dispatch, _getState, { syncScheduler }) => {
    void syncScheduler.requestRun({ shouldRefresh: false });
  };
}

/** Sends what is queued and fetches what changed. Resolves to `false` when any of it failed. */
export function refreshCvs(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { syncScheduler }) =>
    (await syncScheduler.requestRun({ shouldRefresh: true })) === 'completed';
}
