import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { runUserTransaction } from '../account/users.js';
import type { Queryable } from '../db/database.js';
import { usageCounters } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { getEntitlement } from '../entitlements/entitlements.js';
import type { Tier } from '../entitlements/entitlementSchemas.js';
import { ProblemError } from '../http/problems.js';
import { addMilliseconds, DAY_MS, getUtcDate } from '../time.js';
import type { Allowance, Feature, Usage } from './usageSchemas.js';

export const ALLOWANCES: Record<Tier, Allowance> = {
  free: { assistant: 10, import: 3 },
  pro: { assistant: 200, import: 30 },
};

interface Charge {
  userId: string;
  feature: Feature;
}

function getResetTime(now: Date): string {
  return addMilliseconds(new Date(getUtcDate(now)), DAY_MS).toISOString();
}

function createUsage(
  counter: Pick<Usage, 'assistantUsed' | 'importUsed'> | undefined,
  tier: Tier,
  now: Date,
): Usage {
  return {
    assistantUsed: counter?.assistantUsed ?? 0,
    assistantLimit: ALLOWANCES[tier].assistant,
    importUsed: counter?.importUsed ?? 0,
    importLimit: ALLOWANCES[tier].import,
    resetsAt: getResetTime(now),
  };
}

function matchCounter(userId: string, time: Date) {
  return and(eq(usageCounters.userId, userId), eq(usageCounters.date, getUtcDate(time)));
}

export async function getUsage(
  database: Queryable,
  userId: string,
  tier: Tier,
  now: Date,
): Promise<Usage> {
  const [counter] = await database.select().from(usageCounters).where(matchCounter(userId, now));
  return createUsage(counter, tier, now);
}

function chargeAllowance(
  { database }: Dependencies,
  { userId, feature }: Charge,
  now: Date,
): Promise<Usage> {
  const field = `${feature}Used` as const;
  return runUserTransaction(database, userId, async transaction => {
    const { tier } = await getEntitlement(transaction, userId, now);
    const [counter] = await transaction
      .insert(usageCounters)
      .values({ userId, date: getUtcDate(now), [field]: 1 })
      .onConflictDoUpdate({
        target: [usageCounters.userId, usageCounters.date],
        set: { [field]: sql`${usageCounters[field]} + 1` },
        setWhere: lt(usageCounters[field], ALLOWANCES[tier][feature]),
      })
      .returning();
    if (!counter) {
      throw new ProblemError('allowance_exhausted', { resetsAt: getResetTime(now) });
    }
    return createUsage(counter, tier, now);
  });
}

/** An UPDATE and never an upsert: the account may have been deleted during the call. */
async function refundAllowance(
  { database }: Dependencies,
  { userId, feature }: Charge,
  chargedAt: Date,
): Promise<void> {
  const field = `${feature}Used` as const;
  await database
    .update(usageCounters)
    .set({ [field]: sql`${usageCounters[field]} - 1` })
    .where(and(matchCounter(userId, chargedAt), gt(usageCounters[field], 0)));
}

/** Charges one use, runs `task` outside any transaction, and refunds the use if `task` throws. */
export async function runWithAllowance<Result>(
  dependencies: Dependencies,
  charge: Charge,
  task: () => Promise<Result>,
): Promise<{ result: Result; usage: Usage }> {
  const chargedAt = dependencies.clock.now();
  const usage = await chargeAllowance(dependencies, charge, chargedAt);
  try {
    return { result: await task(), usage };
  } catch (error) {
    await refundAllowance(dependencies, charge, chargedAt);
    throw error;
  }
}
