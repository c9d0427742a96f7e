import { SignJWT } from 'jose';
import type { Config } from '../config.js';
import {
  createOpenIdClient,
  type AppleProvider,
  type ProviderEndpoints,
} from './identityProvider.js';

const APPLE_ISSUER = 'https://appleid.apple.com';

export const APPLE_ENDPOINTS = {
  issuers: [APPLE_ISSUER],
  authorizationUrl: `${APPLE_ISSUER}/auth/authorize`,
  tokenUrl: `${APPLE_ISSUER}/auth/token`,
  jwksUrl: `${APPLE_ISSUER}/auth/keys`,
  revocationUrl: `${APPLE_ISSUER}/auth/revoke`,
};

export function createAppleProvider(
  settings: Config['apple'],
  endpoints: ProviderEndpoints & { revocationUrl: string },
): AppleProvider {
  const client = createOpenIdClient({
    endpoints,
    clientId: settings.servicesId,
    // No scope: asking for the name or email would force Apple's form_post response mode.
    authorizationParameters: { response_mode: 'query' },
    createClientSecret: () =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
        .setIssuer(settings.teamId)
        .setSubject(settings.servicesId)
        .setAudience(APPLE_ISSUER)
        .setIssuedAt()
        .setExpirationTime('5 minutes')
        .sign(settings.privateKey),
  });

  return {
    ...client.provider,
    async revokeToken(token) {
      await client.postForm(endpoints.revocationUrl, { token, token_type_hint: 'refresh_token' });
    },
    // Apple addresses notifications to the App ID, and ID tokens to the Services ID.
    verifyNotification: payload => client.verifyJwt(payload, { audience: settings.appId }),
  };
}
