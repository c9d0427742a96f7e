import { v4 as createUuid } from 'uuid';
import { getPhotoLocation, type PhotoRoot } from '../storage/photoFiles';
import { selectRecords } from './cvSelectors';
import { photoRemoved, photoWritten, selectPhotoFile } from './photosSlice';
import { withUserStorage } from './storageThunks';
import type { AppThunk, RootState } from './types';

/** Call it inside `withUserStorage`. */
export function writePhoto(
  userId: string,
  photoKey: string,
  root: PhotoRoot,
  jpegBytes: Uint8Array,
): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    const location = getPhotoLocation(userId, photoKey, root);
    await services.files.writeFile(location, jpegBytes);
    dispatch(photoWritten({ photoKey, location, uri: services.files.getUri(location) }));
  };
}

/** Keeps a crop in the cache until Save. Resolves to its new `photoKey`; rejects on a write error. */
export function storeDraftPhoto(jpegBytes: Uint8Array): AppThunk<Promise<string>> {
  return async dispatch => {
    const photoKey = createUuid();
    await dispatch(
      withUserStorage(({ userId }) => dispatch(writePhoto(userId, photoKey, 'cache', jpegBytes))),
    );
    return photoKey;
  };
}

/** Resolves to `null` when this phone has no file for `photoKey`. Rejects on a read error. */
export function readPhoto(photoKey: string | null): AppThunk<Promise<Uint8Array | null>> {
  return async (_, getState, { services }) => {
    const photo = selectPhotoFile(getState(), photoKey);
    return photo && services.files.readFile(photo.location);
  };
}

/**
 * Moves an unsaved crop out of the cache, which the system may purge. Resolves to `false` when it
 * already has. Call it inside `withUserStorage`.
 */
export function persistPhoto(userId: string, photoKey: string | null): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const photo = selectPhotoFile(getState(), photoKey);
    if (photo?.location.root !== 'cache') {
      return true;
    }
    const jpegBytes = await services.files.readFile(photo.location);
    if (jpegBytes === null) {
      return false;
    }
    await dispatch(writePhoto(userId, photo.photoKey, 'documents', jpegBytes));
    await services.files.removePath(photo.location);
    return true;
  };
}

function selectUsedPhotoKeys(state: RootState): Set<string | null | undefined> {
  const { draft } = state;
  const recordKeys = selectRecords(state).flatMap(record => [
    record.cv.photoKey,
    record.inFlightMutation?.cv.photoKey,
    record.serverPhotoKey,
  ]);
  const undoKeys = draft?.undoStack.map(({ cv }) => cv.photoKey) ?? [];
  return new Set([...recordKeys, ...undoKeys, draft?.cv.photoKey]);
}

export function removeUnusedPhotos(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    dispatch(
      withUserStorage(async () => {
        const { photos, draft } = getState();
        const usedKeys = selectUsedPhotoKeys(getState());
        for (const { photoKey, location } of Object.values(photos)) {
          // A new crop is written a moment before the draft refers to it.
          const mayJoinDraft = location.root === 'cache' && draft !== null;
          if (!usedKeys.has(photoKey) && !mayJoinDraft) {
            await services.files.removePath(location);
            dispatch(photoRemoved(photoKey));
          }
        }
      }),
    );
}
