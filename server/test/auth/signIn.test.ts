import { randomUUID } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';
import { fetchTestIdToken } from '../../dev/signInClient.js';
import { dumpDatabase } from '../support/databaseProbes.js';
import { addProviderHook, observeApple } from '../support/fakeProviderHooks.js';
import { expectProblem, runConcurrently } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/testUser.js';

const server = useTestServer();

function fetchIdToken(subject = randomUUID()) {
  return fetchTestIdToken({ baseUrl: server.baseUrl, subject });
}

function postSession(idToken: string, fields = {}) {
  return server.api.post('/auth/session').send({ provider: 'google', idToken, ...fields });
}

async function signInWithLanguage(subject: string, uiLanguage: string) {
  const response = await postSession(await fetchIdToken(subject), { uiLanguage });
  return createTestUser(server.baseUrl, response.body, subject);
}

it.each(['platform', 'google'])('creates an account for a new %s subject', async provider => {
  const user = await server.signIn({ provider });

  expect((await user.getAccount()).user).toMatchObject({ id: user.userId, provider });
});

it('finds the same account at the next sign-in', async () => {
  const first = await server.signIn();

  const second = await server.signIn({ subject: first.subject });

  expect(second.userId).toBe(first.userId);
});

it('keeps the same subject under two providers apart', async () => {
  const googleUser = await server.signIn({ provider: 'google' });

  const appleUser = await server.signIn({ provider: 'platform', subject: googleUser.subject });

  expect(appleUser.userId).not.toBe(googleUser.userId);
});

it('creates one account for concurrent first sign-ins', async () => {
  const subject = randomUUID();

  const users = await runConcurrently(8, () => server.signIn({ subject }));

  expect(new Set(users.map(user => user.userId)).size).toBe(1);
});

it('applies uiLanguage to a new account only', async () => {
  const subject = randomUUID();
  await signInWithLanguage(subject, 'tr');

  const user = await signInWithLanguage(subject, 'en');

  expect((await user.getAccount()).user.uiLanguage).toBe('tr');
});

it('accepts an ID token once', async () => {
  const idToken = await fetchIdToken();
  await postSession(idToken).expect(200);

  expectProblem(await postSession(idToken), 401, 'sign_in_failed');
});

it("refuses one provider's ID token under the other's name", async () => {
  const response = await postSession(await fetchIdToken(), { provider: 'platform' });

  expectProblem(response, 401, 'sign_in_failed');
});

it.each([
  ['audience', { aud: 'another-client' }],
  ['issuer', { iss: 'https://example.com' }],
  ['nonce', { nonce: 'another-nonce' }],
  ['expiry', { exp: 1 }],
  ['issue time', { iat: 1 }],
  ['subject', { sub: undefined }],
])('refuses an ID token with a wrong %s', async (_name, claims) => {
  addProviderHook(server.identity.google, 'beforeTokenSigning', token =>
    Object.assign(token.payload, claims),
  );

  expectProblem(await postSession(await fetchIdToken()), 401, 'sign_in_failed');
});

it('refuses an ID token that another key signed', async () => {
  const genuineToken = await fetchIdToken();
  const { privateKey } = await generateKeyPair('RS256');
  const forgedToken = await new SignJWT(decodeJwt(genuineToken))
    .setProtectedHeader(decodeProtectedHeader(genuineToken))
    .sign(privateKey);

  await expect(
    server.dependencies.identityProviders.google.verifyIdToken(forgedToken),
  ).rejects.toMatchObject({ code: 'sign_in_failed' });
});

it.each([
  ['is not a JWT', 'not-a-token'],
  ['is unsigned', new UnsecuredJWT({ sub: 'someone' }).encode()],
])('refuses an ID token that %s', async (_name, idToken) => {
  expectProblem(await postSession(idToken), 401, 'sign_in_failed');
});

it('stores no token in the clear', async () => {
  const apple = observeApple(server);

  const user = await server.signIn({ provider: 'platform' });

  const dump = JSON.stringify(await dumpDatabase(server));
  for (const token of [apple.issuedTokens[0], user.accessToken, user.refreshToken]) {
    expect(dump).not.toContain(token);
  }
});
