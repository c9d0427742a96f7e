// The deletion page is a client of the sign-in relay, like the app, but it never creates an account.

import { z } from 'zod';
import { providerSchema, tokenSchema } from '../../auth/authSchemas.js';
import { createRandomToken, hashToken, isSameSecret } from '../../auth/crypto.js';
import {
  exchangeCode,
  redeemIdToken,
  startAuthorization,
  type VerifiedIdentity,
} from '../../auth/relay.js';
import type { Dependencies } from '../../dependencies.js';
import { languageSchema } from '../../http/commonSchemas.js';
import { definePublicRoute } from '../../http/route.js';
import { getPreferredLanguage } from '../../pages/layout.js';
import { queueRevocation } from '../revocations.js';
import { updateSignedInUser } from '../users.js';
import { readDeletionCookie, writeDeletionCookie } from './cookies.js';
import { createPageUrl, DELETION_PATH } from './paths.js';

const CALLBACK_PATH = `${DELETION_PATH}/callback`;

/** Apple granted a token just now. It goes on the account, or is revoked when there is none. */
async function recordSignIn({ database, clock }: Dependencies, identity: VerifiedIdentity) {
  const user = await updateSignedInUser(database, identity, clock.now());
  if (!user && identity.encryptedProviderToken) {
    await queueRevocation(database, identity.encryptedProviderToken, clock.now());
  }
  return user;
}

const startSignInRoute = definePublicRoute({
  method: 'get',
  path: `${DELETION_PATH}/sign-in`,
  operationId: 'startDeletionSignIn',
  summary: "Start the deletion page's sign-in",
  rateLimit: 'signIn',
  query: z.object({ provider: providerSchema, language: languageSchema }),
  response: { status: 302, description: "A redirect to the provider's sign-in page" },
  async handle({ query, response }, dependencies) {
    const state = createRandomToken();
    const codeVerifier = createRandomToken();
    const providerUrl = await startAuthorization(dependencies, {
      provider: query.provider,
      redirectUri: CALLBACK_PATH,
      clientState: state,
      nonce: createRandomToken(),
      codeChallenge: hashToken(codeVerifier),
    });
    await writeDeletionCookie(dependencies, response, {
      step: 'signIn',
      ...query,
      state,
      codeVerifier,
    });
    response.redirect(providerUrl);
  },
});

const finishSignInRoute = definePublicRoute({
  method: 'get',
  path: CALLBACK_PATH,
  operationId: 'finishDeletionSignIn',
  summary: "Finish the deletion page's sign-in",
  rateLimit: 'signIn',
  query: z.object({
    state: tokenSchema,
    code: tokenSchema.optional(),
    error: tokenSchema.optional(),
  }),
  response: { status: 302, description: 'A redirect to the deletion page' },
  problems: ['sign_in_failed', 'provider_unavailable'],
  async handle({ query: { state, code, error }, request, response }, dependencies) {
    const cookie = await readDeletionCookie(dependencies, request);
    if (cookie?.step !== 'signIn' || !isSameSecret(state, cookie.state)) {
      response.redirect(createPageUrl(getPreferredLanguage(request), 'expired'));
      return;
    }
    const { provider, language, codeVerifier } = cookie;
    if (code === undefined) {
      const isCancelled = error === 'access_denied';
      response.redirect(createPageUrl(language, isCancelled ? undefined : 'sign_in_failed'));
      return;
    }

    const tokenRequest = { provider, code, codeVerifier, redirectUri: CALLBACK_PATH };
    const idToken = await exchangeCode(dependencies, tokenRequest);
    const identity = await redeemIdToken(dependencies, provider, idToken);
    const user = await recordSignIn(dependencies, identity);
    if (!user) {
      response.redirect(createPageUrl(language, 'no_account'));
      return;
    }
    await writeDeletionCookie(dependencies, response, {
      step: 'confirm',
      userId: user.id,
      csrfToken: createRandomToken(),
    });
    response.redirect(createPageUrl(language));
  },
});

export const deletionSignInRoutes = [startSignInRoute, finishSignInRoute];
