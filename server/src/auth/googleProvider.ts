import type { Config } from '../config.js';
import {
  createOpenIdClient,
  type IdentityProvider,
  type ProviderEndpoints,
} from './identityProvider.js';

export const GOOGLE_ENDPOINTS: ProviderEndpoints = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function createGoogleProvider(
  settings: Config['google'],
  endpoints: ProviderEndpoints,
): IdentityProvider {
  return createOpenIdClient({
    endpoints,
    clientId: settings.clientId,
    // The prompt keeps another Android app that claims the redirect scheme from signing in silently.
    authorizationParameters: { scope: 'openid', prompt: 'select_account' },
    createClientSecret: () => Promise.resolve(settings.clientSecret),
  }).provider;
}
