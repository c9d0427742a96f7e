import { findUserByIdentity } from '../account/users.js';
import { getClientNetwork } from '../http/rateLimiter.js';
import { definePublicRoute, defineUserRoute } from '../http/route.js';
import {
  createSessionRequestSchema,
  refreshSessionRequestSchema,
  sessionSchema,
} from './authSchemas.js';
import { redeemIdToken } from './relay.js';
import { createSession, deleteSession, refreshSession } from './sessions.js';

const createSessionRoute = definePublicRoute({
  method: 'post',
  path: '/auth/session',
  operationId: 'createSession',
  summary: 'Sign in with an ID token from the relay, creating the account if it is new',
  rateLimit: 'signIn',
  body: createSessionRequestSchema,
  response: { status: 200, description: 'The new session', schema: sessionSchema },
  problems: ['sign_in_failed', 'provider_unavailable'],
  async handle({ body, request }, dependencies) {
    const identity = await redeemIdToken(dependencies, body.provider, body.idToken);
    // Deleting and re-creating an account resets its allowances, so creation has a limit of its own.
    if (!(await findUserByIdentity(dependencies.database, identity))) {
      await dependencies.rateLimiter.consume('newAccount', getClientNetwork(request));
    }
    return createSession(dependencies, identity, body.uiLanguage);
  },
});

const refreshSessionRoute = definePublicRoute({
  method: 'post',
  path: '/auth/refresh',
  operationId: 'refreshSession',
  summary: 'Rotate the refresh token and issue an access token',
  rateLimit: 'refresh',
  body: refreshSessionRequestSchema,
  response: { status: 200, description: 'The new tokens', schema: sessionSchema },
  problems: ['session_invalid', 'account_deleted'],
  handle: ({ body }, dependencies) => refreshSession(dependencies, body.refreshToken),
});

const deleteSessionRoute = defineUserRoute({
  method: 'delete',
  path: '/auth/session',
  operationId: 'deleteSession',
  summary: 'Sign out',
  response: { status: 204, description: "The session's tokens are revoked" },
  handle: ({ sessionId }, dependencies) => deleteSession(dependencies, sessionId),
});

export const sessionRoutes = [createSessionRoute, refreshSessionRoute, deleteSessionRoute];
