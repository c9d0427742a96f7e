import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account, UpdateAccountRequest, Usage } from '../generated';
import type { AccountEntry } from '../storage/userStorage';
import { userLoaded } from './userActions';

export type Settings = Required<UpdateAccountRequest>;

export interface AccountState extends AccountEntry {
  /** Apply while there is no account: the phone's language at first, then the last in use. */
  fallbackSettings: Settings;
}

export function createAccountState(fallbackSettings: Settings): AccountState {
  return { account: null, pendingSettings: {}, fallbackSettings };
}

const accountSlice = createSlice({
  name: 'account',
  initialState: createAccountState({ uiLanguage: 'en', appearance: 'system' }),
  reducers: {
    accountReceived(state, { payload: account }: PayloadAction<Account>) {
      state.account = account;
    },
    usageReceived(state, { payload: usage }: PayloadAction<Usage>) {
      if (state.account) {
        state.account.usage = usage;
      }
    },
    settingsChanged(state, { payload: changes }: PayloadAction<UpdateAccountRequest>) {
      Object.assign(state.pendingSettings, changes);
    },
    /** A setting that changed again while the request was in flight stays pending. */
    settingsSynced(state, { payload: account }: PayloadAction<Account>) {
      state.account = account;
      for (const name of ['uiLanguage', 'appearance'] as const) {
        if (state.pendingSettings[name] === account.user[name]) {
          delete state.pendingSettings[name];
        }
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(userLoaded, (state, { payload }) => {
      state.account = payload.account;
      state.pendingSettings = payload.pendingSettings;
    }),
});

export const accountReducer = accountSlice.reducer;
export const { accountReceived, usageReceived, settingsChanged, settingsSynced } =
  accountSlice.actions;
