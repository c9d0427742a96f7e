import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userLoaded } from './userActions';

type SessionNotice = 'accountDeleted' | 'sessionExpired';

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** The owner of the data in the store. It stays set after the session expires. */
  userId: string | null;
  notice: SessionNotice | null;
}

const initialState: SessionState = { status: 'loading', userId: null, notice: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(session) {
      session.status = 'signedIn';
      session.notice = null;
    },
    sessionEnded(session, { payload: notice }: PayloadAction<SessionNotice | null>) {
      session.status = 'signedOut';
      session.notice = notice;
    },
  },
  extraReducers: builder =>
    builder.addCase(userLoaded, (session, { payload }) => {
      session.userId = payload.userId;
    }),
  selectors: {
    selectSessionStatus: session => session.status,
    selectUserId: session => session.userId,
    selectSessionNotice: session => session.notice,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus, selectUserId, selectSessionNotice } = sessionSlice.selectors;
