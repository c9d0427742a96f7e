import { isAccountDeleted } from '../../api/accountApi';
import { hasQueuedMutation } from '../../storage/cvRecord';
import { createUserStorage, listStoredUserIds, type UserStorage } from '../../storage/userStorage';
import { selectUserId } from '../sessionSlice';
import { withUserStorage } from '../storageThunks';
import type { AppThunk } from '../types';

async function hasUnsyncedWork(storage: UserStorage): Promise<boolean> {
  const { records } = await storage.readUserData();
  return records.some(record => hasQueuedMutation(record) || record.isPhotoUploadPending);
}

/**
 * Removes the data of users whose session expired before another user signed in. It stays only
 * while it holds unsynced work and the server says that the account still exists: choosing the
 * wrong provider at Sign-in must not cost a saved CV.
 */
export function removeFormerUsers(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const currentUserId = selectUserId(getState());
    const userIds = await listStoredUserIds(services);
    for (const userId of userIds.filter(id => id !== currentUserId)) {
      const storage = createUserStorage(services, userId);
      const refreshToken = await storage.readExpiredRefreshToken();
      const shouldKeep =
        refreshToken !== null &&
        (await hasUnsyncedWork(storage)) &&
        !(await isAccountDeleted(api, refreshToken));
      if (!shouldKeep) {
        await dispatch(
          withUserStorage(async currentStorage => {
            // That user may have signed in again during the request.
            if (currentStorage.userId !== userId) {
              await storage.removeUserData();
            }
          }),
        );
      }
    }
  };
}
