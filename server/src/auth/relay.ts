// Apple and Google cannot redirect to an app, so clients run the OAuth code flow with PKCE against
// this relay, which runs a second flow against the provider. The steps are in the order of the flow.

import { and, eq, gt } from 'drizzle-orm';
import { signInAttempts } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problems.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import type { Provider } from './authSchemas.js';
import { createRandomToken, decryptText, encryptText, hashToken } from './crypto.js';

const ATTEMPT_LIFETIME_MS = 10 * MINUTE_MS;
const CODE_LIFETIME_MS = MINUTE_MS;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

interface AuthorizationRequest {
  provider: Provider;
  redirectUri: string;
  clientState: string;
  nonce: string;
  codeChallenge: string;
}

interface ProviderCallback {
  provider: Provider;
  state: string;
  code?: string | undefined;
  error?: string | undefined;
}

interface TokenRequest {
  provider: Provider;
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface VerifiedIdentity {
  provider: Provider;
  authSubject: string;
  encryptedProviderToken: string | null;
}

function getCallbackUrl({ config }: Dependencies, provider: Provider): string {
  return `${config.publicBaseUrl}/auth/${provider}/callback`;
}

function matchLiveAttempt({ clock }: Dependencies, provider: Provider) {
  return and(eq(signInAttempts.provider, provider), gt(signInAttempts.expiresAt, clock.now()));
}

/** Returns the provider URL to redirect to. The caller must have checked `request.redirectUri`. */
export async function startAuthorization(
  dependencies: Dependencies,
  request: AuthorizationRequest,
): Promise<string> {
  const { database, clock, identityProviders } = dependencies;
  const state = createRandomToken();
  await database.insert(signInAttempts).values({
    ...request,
    stateHash: hashToken(state),
    expiresAt: addMilliseconds(clock.now(), ATTEMPT_LIFETIME_MS),
  });
  return identityProviders[request.provider].createAuthorizationUrl({
    callbackUrl: getCallbackUrl(dependencies, request.provider),
    state,
    // AppAuth compares the ID token's nonce with its own, so it passes through unchanged.
    nonce: request.nonce,
  });
}

function createClientUrl(
  attempt: { redirectUri: string; clientState: string } | undefined,
  result: { code: string } | { error: string },
): string {
  if (!attempt) {
    throw new ProblemError('sign_in_failed');
  }
  const query = new URLSearchParams({ ...result, state: attempt.clientState });
  return `${attempt.redirectUri}?${query.toString()}`;
}

/** Returns the client URL to redirect to. Throws when `state` is unknown, used or expired. */
export async function completeAuthorization(
  dependencies: Dependencies,
  { provider, state, code: providerCode, error = '' }: ProviderCallback,
): Promise<string> {
  const { database, clock, keys } = dependencies;
  const attemptFilter = and(
    matchLiveAttempt(dependencies, provider),
    eq(signInAttempts.stateHash, hashToken(state)),
  );

  if (providerCode === undefined) {
    const [attempt] = await database.delete(signInAttempts).where(attemptFilter).returning();
    const clientError = CANCELLATION_ERRORS.includes(error) ? 'access_denied' : 'server_error';
    return createClientUrl(attempt, { error: clientError });
  }

  const code = createRandomToken();
  const [attempt] = await database
    .update(signInAttempts)
    .set({
      stateHash: null,
      codeHash: hashToken(code),
      codeExpiresAt: addMilliseconds(clock.now(), CODE_LIFETIME_MS),
      encryptedProviderCode: await encryptText(keys.encryption, providerCode),
    })
    .where(attemptFilter)
    .returning();
  return createClientUrl(attempt, { code });
}

/** Returns the provider's ID token. A code is spent by its first use, whether or not that succeeds. */
export async function exchangeCode(
  dependencies: Dependencies,
  { provider, code, codeVerifier, redirectUri }: TokenRequest,
): Promise<string> {
  const { database, clock, keys, identityProviders } = dependencies;
  const [attempt] = await database
    .update(signInAttempts)
    .set({ codeHash: null })
    .where(
      and(
        matchLiveAttempt(dependencies, provider),
        eq(signInAttempts.codeHash, hashToken(code)),
        gt(signInAttempts.codeExpiresAt, clock.now()),
      ),
    )
    .returning();
  if (
    !attempt?.encryptedProviderCode ||
    attempt.codeChallenge !== hashToken(codeVerifier) ||
    attempt.redirectUri !== redirectUri
  ) {
    throw new ProblemError('sign_in_failed');
  }

  const tokens = await identityProviders[provider].exchangeCode(
    await decryptText(keys.encryption, attempt.encryptedProviderCode),
    getCallbackUrl(dependencies, provider),
  );
  const appleToken = provider === 'platform' ? tokens.refresh_token : undefined;
  await database
    .update(signInAttempts)
    .set({
      idTokenHash: hashToken(tokens.id_token),
      encryptedProviderCode: null,
      encryptedProviderToken: appleToken ? await encryptText(keys.encryption, appleToken) : null,
    })
    .where(eq(signInAttempts.id, attempt.id));
  return tokens.id_token;
}

/** Verifies an ID token that `exchangeCode` returned, and deletes its attempt so that it works once. */
export async function redeemIdToken(
  dependencies: Dependencies,
  provider: Provider,
  idToken: string,
): Promise<VerifiedIdentity> {
  const claims = await dependencies.identityProviders[provider].verifyIdToken(idToken);
  const [attempt] = await dependencies.database
    .delete(signInAttempts)
    .where(
      and(
        matchLiveAttempt(dependencies, provider),
        eq(signInAttempts.idTokenHash, hashToken(idToken)),
      ),
    )
    .returning();
  if (attempt?.nonce !== claims.nonce) {
    throw new ProblemError('sign_in_failed');
  }
  return {
    provider,
    authSubject: claims.sub,
    encryptedProviderToken: attempt.encryptedProviderToken,
  };
}
