import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { selectAppearance, selectLanguage } from './accountSelectors';
import { accountReducer, createAccountState } from './accountSlice';
import { assistantReducer } from './assistantSlice';
import { conflictSheetReducer } from './conflictSheetSlice';
import { cvsReducer } from './cvsSlice';
import { draftReducer } from './draftSlice';
import { networkReducer } from './networkSlice';
import { photosReducer } from './photosSlice';
import { sessionReducer } from './sessionSlice';
import { syncReducer } from './syncSlice';
import { userCleared } from './userActions';

const combinedReducer = combineReducers({
  account: accountReducer,
  assistant: assistantReducer,
  conflictSheet: conflictSheetReducer,
  cvs: cvsReducer,
  draft: draftReducer,
  network: networkReducer,
  photos: photosReducer,
  session: sessionReducer,
  sync: syncReducer,
});

type State = ReturnType<typeof combinedReducer>;

/** Language and appearance stay, so that Sign-in confirms a deletion in the user's language. */
function getRetainedState(state: State): Partial<State> {
  return {
    account: createAccountState({
      uiLanguage: selectLanguage(state),
      appearance: selectAppearance(state),
    }),
    network: state.network,
    session: { status: 'signedOut', userId: null, notice: null },
  };
}

/** `userCleared` resets every slice that `getRetainedState` does not name, a new one included. */
export function rootReducer(state: Partial<State> | undefined, action: UnknownAction): State {
  const nextState = combinedReducer(state, action);
  return userCleared.match(action)
    ? combinedReducer(getRetainedState(nextState), action)
    : nextState;
}
