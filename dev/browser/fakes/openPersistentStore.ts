import { createStore, del, entries, set } from 'idb-keyval';
import type { EntryStore } from '../../fakes/entryStore';

/** Reads from memory and writes through to IndexedDB, so that the content survives a reload. */
export async function openPersistentStore<Value>(name: string): Promise<EntryStore<Value>> {
  const database = createStore(name, 'entries');
  const cache = new Map(await entries<string, Value>(database));
  return {
    get: key => cache.get(key),
    keys: () => cache.keys(),
    async set(key, value) {
      await set(key, value, database);
      cache.set(key, value);
    },
    async delete(key) {
      await del(key, database);
      cache.delete(key);
    },
  };
}
