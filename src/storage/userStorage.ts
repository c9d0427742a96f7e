import { z } from 'zod';
import type { Services } from '../adapters/services';
import { zAccount, zUpdateAccountRequest } from '../generated';
import { zCvRecord, type CvRecord } from './cvRecord';
import { getUserDirectory, listSavedPhotos, USERS_DIRECTORY, type PhotoFile } from './photoFiles';
import { parseStoredJson, stringifyStoredJson } from './storedJson';

const USER_KEY_PREFIX = 'users/';

const zAccountEntry = z.object({
  account: zAccount.nullable(),
  pendingSettings: zUpdateAccountRequest,
});

export type AccountEntry = z.infer<typeof zAccountEntry>;

export interface UserData extends AccountEntry {
  userId: string;
  records: CvRecord[];
  /** False until the first list arrives, and when an entry is unreadable. */
  isListComplete: boolean;
  photos: PhotoFile[];
}

export type UserStorage = ReturnType<typeof createUserStorage>;

type StorageServices = Pick<Services, 'files' | 'keyValueStore'>;

/** Everything that the phone keeps for one user: a key prefix and a directory of photos. */
export function createUserStorage({ files, keyValueStore }: StorageServices, userId: string) {
  const keyPrefix = `${USER_KEY_PREFIX}${userId}/`;
  const recordKeyPrefix = `${keyPrefix}cvs/`;
  const accountKey = `${keyPrefix}account`;
  const listCompleteKey = `${keyPrefix}isListComplete`;
  const expiredTokenKey = `${keyPrefix}expiredRefreshToken`;

  async function listKeys(): Promise<string[]> {
    return (await keyValueStore.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  }

  function writeEntry(key: string, data: unknown): Promise<void> {
    return keyValueStore.setItem(key, stringifyStoredJson(data));
  }

  return {
    userId,

    /** Skips unreadable entries, which the next refresh fetches again. */
    async readUserData(): Promise<UserData> {
      const [keys, photos] = await Promise.all([listKeys(), listSavedPhotos(files, userId)]);
      const entries = await keyValueStore.getMany(keys);
      const recordKeys = keys.filter(key => key.startsWith(recordKeyPrefix));
      const records = recordKeys.flatMap(key => parseStoredJson(entries[key], zCvRecord) ?? []);
      const accountEntry = parseStoredJson(entries[accountKey], zAccountEntry);
      return {
        userId,
        account: accountEntry?.account ?? null,
        pendingSettings: accountEntry?.pendingSettings ?? {},
        records,
        isListComplete: keys.includes(listCompleteKey) && records.length === recordKeys.length,
        photos,
      };
    },

    writeRecord(record: CvRecord): Promise<void> {
      return writeEntry(recordKeyPrefix + record.id, record);
    },

    removeRecord(cvId: string): Promise<void> {
      return keyValueStore.removeMany([recordKeyPrefix + cvId]);
    },

    markListComplete(): Promise<void> {
      return writeEntry(listCompleteKey, true);
    },

    writeAccountEntry(entry: AccountEntry): Promise<void> {
      return writeEntry(accountKey, entry);
    },

    /** The server no longer accepts this token, so it needs no keychain. */
    writeExpiredRefreshToken(refreshToken: string): Promise<void> {
      return writeEntry(expiredTokenKey, refreshToken);
    },

    async readExpiredRefreshToken(): Promise<string | null> {
      return parseStoredJson(await keyValueStore.getItem(expiredTokenKey), z.string());
    },

    async removeUserData(): Promise<void> {
      await keyValueStore.removeMany(await listKeys());
      await files.removePath(getUserDirectory(userId));
    },
  };
}

export async function listStoredUserIds({ files, keyValueStore }: StorageServices) {
  const keys = await keyValueStore.getAllKeys();
  const keyUserIds = keys
    .filter(key => key.startsWith(USER_KEY_PREFIX))
    .flatMap(key => key.split('/')[1] ?? []);
  return [...new Set([...keyUserIds, ...(await files.listDirectory(USERS_DIRECTORY))])];
}
