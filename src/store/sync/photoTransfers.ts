import { getRefusal } from '../../api/apiError';
import { fetchPhoto, putPhoto } from '../../api/cvApi';
import type { CvRecord } from '../../storage/cvRecord';
import { readPhoto, writePhoto } from '../photoThunks';
import { selectPhotoFile } from '../photosSlice';
import { updateRecord, withUserStorage } from '../storageThunks';
import type { AppThunk } from '../types';
import { confirmPhotoUpload, rejectPhotoUpload } from './recordTransitions';

/** Does nothing while the file is missing, as for a duplicate whose photo has not downloaded. */
export function uploadPhoto({ id, serverPhotoKey }: CvRecord): AppThunk<Promise<void>> {
  return async (dispatch, _, { api }) => {
    const bytes = await dispatch(readPhoto(serverPhotoKey));
    if (serverPhotoKey === null || bytes === null) {
      return;
    }
    try {
      await putPhoto(api, id, serverPhotoKey, bytes);
      await dispatch(updateRecord(id, confirmPhotoUpload));
    } catch (error) {
      const problem = getRefusal(error);
      if (problem === null) {
        throw error;
      }
      await dispatch(updateRecord(id, record => rejectPhotoUpload(record, problem)));
    }
  };
}

/** A photo that the other phone has not uploaded yet is requested again by the next refresh. */
export function downloadPhoto({ id, serverPhotoKey }: CvRecord): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    if (serverPhotoKey === null || selectPhotoFile(getState(), serverPhotoKey) !== null) {
      return;
    }
    const bytes = await fetchPhoto(api, id, serverPhotoKey);
    if (bytes !== null) {
      await dispatch(
        withUserStorage(({ userId }) =>
          dispatch(writePhoto(userId, serverPhotoKey, 'documents', bytes)),
        ),
      );
    }
  };
}
