import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT } from 'jose';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { expectProblem } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function signInWithApple(subject?: string) {
  return server.signIn({ provider: 'platform', subject });
}

function createEvent(type: string, user, eventTime = server.clock.now().getTime()) {
  return { type, sub: user.subject, event_time: eventTime };
}

function signPayload(claims: object): Promise<string> {
  return server.identity.apple.issuer.buildToken({
    scopesOrTransform: (_header, payload) =>
      Object.assign(payload, { aud: 'com.sayfa.cv' }, claims),
  });
}

function postPayload(payload: string) {
  return server.api.post('/auth/platform/notifications').send({ payload });
}

async function sendEvent(event: object) {
  await postPayload(await signPayload({ events: JSON.stringify(event) })).expect(200);
}

it.each(['account-deleted', 'account-delete'])('deletes the account on %s', async type => {
  const user = await signInWithApple();

  await sendEvent(createEvent(type, user));

  expectProblem(await user.get('/cvs'), 401, 'account_deleted');
});

it('accepts the documented form: an object, with the time in seconds', async () => {
  const user = await signInWithApple();
  const eventTime = Math.ceil(server.clock.now().getTime() / 1000);

  await postPayload(await signPayload({ events: createEvent('account-deleted', user, eventTime) }));

  expectProblem(await user.get('/cvs'), 401, 'account_deleted');
});

it("ends the sessions and drops Apple's token on consent-revoked", async () => {
  const user = await signInWithApple();

  await sendEvent(createEvent('consent-revoked', user));

  expectProblem(await user.refresh(), 401, 'session_invalid');
  expect(
    await server.query('select encrypted_provider_token from users where id = $1', [user.userId]),
  ).toEqual([{ encrypted_provider_token: null }]);
});

it('keeps the CVs on consent-revoked', async () => {
  const user = await signInWithApple();
  await user.saveCv();

  await sendEvent(createEvent('consent-revoked', user));

  expect(await (await signInWithApple(user.subject)).listCvs()).toHaveLength(1);
});

it('ignores an event from before the latest sign-in', async () => {
  const user = await signInWithApple();

  await sendEvent(createEvent('account-deleted', user, server.clock.now().getTime() - MINUTE_MS));

  expect((await user.get('/cvs')).status).toBe(200);
});

it('ignores email events', async () => {
  const user = await signInWithApple();

  await sendEvent(createEvent('email-disabled', user));

  expect((await user.get('/cvs')).status).toBe(200);
});

it('leaves a Google user with the same subject alone', async () => {
  const user = await server.signIn({ provider: 'google' });

  await sendEvent(createEvent('account-deleted', user));

  expect((await user.get('/cvs')).status).toBe(200);
});

it('refuses a payload that Apple did not sign', async () => {
  const user = await signInWithApple();
  const genuinePayload = await signPayload({ events: createEvent('account-deleted', user) });
  const forgedPayload = await new SignJWT(decodeJwt(genuinePayload))
    .setProtectedHeader(decodeProtectedHeader(genuinePayload))
    .sign((await generateKeyPair('RS256')).privateKey);

  expectProblem(await postPayload(forgedPayload), 400, 'notification_invalid');
  await user.get('/cvs').expect(200);
});

it.each([
  ['is for another app', { aud: 'com.example.other' }],
  ['has another issuer', { iss: 'https://example.com' }],
  ['has no events', { events: undefined }],
  ['has malformed events', { events: '{' }],
])('refuses a payload that %s', async (_name, claims) => {
  const user = await signInWithApple();
  const payload = await signPayload({ events: createEvent('account-deleted', user), ...claims });

  expectProblem(await postPayload(payload), 400, 'notification_invalid');
});
