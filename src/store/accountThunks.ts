import { fetchAccount, patchAccount } from '../api/accountApi';
import type { UpdateAccountRequest } from '../generated';
import { accountReceived, settingsChanged, settingsSynced } from './accountSlice';
import { withUserStorage } from './storageThunks';
import { requestSync } from './syncThunks';
import type { AppThunk, RootState } from './types';

export function selectHasPendingSettings(state: RootState): boolean {
  return Object.keys(state.account.pendingSettings).length > 0;
}

/** Sends pending settings, and takes the account from the response. Rejects with `ApiError`. */
export function syncAccount(): AppThunk<Promise<void>> {
  return (dispatch, getState, { api, accountQueue }) =>
    accountQueue.enqueue(async () => {
      if (selectHasPendingSettings(getState())) {
        dispatch(settingsSynced(await patchAccount(api, getState().account.pendingSettings)));
      } else {
        dispatch(accountReceived(await fetchAccount(api)));
      }
    });
}

/** Resolves to `false` when the server could not be reached; the cached account then stays. */
export function refreshAccount(): AppThunk<Promise<boolean>> {
  return dispatch =>
    dispatch(syncAccount()).then(
      () => true,
      () => false,
    );
}

export function updateSettings(changes: UpdateAccountRequest): AppThunk {
  return dispatch => {
    dispatch(settingsChanged(changes));
    dispatch(requestSync());
  };
}

export function persistAccount(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      withUserStorage(storage => {
        const { account, pendingSettings } = getState().account;
        return storage.writeAccountEntry({ account, pendingSettings });
      }),
    );
}
