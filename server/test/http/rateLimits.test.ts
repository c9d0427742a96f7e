import { beforeEach, expect, it } from 'vitest';
import { clearDatabase } from '../support/databaseProbes.js';
import { countByStatus, expectProblem, runConcurrently } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/testUser.js';

const server = useTestServer();

beforeEach(() => clearDatabase(server));

function startLimitedInstance(name: string, requestCount: number, config = {}) {
  const limit = { requestCount, windowSeconds: 600 };
  const rateLimits = { ...server.dependencies.config.rateLimits, [name]: limit };
  return server.startInstance({ config: { ...config, rateLimits } });
}

function postInvalidSignIn(instance, forwardedFor = '192.0.2.1') {
  return instance.api
    .post('/auth/session')
    .set('X-Forwarded-For', forwardedFor)
    .send({ provider: 'google', idToken: 'invalid' });
}

it('shares the sign-in limit between instances', async () => {
  const instances = await runConcurrently(2, () => startLimitedInstance('signIn', 5));

  const responses = await runConcurrently(20, index => postInvalidSignIn(instances[index % 2]));

  expect(countByStatus(responses)).toEqual({ 401: 5, 429: 15 });
});

it('shares the write limit between instances', async () => {
  const instances = await runConcurrently(2, () => startLimitedInstance('write', 5));
  const user = await server.signIn();
  const clients = instances.map(({ baseUrl }) => createTestUser(baseUrl, user, user.subject));

  const responses = await runConcurrently(20, index => clients[index % 2].saveCv());

  expect(countByStatus(responses)).toEqual({ 200: 5, 429: 15 });
});

it('answers rate_limited with the seconds to wait', async () => {
  const user = await (await startLimitedInstance('write', 1)).signIn();
  await user.saveCv();

  const response = await user.saveCv();

  expectProblem(response, 429, 'rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it("keeps one user's writes from limiting another's", async () => {
  const instance = await startLimitedInstance('write', 1);
  await (await instance.signIn()).saveCv();

  expect((await (await instance.signIn()).saveCv()).status).toBe(200);
});

it('lets a user at the write limit delete the account', async () => {
  const user = await (await startLimitedInstance('write', 1)).signIn();
  await user.saveCv();

  expect((await user.delete('/account')).status).toBe(204);
});

it.each(['/assistant', '/import'])('limits requests to %s that use no allowance', async path => {
  const user = await (await startLimitedInstance('model', 1)).signIn();
  await user.post(path);

  expectProblem(await user.post(path), 429, 'rate_limited');
});

it('limits new accounts, and still signs existing ones in', async () => {
  const instance = await startLimitedInstance('newAccount', 1);
  const { subject, userId } = await instance.signIn();

  await expect(instance.signIn()).rejects.toThrow('rate_limited');
  expect((await instance.signIn({ subject })).userId).toBe(userId);
});

it.each([
  ['ignores X-Forwarded-For without a trusted proxy', 0, '192.0.2.1', '192.0.2.2', 429],
  ['tells clients apart behind a trusted proxy', 1, '192.0.2.1', '192.0.2.2', 401],
  [
    'ignores addresses that the client put before its own',
    1,
    '192.0.2.1',
    '192.0.2.9, 192.0.2.1',
    429,
  ],
  ['counts an IPv6 /64 as one client', 1, '2001:db8::1', '2001:db8::2', 429],
  ['tells two IPv6 /64 networks apart', 1, '2001:db8:0:1::1', '2001:db8:0:2::1', 401],
])('%s', async (_title, trustedProxyCount, firstAddress, secondAddress, expectedStatus) => {
  const instance = await startLimitedInstance('signIn', 1, { trustedProxyCount });
  await postInvalidSignIn(instance, firstAddress);

  expect((await postInvalidSignIn(instance, secondAddress)).status).toBe(expectedStatus);
});
