import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../db/database.js';
import { accountDeletions, users } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { queueRevocation } from './revocations.js';

/** Every table of user data cascades from `users`. Does nothing when the user is already deleted. */
export async function deleteUser(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
  if (!user) {
    return;
  }
  await transaction.insert(accountDeletions).values({ userId, deletedAt: now });
  if (user.encryptedProviderToken !== null) {
    await queueRevocation(transaction, user.encryptedProviderToken, now);
  }
}

export function deleteAccount({ database, clock }: Dependencies, userId: string): Promise<void> {
  return runTransaction(database, transaction => deleteUser(transaction, userId, clock.now()));
}
