import { eq } from 'drizzle-orm';
import { users } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { getEntitlement } from '../entitlements/entitlements.js';
import { ProblemError } from '../http/problems.js';
import { ALLOWANCES, getUsage } from '../usage/allowances.js';
import type { Account, UpdateAccountRequest } from './accountSchemas.js';

export async function getAccount(dependencies: Dependencies, userId: string): Promise<Account> {
  const { database, clock, purchaseVerifier } = dependencies;
  const now = clock.now();
  const entitlement = await getEntitlement(database, userId, now);
  const usage = await getUsage(database, userId, entitlement.tier, now);
  // Read last, so that a concurrent deletion cannot pass for an account that lost its subscription.
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) {
    throw new ProblemError('account_deleted');
  }
  const { id, provider, uiLanguage, appearance, createdAt } = user;
  return {
    user: { id, provider, uiLanguage, appearance, createdAt: createdAt.toISOString() },
    entitlement,
    usage,
    allowances: ALLOWANCES,
    isBillingAvailable: purchaseVerifier !== null,
  };
}

export async function updatePreferences(
  { database }: Dependencies,
  userId: string,
  preferences: UpdateAccountRequest,
): Promise<void> {
  if (Object.keys(preferences).length > 0) {
    await database.update(users).set(preferences).where(eq(users.id, userId));
  }
}
