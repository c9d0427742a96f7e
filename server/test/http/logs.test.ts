import { expect, it, vi } from 'vitest';
import { createFullCv } from '../support/cvFixtures.js';
import { injectFault } from '../support/databaseProbes.js';
import { createFilledAccount } from '../support/filledAccount.js';
import { useTestServer } from '../support/testServer.js';
import { POLL_OPTIONS } from '../support/timeouts.js';

const server = useTestServer();

it("has one JSON line per request, under the response's request id", async () => {
  const response = await server.api.get('/health');

  const requestId = response.headers['x-request-id'];
  const line = await vi.waitUntil(
    () => server.logLines.find(text => text.includes(requestId)),
    POLL_OPTIONS,
  );
  expect(JSON.parse(line)).toMatchObject({ method: 'GET', route: '/health', status: 200 });
});

it('has no token, OAuth code, id or CV text', async () => {
  const { user, identifiers } = await createFilledAccount(server, 'private-text');
  await user.refresh();
  await user.put('/cvs/private-text').type('json').send('{"summary": private-text');

  const log = server.logLines.join('');

  const secrets = [...identifiers, user.accessToken, user.refreshToken, 'code=', 'state='];
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

it("has a failed statement's SQLSTATE and stack, and not its parameters", async () => {
  const user = await server.signIn();
  await injectFault(server, 'insert', 'cvs');

  await user.saveCv({ ...createFullCv('private-text'), summary: 'a\n    at private-text' });

  const line = server.logLines.find(text => text.includes('Request failed'));
  expect(line).not.toContain('private-text');
  expect(JSON.parse(line).error).toMatchObject({
    stack: expect.arrayContaining([expect.stringContaining('cvMutations')]),
    cause: { code: 'P0001' },
  });
});
