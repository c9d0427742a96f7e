import { eq, inArray, lte, sql } from 'drizzle-orm';
import { decryptText } from '../auth/crypto.js';
import type { Queryable } from '../db/database.js';
import { pendingRevocations } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { addMilliseconds, DAY_MS } from '../time.js';

const REVOCATION_LIFETIME_MS = 7 * DAY_MS;
const MAX_RETRY_DELAY_MINUTES = 6 * 60;
const BATCH_SIZE = 20;

/** Queues Apple's refresh token for revocation, so that the caller never waits for Apple. */
export async function queueRevocation(
  database: Queryable,
  encryptedProviderToken: string,
  now: Date,
): Promise<void> {
  await database.insert(pendingRevocations).values({
    encryptedProviderToken,
    nextAttemptAt: now,
    expiresAt: addMilliseconds(now, REVOCATION_LIFETIME_MS),
  });
}

/** Schedules the next attempt before this one runs, so that a crash or another instance cannot lose or repeat it. */
function claimDueRevocations({ database, clock }: Dependencies) {
  const now = clock.now();
  const { id, attemptCount, nextAttemptAt } = pendingRevocations;
  const dueIds = database
    .select({ id })
    .from(pendingRevocations)
    .where(lte(nextAttemptAt, now))
    .orderBy(nextAttemptAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const delayMinutes = sql`least(2 ^ ${attemptCount}, ${MAX_RETRY_DELAY_MINUTES})`;
  return database
    .update(pendingRevocations)
    .set({
      attemptCount: sql`${attemptCount} + 1`,
      nextAttemptAt: sql`${now}::timestamptz + ${delayMinutes} * interval '1 minute'`,
    })
    .where(inArray(id, dueIds))
    .returning();
}

export async function retryDueRevocations(dependencies: Dependencies): Promise<void> {
  const { database, identityProviders, keys, logger } = dependencies;
  const revocations = await claimDueRevocations(dependencies);
  await Promise.all(
    revocations.map(async ({ id, encryptedProviderToken, attemptCount }) => {
      try {
        const refreshToken = await decryptText(keys.encryption, encryptedProviderToken);
        await identityProviders.platform.revokeToken(refreshToken);
        await database.delete(pendingRevocations).where(eq(pendingRevocations.id, id));
      } catch (error) {
        logger.warn({ error, attemptCount }, 'Apple token revocation failed');
      }
    }),
  );
}
