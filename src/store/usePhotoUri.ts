import { useAppSelector } from './hooks';
import { selectPhotoFile } from './photosSlice';

/** The URI of an unsaved crop or a saved photo; `null` until this phone has the file. */
export function usePhotoUri(photoKey: string | null): string | null {
  return useAppSelector(state => selectPhotoFile(state, photoKey)?.uri ?? null);
}
