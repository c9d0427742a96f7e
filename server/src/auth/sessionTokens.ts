import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import type { Session } from './authSchemas.js';
import { createSignature, isSameSecret } from './crypto.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const tokenClaimsSchema = z.object({
  userId: z.string(),
  sessionId: z.string(),
  generation: z.coerce.number(),
});

export type TokenClaims = z.infer<typeof tokenClaimsSchema>;

/** Deterministic, so that a retried refresh gets the same successor and no token is stored. */
function createRefreshToken(key: Uint8Array, claims: TokenClaims): string {
  const payload = `${claims.userId}.${claims.sessionId}.${claims.generation}`;
  return `${payload}.${createSignature(key, payload)}`;
}

export async function issueTokens(
  { keys, clock }: Dependencies,
  claims: TokenClaims,
): Promise<Session> {
  const accessToken = await new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMilliseconds(clock.now(), ACCESS_TOKEN_LIFETIME_MS))
    .sign(keys.accessToken);
  return {
    userId: claims.userId,
    accessToken,
    refreshToken: createRefreshToken(keys.refreshToken, claims),
  };
}

/** Returns null unless this server issued `token`. */
export function verifyRefreshToken({ keys }: Dependencies, token: string): TokenClaims | null {
  const [userId, sessionId, generation] = token.split('.');
  const { data: claims } = tokenClaimsSchema.safeParse({ userId, sessionId, generation });
  return claims && isSameSecret(token, createRefreshToken(keys.refreshToken, claims))
    ? claims
    : null;
}

/** Returns null unless this server issued `token`. */
export async function verifyAccessToken(
  { keys, clock }: Dependencies,
  token: string,
): Promise<(TokenClaims & { isExpired: boolean }) | null> {
  try {
    const options = { algorithms: ['HS256'], currentDate: clock.now() };
    const { payload } = await jwtVerify(token, keys.accessToken, options);
    return { ...tokenClaimsSchema.parse(payload), isExpired: false };
  } catch (error) {
    // jose checks the signature before the expiry, so the claims of an expired token are authentic.
    return error instanceof errors.JWTExpired
      ? { ...tokenClaimsSchema.parse(error.payload), isExpired: true }
      : null;
  }
}
