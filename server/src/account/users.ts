import { and, eq } from 'drizzle-orm';
import {
  getOnlyRow,
  runTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../db/database.js';
import { users, type UserRow } from '../db/schema/index.js';
import { ProblemError } from '../http/problems.js';

type Identity = Pick<UserRow, 'provider' | 'authSubject'>;
type NewUser = Identity & Partial<Pick<UserRow, 'encryptedProviderToken' | 'uiLanguage'>>;

export function matchIdentity({ provider, authSubject }: Identity) {
  return and(eq(users.provider, provider), eq(users.authSubject, authSubject));
}

export async function findUserByIdentity(
  database: Queryable,
  identity: Identity,
): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(matchIdentity(identity));
  return user;
}

/** Records a sign-in. `uiLanguage` applies to a new user only. */
export async function upsertUser(database: Queryable, user: NewUser, now: Date): Promise<UserRow> {
  const rows = await database
    .insert(users)
    .values({ ...user, createdAt: now, lastSignInAt: now })
    .onConflictDoUpdate({
      target: [users.provider, users.authSubject],
      set: { lastSignInAt: now, encryptedProviderToken: user.encryptedProviderToken ?? undefined },
    })
    .returning();
  return getOnlyRow(rows);
}

/**
 * Every write to a user's rows goes through here. Locking the user row first serializes one user's
 * writes, and gives them the same lock order as account deletion, which rules out a deadlock.
 */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction => {
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) {
      throw new ProblemError('account_deleted');
    }
    return run(transaction);
  });
}
