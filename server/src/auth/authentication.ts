import { and, eq } from 'drizzle-orm';
import type { Request } from 'express';
import type { Database } from '../db/database.js';
import { accountDeletions, sessions } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problems.js';
import type { AuthenticatedSession } from '../http/route.js';
import { verifyAccessToken } from './sessionTokens.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** The app erases its data on account_deleted, so that code requires a deletion record. */
export async function createEndedSessionError(
  database: Database,
  userId: string,
): Promise<ProblemError> {
  const recordCount = await database.$count(accountDeletions, eq(accountDeletions.userId, userId));
  return new ProblemError(recordCount > 0 ? 'account_deleted' : 'session_invalid');
}

/** Reads the session row on every request, so that sign-out and deletion take effect at once. */
export async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
): Promise<AuthenticatedSession> {
  const { database } = dependencies;
  const token = BEARER_PATTERN.exec(request.get('Authorization') ?? '')?.[1];
  const claims = token && (await verifyAccessToken(dependencies, token));
  if (!claims) {
    throw new ProblemError('session_invalid');
  }

  const { userId, sessionId, generation } = claims;
  const [session] = await database.select().from(sessions).where(eq(sessions.id, sessionId));
  if (!session || claims.isExpired) {
    throw await createEndedSessionError(database, userId);
  }
  if (!session.isAcknowledged) {
    await database
      .update(sessions)
      .set({ isAcknowledged: true })
      .where(and(eq(sessions.id, sessionId), eq(sessions.generation, generation)));
  }
  return { userId, sessionId };
}
