import { count, eq } from 'drizzle-orm';
import type { Provider } from '../../auth/authSchemas.js';
import { matchLiveCvs } from '../../cvs/cvQueries.js';
import { cvs, photos, users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { getEntitlement } from '../../entitlements/entitlements.js';

export interface DeletionSummary {
  provider: Provider;
  cvCount: number;
  photoCount: number;
  isSubscriber: boolean;
}

/** Returns undefined when the account is already deleted. */
export async function findDeletionSummary(
  { database, clock }: Dependencies,
  userId: string,
): Promise<DeletionSummary | undefined> {
  const [counts] = await database
    .select({ provider: users.provider, cvCount: count(cvs.id), photoCount: count(photos.cvId) })
    .from(users)
    .leftJoin(cvs, matchLiveCvs(userId))
    .leftJoin(photos, eq(photos.cvId, cvs.id))
    .where(eq(users.id, userId))
    .groupBy(users.id);
  const { tier } = await getEntitlement(database, userId, clock.now());
  return counts && { ...counts, isSubscriber: tier === 'pro' };
}
