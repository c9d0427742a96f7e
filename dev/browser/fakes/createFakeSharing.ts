import { getFileName } from '../../../src/adapters/files/getFileName';
import type { FileStore } from '../../../src/adapters/files/types';
import type { SharedFile, Sharing } from '../../../src/adapters/sharing/types';
import { readFakeOptions } from './fakeOptions';

/** Sharing and saving both download the file. */
export function createFakeSharing(files: FileStore): Sharing {
  async function downloadFile({ location }: SharedFile) {
    if (location.root !== 'cache' || !(await files.hasFile(location))) {
      throw new Error(`location "${location.root}/${location.path}" is not a file in the cache`);
    }
    const link = document.createElement('a');
    link.href = files.getUri(location);
    link.download = getFileName(location);
    link.click();
  }

  async function saveFile(file: SharedFile) {
    await downloadFile(file);
    return 'saved' as const;
  }

  return {
    shareFile: downloadFile,
    get saveFile() {
      return readFakeOptions().canSaveFile ? saveFile : null;
    },
  };
}
