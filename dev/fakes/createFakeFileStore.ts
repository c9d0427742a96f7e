import type { FileLocation, FileStore } from '../../src/adapters/files/types';
import type { EntryStore } from './entryStore';

function getKey({ root, path }: FileLocation): string {
  return path === '' ? root : `${root}/${path}`;
}

/** `files` is keyed by `<root>/<path>`. `createUri` makes the content of a file loadable. */
export function createFakeFileStore(
  files: EntryStore<Uint8Array> = new Map(),
  createUri?: (bytes: Uint8Array) => string,
): FileStore {
  function getDescendantKeys(directoryKey: string): string[] {
    return [...files.keys()].filter(key => key.startsWith(`${directoryKey}/`));
  }

  return {
    async writeFile(location, bytes) {
      await files.set(getKey(location), bytes.slice());
    },
    async readFile(location) {
      return files.get(getKey(location))?.slice() ?? null;
    },
    async hasFile(location) {
      return files.get(getKey(location)) !== undefined;
    },
    async listDirectory(location) {
      const directoryKey = getKey(location);
      const childNames = getDescendantKeys(directoryKey).map(key =>
        key.slice(directoryKey.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(childNames)];
    },
    async removePath(location) {
      const key = getKey(location);
      await Promise.all([key, ...getDescendantKeys(key)].map(fileKey => files.delete(fileKey)));
    },
    getUri(location) {
      const key = getKey(location);
      const bytes = files.get(key);
      return bytes && createUri ? createUri(bytes) : `file:///${key}`;
    },
  };
}
