import { eq } from 'drizzle-orm';
import express, { Router } from 'express';
import { z } from 'zod';
import { entitlements, sessions, usageCounters } from '../src/db/schema/index.js';
import type { Dependencies } from '../src/dependencies.js';
import { periodSchema } from '../src/entitlements/entitlementSchemas.js';
import { getUtcDate } from '../src/time.js';

const entitlementSchema = z.object({ period: periodSchema, expiresAt: z.coerce.date() });
const usageSchema = z.object({ assistantUsed: z.int().optional(), importUsed: z.int().optional() });

/** Puts an account into states that take days, or a store, to reach. */
export function createSeedRouter({ database, clock }: Dependencies): Router {
  const router = Router();
  router.use(express.json());

  router.put('/:userId/entitlement', async (request, response) => {
    const { userId } = request.params;
    const values = { ...entitlementSchema.parse(request.body), updatedAt: clock.now() };
    await database
      .insert(entitlements)
      .values({ userId, tier: 'pro', purchaseId: `seeded-${userId}`, ...values })
      .onConflictDoUpdate({ target: entitlements.userId, set: values });
    response.sendStatus(204);
  });

  router.put('/:userId/usage', async (request, response) => {
    const values = { ...usageSchema.parse(request.body), date: getUtcDate(clock.now()) };
    await database
      .insert(usageCounters)
      .values({ userId: request.params.userId, ...values })
      .onConflictDoUpdate({ target: [usageCounters.userId, usageCounters.date], set: values });
    response.sendStatus(204);
  });

  router.delete('/:userId/sessions', async (request, response) => {
    await database.delete(sessions).where(eq(sessions.userId, request.params.userId));
    response.sendStatus(204);
  });

  return router;
}
