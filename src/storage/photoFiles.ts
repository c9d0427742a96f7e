import type { FileLocation, FileStore } from '../adapters/files/types';

const PHOTO_EXTENSION = '.jpg';

export const CACHE_DIRECTORY: FileLocation = { root: 'cache', path: '' };
export const USERS_DIRECTORY: FileLocation = { root: 'documents', path: 'users' };

/** A crop is in the cache until its draft is saved. */
export type PhotoRoot = FileLocation['root'];

export interface PhotoFile {
  photoKey: string;
  location: FileLocation;
  uri: string;
}

export function getUserDirectory(userId: string): FileLocation {
  return { root: 'documents', path: `${USERS_DIRECTORY.path}/${userId}` };
}

export function getPhotoLocation(userId: string, photoKey: string, root: PhotoRoot): FileLocation {
  return { root, path: `${getUserDirectory(userId).path}/${photoKey}${PHOTO_EXTENSION}` };
}

export async function listSavedPhotos(files: FileStore, userId: string): Promise<PhotoFile[]> {
  const fileNames = await files.listDirectory(getUserDirectory(userId));
  return fileNames
    .filter(fileName => fileName.endsWith(PHOTO_EXTENSION))
    .map(fileName => {
      const photoKey = fileName.slice(0, -PHOTO_EXTENSION.length);
      const location = getPhotoLocation(userId, photoKey, 'documents');
      return { photoKey, location, uri: files.getUri(location) };
    });
}
