import { eq } from 'drizzle-orm';
import { upsertUser } from '../account/users.js';
import { getOnlyRow, runTransaction, type Transaction } from '../db/database.js';
import { sessions } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import type { Language } from '../http/commonSchemas.js';
import { ProblemError } from '../http/problems.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { createEndedSessionError } from './authentication.js';
import type { Session } from './authSchemas.js';
import type { VerifiedIdentity } from './relay.js';
import { issueTokens, verifyRefreshToken, type TokenClaims } from './sessionTokens.js';

export const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;
const ROTATION_GRACE_PERIOD_MS = MINUTE_MS;

/** Creates the user too, with `uiLanguage`, when `identity` is new. */
export async function createSession(
  dependencies: Dependencies,
  identity: VerifiedIdentity,
  uiLanguage: Language | undefined,
): Promise<Session> {
  const now = dependencies.clock.now();
  const { id, userId, generation } = await runTransaction(
    dependencies.database,
    async transaction => {
      const user = await upsertUser(transaction, { ...identity, uiLanguage }, now);
      return getOnlyRow(
        await transaction.insert(sessions).values({ userId: user.id, rotatedAt: now }).returning(),
      );
    },
  );
  return issueTokens(dependencies, { userId, sessionId: id, generation });
}

/** Returns the generation to issue tokens for, or null when the session has ended. */
async function rotateSession(
  transaction: Transaction,
  { sessionId, generation }: TokenClaims,
  now: Date,
): Promise<number | null> {
  const sessionFilter = eq(sessions.id, sessionId);
  const [session] = await transaction.select().from(sessions).where(sessionFilter).for('update');
  if (!session) {
    return null;
  }
  const idleMs = now.getTime() - session.rotatedAt.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }

  const successor = generation + 1;
  if (generation === session.generation) {
    await transaction
      .update(sessions)
      .set({ generation: successor, isAcknowledged: false, rotatedAt: now })
      .where(sessionFilter);
    return successor;
  }
  // A phone can lose the response and stay offline for days, so a retry has no time limit of its own.
  const isResponseLost = !session.isAcknowledged || idleMs < ROTATION_GRACE_PERIOD_MS;
  if (successor === session.generation && isResponseLost) {
    return successor;
  }
  // Any other reuse means that two parties hold the token (RFC 9700, section 4.14.2).
  await transaction.delete(sessions).where(sessionFilter);
  return null;
}

export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<Session> {
  const { database, clock } = dependencies;
  const claims = verifyRefreshToken(dependencies, refreshToken);
  if (!claims) {
    throw new ProblemError('session_invalid');
  }
  const generation = await runTransaction(database, transaction =>
    rotateSession(transaction, claims, clock.now()),
  );
  if (generation === null) {
    throw await createEndedSessionError(database, claims.userId);
  }
  return issueTokens(dependencies, { ...claims, generation });
}

export async function deleteSession({ database }: Dependencies, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}
