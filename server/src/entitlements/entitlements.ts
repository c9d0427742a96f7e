import { and, eq, gt, lt, lte, ne } from 'drizzle-orm';
import { runUserTransaction } from '../account/users.js';
import type { Queryable, Transaction } from '../db/database.js';
import { isUniqueViolation } from '../db/databaseErrors.js';
import { entitlements } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problems.js';
import type { Entitlement } from './entitlementSchemas.js';
import type { VerifiedPurchase } from './purchaseVerifier.js';

export async function getEntitlement(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const [row] = await database.select().from(entitlements).where(eq(entitlements.userId, userId));
  const expiresAt = row?.expiresAt.toISOString() ?? null;
  return row && row.expiresAt > now
    ? { tier: row.tier, period: row.period, expiresAt }
    : { tier: 'free', period: 'none', expiresAt };
}

async function verifyPurchase(
  { purchaseVerifier }: Dependencies,
  purchaseToken: string,
): Promise<VerifiedPurchase> {
  if (!purchaseVerifier) {
    throw new ProblemError('billing_unavailable');
  }
  const purchase = await purchaseVerifier.verifyPurchase(purchaseToken).catch((cause: unknown) => {
    throw new ProblemError('billing_unavailable', { cause });
  });
  if (!purchase) {
    throw new ProblemError('purchase_invalid');
  }
  return purchase;
}

/** Only a later expiry replaces the stored one, so a replayed or older token changes nothing. */
async function grantPurchase(
  transaction: Transaction,
  userId: string,
  { purchaseId, period, expiresAt }: VerifiedPurchase,
  now: Date,
): Promise<void> {
  const values = { tier: 'pro', period, purchaseId, expiresAt, updatedAt: now } as const;
  await transaction
    .insert(entitlements)
    .values({ userId, ...values })
    .onConflictDoUpdate({
      target: entitlements.userId,
      set: values,
      setWhere: lt(entitlements.expiresAt, expiresAt),
    });
}

/** Frees `purchaseId` from another account on which it has expired. */
async function releaseExpiredPurchase(
  database: Queryable,
  userId: string,
  purchaseId: string,
  now: Date,
): Promise<void> {
  await database
    .delete(entitlements)
    .where(
      and(
        eq(entitlements.purchaseId, purchaseId),
        ne(entitlements.userId, userId),
        lte(entitlements.expiresAt, now),
      ),
    );
}

async function revokePurchase(database: Queryable, purchaseId: string, now: Date): Promise<void> {
  await database
    .update(entitlements)
    .set({ expiresAt: now, updatedAt: now })
    .where(and(eq(entitlements.purchaseId, purchaseId), gt(entitlements.expiresAt, now)));
}

export async function redeemPurchase(
  dependencies: Dependencies,
  userId: string,
  purchaseToken: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const purchase = await verifyPurchase(dependencies, purchaseToken);
  if (purchase.isRevoked) {
    await revokePurchase(database, purchase.purchaseId, clock.now());
    return;
  }
  const isActive = purchase.expiresAt > clock.now();
  if (isActive) {
    await releaseExpiredPurchase(database, userId, purchase.purchaseId, clock.now());
  }
  try {
    await runUserTransaction(database, userId, transaction =>
      grantPurchase(transaction, userId, purchase, clock.now()),
    );
  } catch (error) {
    if (!isUniqueViolation(error)) {
      throw error;
    }
    // Another account holds the purchase. An expired one grants nothing, so it is no conflict.
    if (isActive) {
      throw new ProblemError('purchase_in_use');
    }
  }
}
