import { createPublicKey } from 'node:crypto';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import { createAppleProvider } from '../../src/auth/appleProvider.js';
import { createGoogleProvider } from '../../src/auth/googleProvider.js';
import type { IdentityProviders } from '../../src/auth/identityProvider.js';
import type { Config } from '../../src/config.js';
import { createFakeProvider } from './fakeProvider.js';

const APPLE_PATH = '/dev/identity/apple';
const GOOGLE_PATH = '/dev/identity/google';

/** Applies the rules that Apple documents for a client secret. */
async function isAppleClientSecret(secret: string, apple: Config['apple']): Promise<boolean> {
  const result = await jwtVerify(secret, createPublicKey(apple.privateKey), {
    algorithms: ['ES256'],
    issuer: apple.teamId,
    subject: apple.servicesId,
    audience: 'https://appleid.apple.com',
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  return result?.protectedHeader.kid === apple.keyId;
}

/** Fakes of Apple and Google to serve on `config.publicBaseUrl`, and the production clients pointed at them. */
export async function createFakeIdentity(config: Config) {
  const [apple, google] = await Promise.all([
    createFakeProvider({
      name: 'Apple',
      issuerUrl: `${config.publicBaseUrl}${APPLE_PATH}`,
      cancellationError: 'user_cancelled_authorize',
      isClientSecretValid: secret => isAppleClientSecret(secret, config.apple),
    }),
    createFakeProvider({
      name: 'Google',
      issuerUrl: `${config.publicBaseUrl}${GOOGLE_PATH}`,
      cancellationError: 'access_denied',
      isClientSecretValid: secret => Promise.resolve(secret === config.google.clientSecret),
    }),
  ]);
  const identityProviders: IdentityProviders = {
    platform: createAppleProvider(config.apple, apple.endpoints),
    google: createGoogleProvider(config.google, google.endpoints),
  };
  return {
    router: Router().use(APPLE_PATH, apple.router).use(GOOGLE_PATH, google.router),
    identityProviders,
    apple: apple.service,
    google: google.service,
  };
}
