import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../adapters/services';
import type { ApiClient } from '../api/apiClient';
import type { rootReducer } from './rootReducer';
import type { SyncScheduler } from './sync/syncScheduler';
import type { TaskQueue } from './taskQueue';

export interface ThunkContext {
  services: Services;
  api: ApiClient;
  /** Orders every storage write, sign-in and wipe. Its tasks make no network request. */
  storageQueue: TaskQueue;
  /** Orders requests for the account, so that an older response cannot undo a newer setting. */
  accountQueue: TaskQueue;
  syncScheduler: SyncScheduler;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
