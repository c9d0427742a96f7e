import type { KeyValueStore } from '../../src/adapters/keyValueStore/types';
import type { EntryStore } from './entryStore';

export function createFakeKeyValueStore(entries: EntryStore<string> = new Map()): KeyValueStore {
  return {
    async getItem(key) {
      return entries.get(key) ?? null;
    },
    async getMany(keys) {
      return Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]));
    },
    async getAllKeys() {
      return [...entries.keys()];
    },
    async setItem(key, value) {
      await entries.set(key, value);
    },
    async removeMany(keys) {
      await Promise.all(keys.map(key => entries.delete(key)));
    },
  };
}
