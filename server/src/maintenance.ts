import { setTimeout } from 'node:timers/promises';
import { lt, lte } from 'drizzle-orm';
import { retryDueRevocations } from './account/revocations.js';
import { SESSION_IDLE_TIMEOUT_MS } from './auth/sessions.js';
import {
  modelCallCounters,
  pendingRevocations,
  rateLimits,
  sessions,
  signInAttempts,
  usageCounters,
} from './db/schema/index.js';
import type { Dependencies } from './dependencies.js';
import { addMilliseconds, DAY_MS, getUtcDate, SECOND_MS } from './time.js';

/**
 * Short, so that a deleted account's Apple token is revoked before its owner can sign in again:
 * a later revocation makes Apple send consent-revoked, which signs the new account out.
 */
const MAINTENANCE_INTERVAL_MS = 5 * SECOND_MS;

async function deleteExpiredRows({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  const idleSince = addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS);
  // Yesterday's counters stay because a call that spans midnight refunds the day it was charged to.
  const yesterday = getUtcDate(addMilliseconds(now, -DAY_MS));

  await database.delete(signInAttempts).where(lte(signInAttempts.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  await database.delete(pendingRevocations).where(lte(pendingRevocations.expiresAt, now));
  await database.delete(sessions).where(lte(sessions.rotatedAt, idleSince));
  await database.delete(usageCounters).where(lt(usageCounters.date, yesterday));
  await database.delete(modelCallCounters).where(lt(modelCallCounters.date, yesterday));
}

/** Safe to run on any number of instances at once. */
export async function runMaintenance(dependencies: Dependencies): Promise<void> {
  await deleteExpiredRows(dependencies);
  await retryDueRevocations(dependencies);
}

/** Returns a function that stops the schedule and waits for the run in progress. */
export function startMaintenance(dependencies: Dependencies): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await runMaintenance(dependencies).catch((error: unknown) => {
        dependencies.logger.error({ error }, 'Maintenance failed');
      });
      // The timer rejects only when `signal` aborts, which the loop condition handles.
      await setTimeout(MAINTENANCE_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = runUntilAborted();
  return () => {
    controller.abort();
    return completion;
  };
}
