import { isAnyOf, type TypedStartListening } from '@reduxjs/toolkit';
import { accountReceived, settingsChanged, settingsSynced, usageReceived } from './accountSlice';
import { persistAccount } from './accountThunks';
import { removeUnusedPhotos } from './photoThunks';
import { refreshCvs } from './syncThunks';
import type { AppDispatch, RootState } from './types';

/** Failures are ignored here: the next change or the next sync repeats the same work. */
export function startListeners(startListening: TypedStartListening<RootState, AppDispatch>) {
  startListening({
    matcher: isAnyOf(accountReceived, usageReceived, settingsChanged, settingsSynced),
    async effect(_, { dispatch }) {
      await Promise.allSettled([dispatch(persistAccount())]);
    },
  });

  startListening({
    predicate: (_, state, previousState) =>
      previousState.draft !== null && previousState.draft.cvId !== state.draft?.cvId,
    async effect(_, { dispatch, getState }) {
      if (getState().cvs.hasDeferredChange) {
        void dispatch(refreshCvs());
      }
      await Promise.allSettled([dispatch(removeUnusedPhotos())]);
    },
  });
}
