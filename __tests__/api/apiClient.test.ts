import { createSession } from '../../src/api/accountApi';
import { createApiClient } from '../../src/api/apiClient';
import { zAccount } from '../../src/generated';
import { createFakeServer, createProblem } from '../support/fakeServer';
import { createNetworkError } from '../support/fakeServerTransport';

const GET_ACCOUNT = { url: '/account' };

async function setUpClient() {
  const server = createFakeServer();
  const saveSession = jest.fn(async () => {});
  const onSessionEnded = jest.fn(async () => {});
  const api = createApiClient({ baseUrl: server.baseUrl, saveSession, onSessionEnded });
  const session = await createSession(api, { provider: 'google', idToken: 'ada' });
  api.setSession(session);
  return { server, api, session, saveSession, onSessionEnded };
}

describe('errors', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['dropRequest', { kind: 'network' }],
    [createProblem(429, 'rate_limited'), { kind: 'problem', problem: { code: 'rate_limited' } }],
    [
      { status: 502, body: 'Bad Gateway' },
      { kind: 'invalidResponse', status: 502 },
    ],
    [
      { status: 200, body: { user: null } },
      { kind: 'invalidResponse', status: 200 },
    ],
  ])('maps %j to a typed error', async (fault, expectedError) => {
    const { server, api } = await setUpClient();
    server.failNext('GET /account', fault);

    await expect(api.request(GET_ACCOUNT, zAccount)).rejects.toMatchObject(expectedError);
  });

  it.each([
    [{}, 15_000],
    [{ timeout: 60_000 }, 60_000],
  ])('times a request with %j out after %i ms', async (config, expectedMs) => {
    jest.useFakeTimers({ now: 0 });
    const { server, api } = await setUpClient();
    server.failNext('GET /account', 'stall');

    const failure = api
      .request({ ...GET_ACCOUNT, ...config })
      .catch(({ kind }) => ({ kind, elapsedMs: Date.now() }));
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await failure).toEqual({ kind: 'timeout', elapsedMs: expectedMs });
  });

  it('takes a network error at the deadline for a timeout, as Android reports one', async () => {
    jest.useFakeTimers({ now: 0 });
    const { api } = await setUpClient();
    async function failAtDeadline({ timeout }) {
      jest.advanceTimersByTime(timeout);
      throw createNetworkError();
    }

    const request = api.request({ ...GET_ACCOUNT, adapter: failAtDeadline });

    await expect(request).rejects.toMatchObject({ kind: 'timeout' });
  });

  it("cancels a request on the caller's signal", async () => {
    const { server, api } = await setUpClient();
    const held = server.holdNext('GET /account');
    const controller = new AbortController();
    const request = api.request({ ...GET_ACCOUNT, signal: controller.signal });
    await held.arrived;

    controller.abort();

    await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
  });

  it('cancels a request whose session was replaced', async () => {
    const { server, api, session } = await setUpClient();
    const held = server.holdNext('GET /account');
    const request = api.request(GET_ACCOUNT);
    await held.arrived;

    api.setSession({ ...session });
    held.release();

    await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
  });
});

describe('an expired access token', () => {
  it('is refreshed once for concurrent requests', async () => {
    const { server, api } = await setUpClient();
    server.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => api.request(GET_ACCOUNT)));

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('is not refreshed again for a 401 that arrives after the refresh', async () => {
    const { server, api } = await setUpClient();
    server.expireAccessTokens();
    const held = server.holdNext('GET /account');
    const slowRequest = api.request(GET_ACCOUNT);
    await api.request(GET_ACCOUNT);

    held.release();
    await slowRequest;

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('is not replaced by a token that could not be saved', async () => {
    const { server, api, saveSession } = await setUpClient();
    server.expireAccessTokens();
    saveSession.mockRejectedValueOnce(new Error('The keychain is locked'));

    await expect(api.request(GET_ACCOUNT)).rejects.toThrow();

    expect(server.listRequests('GET /account')).toHaveLength(1);
  });

  it.each([
    ['a lost response', 'dropResponse'],
    ['a server error', createProblem(503, 'database_unavailable')],
    ["a proxy's 401", { status: 401, body: 'Unauthorized' }],
  ])('keeps the session when its refresh meets %s', async (_, fault) => {
    const { server, api, session } = await setUpClient();
    server.expireAccessTokens();
    server.failNext('POST /auth/refresh', fault);
    await expect(api.request(GET_ACCOUNT)).rejects.toThrow();

    const account = await api.request(GET_ACCOUNT, zAccount);

    expect(account.user.id).toBe(session.userId);
  });
});

describe('the end of a session', () => {
  it.each([
    ['session_invalid', server => server.expireSessions()],
    ['account_deleted', server => server.deleteAccount()],
  ])('is reported once as %s for concurrent requests', async (reason, endSession) => {
    const { server, api, session, onSessionEnded } = await setUpClient();
    endSession(server);

    await Promise.allSettled([1, 2, 3].map(() => api.request(GET_ACCOUNT)));

    expect(onSessionEnded.mock.calls).toEqual([[reason, session]]);
  });

  it('follows a second 401, with no second refresh', async () => {
    const { server, api, onSessionEnded } = await setUpClient();
    server.failNext('GET /account', createProblem(401, 'session_invalid'));
    server.failNext('GET /account', createProblem(401, 'session_invalid'));

    await expect(api.request(GET_ACCOUNT)).rejects.toMatchObject({ status: 401 });

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(onSessionEnded).toHaveBeenCalledTimes(1);
  });
});
