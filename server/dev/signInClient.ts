// Runs the real sign-in flow against the dev server, as the app does. The e2e tests import this
// file, so it has no runtime dependency outside Node.

import { createHash, randomUUID } from 'node:crypto';

type Provider = 'platform' | 'google';

export const APP_REDIRECT_URI = 'com.sayfa.cv:/oauth2redirect';
export const DEV_CLIENT_IDS = { platform: 'sayfa-dev-apple', google: 'sayfa-dev-google' };

interface TestSignIn {
  baseUrl: string;
  subject: string;
  provider?: Provider;
}

interface Session {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

async function fetchRedirectUrl(url: URL): Promise<URL> {
  const response = await fetch(url, { redirect: 'manual' });
  const body = await response.text();
  const location = response.headers.get('Location');
  if (!location) {
    throw new Error(`GET ${url.pathname} answered ${response.status}: ${body}`);
  }
  return new URL(location, url);
}

async function postForJson<Result>(url: URL, request: RequestInit): Promise<Result> {
  const response = await fetch(url, { method: 'POST', ...request });
  if (!response.ok) {
    throw new Error(`POST ${url.pathname} answered ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}

/** Runs the redirects, and returns the form that the token endpoint expects. */
export async function fetchTestTokenForm({ baseUrl, subject, provider = 'google' }: TestSignIn) {
  const codeVerifier = `${randomUUID()}${randomUUID()}`;
  const authorizeUrl = new URL(`/auth/${provider}/authorize`, baseUrl);
  authorizeUrl.search = new URLSearchParams({
    response_type: 'code',
    client_id: DEV_CLIENT_IDS[provider],
    redirect_uri: APP_REDIRECT_URI,
    state: randomUUID(),
    nonce: randomUUID(),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  }).toString();

  const providerUrl = await fetchRedirectUrl(authorizeUrl);
  providerUrl.searchParams.set('subject', subject);
  const callbackUrl = await fetchRedirectUrl(providerUrl);
  const appUrl = await fetchRedirectUrl(callbackUrl);
  return {
    grant_type: 'authorization_code',
    client_id: DEV_CLIENT_IDS[provider],
    redirect_uri: APP_REDIRECT_URI,
    code: appUrl.searchParams.get('code') ?? '',
    code_verifier: codeVerifier,
  };
}

export async function fetchTestIdToken(signIn: TestSignIn): Promise<string> {
  const { baseUrl, provider = 'google' } = signIn;
  const tokens = await postForJson<{ id_token: string }>(
    new URL(`/auth/${provider}/token`, baseUrl),
    {
      body: new URLSearchParams(await fetchTestTokenForm(signIn)),
    },
  );
  return tokens.id_token;
}

export async function signInTestSubject(signIn: TestSignIn): Promise<Session> {
  const { baseUrl, provider = 'google' } = signIn;
  return postForJson<Session>(new URL('/auth/session', baseUrl), {
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ provider, idToken: await fetchTestIdToken(signIn) }),
  });
}
