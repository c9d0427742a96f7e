import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import { z } from 'zod';
import { ProblemError } from '../http/problems.js';
import { SECOND_MS } from '../time.js';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const ID_TOKEN_MAX_AGE = '10 minutes';
const CLOCK_TOLERANCE = '1 minute';

export interface ProviderEndpoints {
  issuers: string[];
  authorizationUrl: string;
  tokenUrl: string;
  jwksUrl: string;
}

interface ProviderSettings {
  endpoints: ProviderEndpoints;
  clientId: string;
  createClientSecret(): Promise<string>;
  authorizationParameters: Record<string, string>;
}

export interface IdentityProvider {
  clientId: string;
  createAuthorizationUrl(request: { callbackUrl: string; state: string; nonce: string }): string;
  exchangeCode(code: string, callbackUrl: string): Promise<ProviderTokens>;
  /** Throws sign_in_failed unless the provider issued `idToken` to this client just now. */
  verifyIdToken(idToken: string): Promise<IdTokenClaims>;
}

export interface AppleProvider extends IdentityProvider {
  revokeToken(refreshToken: string): Promise<void>;
  /** Returns the claims, or null unless Apple signed `payload` for this app. */
  verifyNotification(payload: string): Promise<JWTPayload | null>;
}

export interface IdentityProviders {
  platform: AppleProvider;
  google: IdentityProvider;
}

const providerTokensSchema = z.object({
  id_token: z.string(),
  refresh_token: z.string().optional(),
});
const idTokenClaimsSchema = z.object({ sub: z.string().min(1), nonce: z.string() });
const oauthErrorSchema = z.object({ error: z.string().max(64) }).catch({ error: 'unknown' });

type ProviderTokens = z.infer<typeof providerTokensSchema>;
type IdTokenClaims = z.infer<typeof idTokenClaimsSchema>;

/** Separates a bad token from a failure to download the provider's keys. */
function isTokenFault(error: unknown): boolean {
  return [
    errors.JOSEAlgNotAllowed,
    errors.JOSENotSupported,
    errors.JWKSMultipleMatchingKeys,
    errors.JWKSNoMatchingKey,
    errors.JWSInvalid,
    errors.JWSSignatureVerificationFailed,
    errors.JWTClaimValidationFailed,
    errors.JWTExpired,
    errors.JWTInvalid,
  ].some(errorClass => error instanceof errorClass);
}

/** The OpenID Connect code flow of a confidential client, which Apple and Google share. */
export function createOpenIdClient(settings: ProviderSettings) {
  const { endpoints, clientId } = settings;
  const signingKeys = createRemoteJWKSet(new URL(endpoints.jwksUrl));

  async function postForm(url: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await settings.createClientSecret();
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((cause: unknown) => {
      throw new ProblemError('provider_unavailable', { cause });
    });
    if (!response.ok) {
      const { error } = oauthErrorSchema.parse(await response.json().catch(() => null));
      throw new ProblemError(
        error === 'invalid_grant' ? 'sign_in_failed' : 'provider_unavailable',
        {
          detail: `The provider answered status=${response.status}, error=${error}`,
        },
      );
    }
    return response;
  }

  async function verifyJwt(jwt: string, options: { audience: string; maxTokenAge?: string }) {
    try {
      const { payload } = await jwtVerify(jwt, signingKeys, {
        ...options,
        algorithms: ['RS256'],
        issuer: endpoints.issuers,
        clockTolerance: CLOCK_TOLERANCE,
      });
      return payload;
    } catch (cause) {
      if (isTokenFault(cause)) {
        return null;
      }
      throw new ProblemError('provider_unavailable', { cause });
    }
  }

  const provider: IdentityProvider = {
    clientId,

    createAuthorizationUrl({ callbackUrl, state, nonce }) {
      const query = new URLSearchParams({
        ...settings.authorizationParameters,
        response_type: 'code',
        client_id: clientId,
        redirect_uri: callbackUrl,
        state,
        nonce,
      });
      return `${endpoints.authorizationUrl}?${query.toString()}`;
    },

    async exchangeCode(code, callbackUrl) {
      const fields = { grant_type: 'authorization_code', code, redirect_uri: callbackUrl };
      const response = await postForm(endpoints.tokenUrl, fields);
      try {
        return providerTokensSchema.parse(await response.json());
      } catch (cause) {
        throw new ProblemError('provider_unavailable', { cause });
      }
    },

    async verifyIdToken(idToken) {
      const payload = await verifyJwt(idToken, {
        audience: clientId,
        maxTokenAge: ID_TOKEN_MAX_AGE,
      });
      const claims = idTokenClaimsSchema.safeParse(payload);
      if (!claims.success) {
        throw new ProblemError('sign_in_failed');
      }
      return claims.data;
    },
  };

  return { provider, postForm, verifyJwt };
}
