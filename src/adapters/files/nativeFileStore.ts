import { fromByteArray, toByteArray } from 'base64-js';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { hasErrorCode } from '../hasErrorCode';
import { listDirectory, removePath, removePickerFiles } from './nativeDirectories';
import type { FileLocation, FileStore } from './types';

const { fs } = ReactNativeBlobUtil;

// Libraries keep their own files in both system directories, AsyncStorage's database among them,
// so each root is a subdirectory that is safe to empty.
const ROOT_DIRECTORY_NAME = 'sayfa';

function getAbsolutePath({ root, path }: FileLocation): string {
  const systemDirectory = root === 'documents' ? fs.dirs.DocumentDir : fs.dirs.CacheDir;
  return `${systemDirectory}/${ROOT_DIRECTORY_NAME}/${path}`;
}

export const nativeFileStore: FileStore = {
  async writeFile(location, bytes) {
    const path = getAbsolutePath(location);
    // A kill or a full disk truncates only the temporary file, which the next write replaces.
    const temporaryPath = `${path}.tmp`;
    await fs.writeFile(temporaryPath, fromByteArray(bytes), 'base64');
    // On iOS, `mv` rejects when the destination exists.
    await removePath(path);
    await fs.mv(temporaryPath, path);
  },

  async readFile(location) {
    try {
      return toByteArray(await fs.readFile(getAbsolutePath(location), 'base64'));
    } catch (error) {
      if (hasErrorCode(error, 'ENOENT')) {
        return null;
      }
      throw error;
    }
  },

  hasFile: location => fs.exists(getAbsolutePath(location)),

  listDirectory: location => listDirectory(getAbsolutePath(location)),

  async removePath(location) {
    await removePath(getAbsolutePath(location));
    if (location.root === 'cache' && location.path === '') {
      await removePickerFiles();
    }
  },

  getUri: location =>
    `file://${getAbsolutePath(location).split('/').map(encodeURIComponent).join('/')}`,
};
