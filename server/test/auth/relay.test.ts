import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { APP_REDIRECT_URI, DEV_CLIENT_IDS, fetchTestTokenForm } from '../../dev/signInClient.js';
import { hashToken } from '../../src/auth/crypto.js';
import { MINUTE_MS } from '../../src/time.js';
import { addProviderHook } from '../support/fakeProviderHooks.js';
import { expectProblem } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function authorize(overrides = {}, provider = 'google') {
  return server.api.get(`/auth/${provider}/authorize`).query({
    response_type: 'code',
    client_id: DEV_CLIENT_IDS[provider],
    redirect_uri: APP_REDIRECT_URI,
    state: 'app-state',
    nonce: 'app-nonce',
    code_challenge: hashToken('verifier'),
    code_challenge_method: 'S256',
    ...overrides,
  });
}

function getRedirectQuery(response) {
  return Object.fromEntries(new URL(response.headers.location).searchParams);
}

async function startAttempt(provider = 'google'): Promise<string> {
  return getRedirectQuery(await authorize({}, provider)).state;
}

function fetchTokenForm() {
  return fetchTestTokenForm({ baseUrl: server.baseUrl, subject: randomUUID() });
}

function postToken(form, provider = 'google') {
  return server.api.post(`/auth/${provider}/token`).type('form').send(form);
}

describe('authorize', () => {
  it("sends Google the server's callback, a new state and the app's nonce", async () => {
    const response = await authorize();

    expect(getRedirectQuery(response)).toEqual({
      response_type: 'code',
      client_id: DEV_CLIENT_IDS.google,
      redirect_uri: `${server.baseUrl}/auth/google/callback`,
      scope: 'openid',
      prompt: 'select_account',
      state: expect.not.stringContaining('app-state'),
      nonce: 'app-nonce',
    });
  });

  it('asks Apple for no name or email', async () => {
    const response = await authorize({}, 'platform');

    expect(getRedirectQuery(response)).not.toHaveProperty('scope');
  });

  it.each([
    ['redirect_uri', 'https://example.com/oauth2redirect'],
    ['redirect_uri', `${APP_REDIRECT_URI}/extra`],
    ['client_id', DEV_CLIENT_IDS.platform],
    ['code_challenge_method', 'plain'],
    ['code_challenge', undefined],
    ['state', 'a\0b'],
  ])('refuses %s=%j without redirecting', async (field, value) => {
    const response = await authorize({ [field]: value });

    expectProblem(response, 400, 'validation_failed');
    expect(response.body.errors[0].field).toBe(field);
  });
});

describe('callback', () => {
  it("returns to the app with the app's state and a code that is not the provider's", async () => {
    const state = await startAttempt();

    const response = await server.api
      .get('/auth/google/callback')
      .query({ state, code: 'upstream' });

    expect(response.headers.location).toMatch(/^com\.sayfa\.cv:\/oauth2redirect\?/);
    expect(getRedirectQuery(response)).toEqual({
      state: 'app-state',
      code: expect.not.stringContaining('upstream'),
    });
  });

  it.each([
    ['platform', 'user_cancelled_authorize', 'access_denied'],
    ['google', 'access_denied', 'access_denied'],
    ['google', 'invalid_scope', 'server_error'],
  ])('maps the %s error %s to %s', async (provider, error, expectedError) => {
    const state = await startAttempt(provider);

    const response = await server.api.get(`/auth/${provider}/callback`).query({ state, error });

    expect(getRedirectQuery(response)).toEqual({ state: 'app-state', error: expectedError });
  });

  it('accepts a state once', async () => {
    const query = { state: await startAttempt(), code: 'upstream' };
    await server.api.get('/auth/google/callback').query(query);

    expectProblem(
      await server.api.get('/auth/google/callback').query(query),
      401,
      'sign_in_failed',
    );
  });

  it("refuses one provider's state at the other's callback", async () => {
    const query = { state: await startAttempt('google'), code: 'upstream' };

    expectProblem(
      await server.api.get('/auth/platform/callback').query(query),
      401,
      'sign_in_failed',
    );
  });

  it("tells a browser, in the browser's language, that a 10-minute-old sign-in has expired", async () => {
    const query = { state: await startAttempt(), code: 'upstream' };
    server.clock.advance(10 * MINUTE_MS);

    const response = await server.api
      .get('/auth/google/callback')
      .query(query)
      .set({ Accept: 'text/html', 'Accept-Language': 'tr-TR' });

    expect(response.text).toContain('<h1>Giriş süresi doldu</h1>');
  });
});

describe('token', () => {
  it("returns the ID token and none of the provider's other tokens", async () => {
    const response = await postToken(await fetchTokenForm());

    expect(response.body).toEqual({
      id_token: expect.stringMatching(/^ey/),
      access_token: 'unused',
      token_type: 'Bearer',
    });
  });

  it('works on another instance than the one that started the flow', async () => {
    const otherInstance = await server.startInstance();
    const form = await fetchTokenForm();

    const response = await supertest(otherInstance.baseUrl)
      .post('/auth/google/token')
      .type('form')
      .send(form);

    expect(response.status).toBe(200);
  });

  it.each(['code', 'code_verifier', 'redirect_uri'])('refuses a wrong %s', async field => {
    const form = await fetchTokenForm();

    expectProblem(await postToken({ ...form, [field]: 'wrong' }), 401, 'sign_in_failed');
  });

  it('accepts a code once', async () => {
    const form = await fetchTokenForm();
    await postToken(form).expect(200);

    expectProblem(await postToken(form), 401, 'sign_in_failed');
  });

  it('refuses a code after 60 seconds', async () => {
    const form = await fetchTokenForm();
    server.clock.advance(MINUTE_MS);

    expectProblem(await postToken(form), 401, 'sign_in_failed');
  });

  it.each([
    [400, { error: 'invalid_grant' }, 401, 'sign_in_failed'],
    [400, { error: 'invalid_client' }, 503, 'provider_unavailable'],
    [500, '', 503, 'provider_unavailable'],
    [200, {}, 503, 'provider_unavailable'],
  ])("maps the provider's %i %j to %i %s", async (statusCode, body, status, code) => {
    const form = await fetchTokenForm();
    addProviderHook(server.identity.google, 'beforeResponse', response =>
      Object.assign(response, { statusCode, body }),
    );

    expectProblem(await postToken(form), status, code);
  });
});
