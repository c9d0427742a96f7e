import { getRelayEndpoints } from '../../../src/adapters/authorizer/relayEndpoints';
import type { Authorizer } from '../../../src/adapters/authorizer/types';
import type { ServerConfig } from '../../../src/config';
import { readFakeOptions } from './fakeOptions';
import { showSystemDialog } from './systemDialog';

const REDIRECT_URI = `${location.origin}/oauth2redirect.html`;

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const base64 = btoa(String.fromCharCode(...new Uint8Array(digest)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/**
 * Opens `url` in a popup and resolves to the query of the redirect, or `null` on cancellation.
 * The server's opener policy disconnects the popup from this page, so the redirect page answers
 * on a channel and cancelling needs a button here.
 */
async function waitForRedirect(url: string): Promise<URLSearchParams | null> {
  const channel = new BroadcastChannel('oauth2redirect');
  window.open(url, 'signIn', 'width=420,height=720');
  const query = await showSystemDialog<string>('Sign-in window', close => {
    channel.onmessage = event => close(event.data);
    return (
      <>
        <p>Continue in the window that has opened.</p>
        <button onClick={() => close(null)}>Cancel</button>
      </>
    );
  });
  channel.close();
  return query === null ? null : new URLSearchParams(query);
}

/** Runs the same authorization code flow with PKCE that react-native-app-auth runs on a phone. */
export function createFakeAuthorizer({ apiBaseUrl, clientIds }: ServerConfig): Authorizer {
  return {
    async authorize(provider) {
      const { idToken } = readFakeOptions();
      if (idToken) {
        return { status: 'authorized', idToken };
      }

      const { authorizationEndpoint, tokenEndpoint } = getRelayEndpoints(apiBaseUrl, provider);
      const client = { client_id: clientIds[provider], redirect_uri: REDIRECT_URI };
      const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
      const state = crypto.randomUUID();
      const authorizationQuery = new URLSearchParams({
        ...client,
        response_type: 'code',
        scope: 'openid',
        state,
        nonce: crypto.randomUUID(),
        code_challenge: await createCodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });

      const redirectQuery = await waitForRedirect(`${authorizationEndpoint}?${authorizationQuery}`);
      if (!redirectQuery || redirectQuery.get('error') === 'access_denied') {
        return { status: 'cancelled' };
      }
      const code = redirectQuery.get('code');
      if (!code || redirectQuery.get('state') !== state) {
        throw new Error(`The redirect has no code or the wrong state: ${redirectQuery}`);
      }

      const response = await fetch(tokenEndpoint, {
        method: 'POST',
        body: new URLSearchParams({
          ...client,
          grant_type: 'authorization_code',
          code,
          code_verifier: codeVerifier,
        }),
      });
      if (!response.ok) {
        throw new Error(`${tokenEndpoint} answered ${response.status}`);
      }
      const tokens: { id_token: string } = await response.json();
      return { status: 'authorized', idToken: tokens.id_token };
    },
  };
}
