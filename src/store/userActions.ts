import { createAction } from '@reduxjs/toolkit';
import type { UserData } from '../storage/userStorage';

/** Fills the slices from storage. */
export const userLoaded = createAction<UserData>('user/loaded');

/** Resets every slice that holds a user's data; see `rootReducer`. */
export const userCleared = createAction('user/cleared');
