import type { CvRecord } from '../storage/cvRecord';
import { createUserStorage, type UserStorage } from '../storage/userStorage';
import { selectCvRecord } from './cvSelectors';
import { recordRemoved, recordWritten } from './cvsSlice';
import { selectUserId } from './sessionSlice';
import type { AppThunk } from './types';

/**
 * Runs `task` in the storage queue. Rejects without running it when the user is wiped or replaced
 * first, so nothing is written back after a wipe or into another user's storage.
 */
export function withUserStorage<Result>(
  task: (storage: UserStorage) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (_, getState, { services, storageQueue }) => {
    const userId = selectUserId(getState());
    return storageQueue.enqueue(() => {
      if (userId === null || userId !== selectUserId(getState())) {
        throw new Error(`Storage task dropped: userId=${userId} is not the current user`);
      }
      return task(createUserStorage(services, userId));
    });
  };
}

/** Storage first: the store never shows a change that a restart would lose. `null` removes. */
export function commitRecord(
  storage: UserStorage,
  cvId: string,
  record: CvRecord | null,
): AppThunk<Promise<void>> {
  return async dispatch => {
    if (record === null) {
      await storage.removeRecord(cvId);
      dispatch(recordRemoved(cvId));
    } else {
      await storage.writeRecord(record);
      dispatch(recordWritten(record));
    }
  };
}

/** Applies `transition` to the record as it is after all earlier writes, if it still exists. */
export function updateRecord(
  cvId: string,
  transition: (record: CvRecord) => CvRecord | null,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      withUserStorage(async storage => {
        const record = selectCvRecord(getState(), cvId);
        const nextRecord = record && transition(record);
        if (nextRecord !== record) {
          await dispatch(commitRecord(storage, cvId, nextRecord));
        }
      }),
    );
}
