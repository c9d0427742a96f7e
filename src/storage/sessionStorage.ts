import { z } from 'zod';
import type { Services } from '../adapters/services';
import { zSession, type Session } from '../generated';
import { CACHE_DIRECTORY } from './photoFiles';
import { parseStoredJson, stringifyStoredJson } from './storedJson';
import { createUserStorage } from './userStorage';

const CURRENT_USER_KEY = 'currentUser';

const zWipeReason = z.enum(['signedOut', 'accountDeleted']);

/** `wipeReason` is set from the start of a wipe, so that the next launch can finish it. */
const zCurrentUser = z.object({ userId: z.string(), wipeReason: zWipeReason.nullable() });

export type WipeReason = z.infer<typeof zWipeReason>;
type CurrentUser = z.infer<typeof zCurrentUser>;

export async function readCurrentUser({ keyValueStore }: Services): Promise<CurrentUser | null> {
  return parseStoredJson(await keyValueStore.getItem(CURRENT_USER_KEY), zCurrentUser);
}

export function writeCurrentUser({ keyValueStore }: Services, currentUser: CurrentUser) {
  return keyValueStore.setItem(CURRENT_USER_KEY, stringifyStoredJson(currentUser));
}

export async function readSession({ secretStore }: Services): Promise<Session | null> {
  return parseStoredJson(await secretStore.readSecret(), zSession);
}

export function writeSession({ secretStore }: Services, session: Session): Promise<void> {
  return secretStore.writeSecret(stringifyStoredJson(session));
}

/** Never rejects. Each step runs even when another fails; the next launch repeats a failed wipe. */
export async function wipeUser(services: Services, userId: string, wipeReason: WipeReason) {
  // A full disk can fail this write, and must not prevent the removals.
  await Promise.allSettled([writeCurrentUser(services, { userId, wipeReason })]);
  const results = await Promise.allSettled([
    services.secretStore.clearSecret(),
    services.files.removePath(CACHE_DIRECTORY),
    createUserStorage(services, userId).removeUserData(),
  ]);
  if (results.every(({ status }) => status === 'fulfilled')) {
    await Promise.allSettled([services.keyValueStore.removeMany([CURRENT_USER_KEY])]);
  }
}
