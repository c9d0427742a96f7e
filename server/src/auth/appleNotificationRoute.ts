import { and, eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import { deleteUser } from '../account/accountDeletion.js';
import { matchIdentity } from '../account/users.js';
import { runTransaction } from '../db/database.js';
import { sessions, users } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problems.js';
import { definePublicRoute } from '../http/route.js';
import { SECOND_MS } from '../time.js';
import { tokenSchema } from './authSchemas.js';

/** Apple's documentation gives the first name, and its servers send the second. */
const ACCOUNT_DELETED_TYPES = ['account-deleted', 'account-delete'];
const CONSENT_REVOKED_TYPE = 'consent-revoked';

/** The year 1973 in milliseconds, and the year 5138 in seconds. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;

const eventSchema = z.object({
  type: z.string(),
  sub: z.string(),
  // Documented in seconds, and sent in milliseconds.
  event_time: z
    .number()
    .transform(time => new Date(time < MIN_MILLISECOND_TIMESTAMP ? time * SECOND_MS : time)),
});

type AppleEvent = z.infer<typeof eventSchema>;

/** `events` is documented as an object, and sent as a JSON string. */
function parseEvent(events: unknown): AppleEvent {
  try {
    return eventSchema.parse(typeof events === 'string' ? JSON.parse(events) : events);
  } catch (cause) {
    throw new ProblemError('notification_invalid', { cause });
  }
}

async function applyEvent({ database, clock }: Dependencies, event: AppleEvent): Promise<void> {
  await runTransaction(database, async transaction => {
    // An event from before the latest sign-in is late or replayed: the user has consented again.
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          matchIdentity({ provider: 'platform', authSubject: event.sub }),
          lte(users.lastSignInAt, event.event_time),
        ),
      )
      .for('update');
    if (user && ACCOUNT_DELETED_TYPES.includes(event.type)) {
      await deleteUser(transaction, user.id, clock.now());
    }
    // The CVs stay: revoking a deleted account's token also sends this event to its successor.
    if (user && event.type === CONSENT_REVOKED_TYPE) {
      await transaction.delete(sessions).where(eq(sessions.userId, user.id));
      await transaction
        .update(users)
        .set({ encryptedProviderToken: null })
        .where(eq(users.id, user.id));
    }
  });
}

export const appleNotificationRoute = definePublicRoute({
  method: 'post',
  path: '/auth/platform/notifications',
  operationId: 'receiveAppleNotification',
  summary: 'Receive a Sign in with Apple server-to-server notification',
  body: z.object({ payload: tokenSchema }),
  response: { status: 200, description: 'The event was applied, or needs no action' },
  problems: ['notification_invalid', 'provider_unavailable'],
  async handle({ body }, dependencies) {
    const claims = await dependencies.identityProviders.platform.verifyNotification(body.payload);
    if (!claims) {
      throw new ProblemError('notification_invalid');
    }
    await applyEvent(dependencies, parseEvent(claims.events));
  },
});
