import { createSession, deleteServerAccount, revokeSession } from '../api/accountApi';
import type { SessionEndReason } from '../api/apiClient';
import type { Provider, Session } from '../generated';
import { CACHE_DIRECTORY } from '../storage/photoFiles';
import {
  readCurrentUser,
  readSession,
  wipeUser,
  writeCurrentUser,
  writeSession,
  type WipeReason,
} from '../storage/sessionStorage';
import { createUserStorage } from '../storage/userStorage';
import { selectLanguage } from './accountSelectors';
import { selectIsOnline } from './networkSlice';
import { selectSessionNotice, selectUserId, sessionEnded, sessionStarted } from './sessionSlice';
import { refreshCvs } from './syncThunks';
import type { AppThunk } from './types';
import { userCleared, userLoaded } from './userActions';

function activateSession(session: Session): AppThunk {
  return (dispatch, _, { api }) => {
    api.setSession(session);
    dispatch(sessionStarted());
    void dispatch(refreshCvs());
  };
}

/** Call it inside the storage queue. */
function clearPhone(userId: string, reason: WipeReason): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    await wipeUser(services, userId, reason);
    dispatch(userCleared());
    dispatch(sessionEnded(reason === 'accountDeleted' ? reason : null));
  };
}

/** Responses in flight are dropped at once, and writes already queued finish before the wipe. */
function wipeCurrentUser(reason: WipeReason): AppThunk<Promise<void>> {
  return (dispatch, getState, { api, storageQueue }) => {
    api.setSession(null);
    return storageQueue.enqueue(async () => {
      const userId = selectUserId(getState());
      if (userId !== null) {
        await dispatch(clearPhone(userId, reason));
      }
    });
  };
}

/** Reacts to the server's 401. An expiry keeps the cache, the queue and the open draft. */
export function endSession(reason: SessionEndReason, session: Session): AppThunk<Promise<void>> {
  return (dispatch, _, { services, storageQueue }) => {
    if (reason === 'account_deleted') {
      return dispatch(wipeCurrentUser('accountDeleted'));
    }
    return storageQueue.enqueue(async () => {
      const storage = createUserStorage(services, session.userId);
      // After a failure the keychain keeps the tokens, and the next launch gets the same 401.
      await Promise.allSettled([
        storage
          .writeExpiredRefreshToken(session.refreshToken)
          .then(() => services.secretStore.clearSecret()),
      ]);
      dispatch(sessionEnded('sessionExpired'));
    });
  };
}

function restoreStoredUser(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    const currentUser = await readCurrentUser(services);
    if (currentUser === null) {
      // The iOS keychain survives an uninstall, while AsyncStorage does not.
      await services.secretStore.clearSecret();
      dispatch(sessionEnded(null));
      return;
    }
    const { userId, wipeReason } = currentUser;
    if (wipeReason !== null) {
      await dispatch(clearPhone(userId, wipeReason));
      return;
    }
    const [session, userData] = await Promise.all([
      readSession(services),
      createUserStorage(services, userId).readUserData(),
    ]);
    dispatch(userLoaded(userData));
    if (session?.userId === userId) {
      dispatch(activateSession(session));
    } else {
      dispatch(sessionEnded('sessionExpired'));
    }
  };
}

/** Needs no network. When storage cannot be read, Sign-in opens and nothing is erased. */
export function restoreSession(): AppThunk<Promise<void>> {
  return (dispatch, _, { storageQueue }) =>
    storageQueue.enqueue(() =>
      dispatch(restoreStoredUser()).catch(() => {
        dispatch(sessionEnded(null));
      }),
    );
}

/** The same user continues where the session expired. Another user starts from a clean store. */
function storeSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { userId } = session;
    await writeSession(services, session);
    await writeCurrentUser(services, { userId, wipeReason: null });
    if (userId !== selectUserId(getState())) {
      await services.files.removePath(CACHE_DIRECTORY);
      const userData = await createUserStorage(services, userId).readUserData();
      dispatch(userCleared());
      dispatch(userLoaded(userData));
    }
    dispatch(activateSession(session));
  };
}

export function signIn(provider: Provider): AppThunk<Promise<'signedIn' | 'cancelled' | 'failed'>> {
  return async (dispatch, getState, { api, services, storageQueue }) => {
    try {
      const result = await services.authorizer.authorize(provider);
      if (result.status === 'cancelled') {
        return 'cancelled';
      }
      const uiLanguage = selectLanguage(getState());
      const session = await createSession(api, { provider, idToken: result.idToken, uiLanguage });
      await storageQueue.enqueue(() => dispatch(storeSession(session)));
      return 'signedIn';
    } catch {
      return 'failed';
    }
  };
}

/** Clears the phone even when the server cannot be told. The session then lapses unused. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    if (selectIsOnline(getState())) {
      await Promise.allSettled([revokeSession(api)]);
    }
    await dispatch(wipeCurrentUser('signedOut'));
  };
}

/** Clears nothing until the server has confirmed. */
export function deleteAccount(): AppThunk<Promise<'deleted' | 'failed'>> {
  return async (dispatch, getState, { api, storageQueue }) => {
    try {
      await deleteServerAccount(api);
    } catch {
      // This or a concurrent request may have met `account_deleted`, which wipes the phone too.
      await storageQueue.waitForTasks();
      if (selectSessionNotice(getState()) === 'accountDeleted') {
        return 'deleted';
      }
      // If only the response was lost, this contact with the server finishes the deletion.
      void dispatch(refreshCvs());
      return 'failed';
    }
    await dispatch(wipeCurrentUser('accountDeleted'));
    return 'deleted';
  };
}
