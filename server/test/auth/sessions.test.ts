import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { expectProblem, runConcurrently } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/testUser.js';

const server = useTestServer();

async function refreshUser(user) {
  const response = await user.refresh().expect(200);
  return createTestUser(server.baseUrl, response.body, user.subject);
}

describe('access token', () => {
  it.each([undefined, 'Bearer', 'Bearer not-a-token', 'Basic YTpi'])(
    'refuses the Authorization header %j',
    async header => {
      const response = await server.api.get('/cvs').set(header ? { Authorization: header } : {});

      expectProblem(response, 401, 'session_invalid');
    },
  );

  it('expires after 15 minutes', async () => {
    const user = await server.signIn();
    server.clock.advance(15 * MINUTE_MS);

    expectProblem(await user.get('/cvs'), 401, 'session_invalid');
  });

  it('cannot be replaced by the refresh token', async () => {
    const user = await server.signIn();

    const response = await server.api.get('/cvs').auth(user.refreshToken, { type: 'bearer' });

    expectProblem(response, 401, 'session_invalid');
  });
});

describe('refresh', () => {
  it('issues a working access token and a new refresh token', async () => {
    const user = await server.signIn();
    server.clock.advance(DAY_MS);

    const successor = await refreshUser(user);

    expect(successor.refreshToken).not.toBe(user.refreshToken);
    expect(await successor.listCvs()).toEqual([]);
  });

  it('gives concurrent requests one successor', async () => {
    const user = await server.signIn();

    const successors = await runConcurrently(10, () => refreshUser(user));

    expect(new Set(successors.map(successor => successor.refreshToken)).size).toBe(1);
  });

  it('repeats a lost response a day later', async () => {
    const user = await server.signIn();
    const lost = await refreshUser(user);
    await user.get('/cvs').expect(200);
    server.clock.advance(DAY_MS);

    const retried = await refreshUser(user);

    expect(retried.refreshToken).toBe(lost.refreshToken);
  });

  it('ends the session when a token is reused after its successor was used', async () => {
    const user = await server.signIn();
    const successor = await refreshUser(user);
    await successor.get('/cvs').expect(200);
    server.clock.advance(MINUTE_MS);

    expectProblem(await user.refresh(), 401, 'session_invalid');
    expectProblem(await successor.get('/cvs'), 401, 'session_invalid');
    expectProblem(await successor.refresh(), 401, 'session_invalid');
  });

  it('ends the session when a token from two rotations ago is used', async () => {
    const user = await server.signIn();
    const latest = await refreshUser(await refreshUser(user));

    expectProblem(await user.refresh(), 401, 'session_invalid');
    expectProblem(await latest.refresh(), 401, 'session_invalid');
  });

  it('refuses a token with an edited generation, and leaves the session alone', async () => {
    const user = await server.signIn();
    const refreshToken = user.refreshToken.replace('.0.', '.7.');

    const response = await server.api.post('/auth/refresh').send({ refreshToken });

    expectProblem(response, 401, 'session_invalid');
    await user.refresh().expect(200);
  });

  it('refuses a session that was idle for 60 days', async () => {
    const user = await server.signIn();
    server.clock.advance(60 * DAY_MS);

    expectProblem(await user.refresh(), 401, 'session_invalid');
  });
});

describe('sign-out', () => {
  it('revokes both tokens at once', async () => {
    const user = await server.signIn();

    await user.delete('/auth/session').expect(204);

    expectProblem(await user.get('/cvs'), 401, 'session_invalid');
    expectProblem(await user.refresh(), 401, 'session_invalid');
  });

  it("leaves the user's other phone signed in", async () => {
    const user = await server.signIn();
    const otherPhone = await server.signIn({ subject: user.subject });

    await user.delete('/auth/session').expect(204);

    expect((await otherPhone.get('/cvs')).status).toBe(200);
  });
});
