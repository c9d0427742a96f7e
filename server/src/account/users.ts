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
type SignIn = Identity & Partial<Pick<UserRow, 'encryptedProviderToken'>>;
type NewUser = SignIn & Partial<Pick<UserRow, 'uiLanguage'>>;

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

function createSignInFields({ encryptedProviderToken }: SignIn, now: Date) {
  // drizzle skips an undefined field, so a sign-in without a token keeps the stored one.
  return { lastSignInAt: now, encryptedProviderToken: encryptedProviderToken ?? undefined };
}

/** Records a sign-in. Returns undefined, and creates nothing, when the identity has no user. */
export async function updateSignedInUser(
  database: Queryable,
  signIn: SignIn,
  now: Date,
): Promise<UserRow | undefined> {
  const [user] = await database
    .update(users)
    .set(createSignInFields(signIn, now))
    .where(matchIdentity(signIn))
    .returning();
  return user;
}

/** Records a sign-in. `uiLanguage` applies to a new user only. */
export async function upsertUser(database: Queryable, user: NewUser, now: Date): Promise<UserRow> {
  const rows = await database
    .insert(users)
    .values({ ...user, createdAt: now, lastSignInAt: now })
    .onConflictDoUpdate({
      target: [users.provider, users.authSubject],
      set: createSignInFields(user, now),
    })
    .returning();
  return getOnlyRow(rows);
}

/**
 * For a write that adds rows to a user or spans several statements. Locking the user row first
 * serializes such writes, and gives them account deletion's lock order, which rules out a deadlock.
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
