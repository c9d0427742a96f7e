import { lt, sql } from 'drizzle-orm';
import { modelCallCounters } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problems.js';
import { getUtcDate } from '../time.js';

/**
 * Counts one model request against the cap that all users share, and throws model_unavailable at
 * the cap. There is no refund, because a failed request costs the operator as much.
 */
export async function chargeModelCall({ database, clock, config }: Dependencies): Promise<void> {
  const { date, callCount } = modelCallCounters;
  const [counter] = await database
    .insert(modelCallCounters)
    .values({ date: getUtcDate(clock.now()), callCount: 1 })
    .onConflictDoUpdate({
      target: date,
      set: { callCount: sql`${callCount} + 1` },
      setWhere: lt(callCount, config.modelDailyCallLimit),
    })
    .returning();
  if (!counter) {
    throw new ProblemError('model_unavailable', { detail: 'MODEL_DAILY_CALL_LIMIT is reached' });
  }
}
