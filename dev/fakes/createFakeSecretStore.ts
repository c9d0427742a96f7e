import type { SecretStore } from '../../src/adapters/secretStore/types';
import type { EntryStore } from './entryStore';

const SECRET_KEY = 'secret';

export function createFakeSecretStore(entries: EntryStore<string> = new Map()): SecretStore {
  return {
    async readSecret() {
      return entries.get(SECRET_KEY) ?? null;
    },
    async writeSecret(secret) {
      await entries.set(SECRET_KEY, secret);
    },
    async clearSecret() {
      await entries.delete(SECRET_KEY);
    },
  };
}
