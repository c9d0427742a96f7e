import type { Provider } from '../../generated';

/** The server relays the OAuth flow, because neither provider redirects to an app's own scheme. */
export function getRelayEndpoints(apiBaseUrl: string, provider: Provider) {
  return {
    authorizationEndpoint: `${apiBaseUrl}/auth/${provider}/authorize`,
    tokenEndpoint: `${apiBaseUrl}/auth/${provider}/token`,
  };
}
