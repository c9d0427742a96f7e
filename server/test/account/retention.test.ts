import { beforeEach, expect, it } from 'vitest';
import { fetchTestIdToken } from '../../dev/signInClient.js';
import { runMaintenance, startMaintenance } from '../../src/maintenance.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { runWithAllowance } from '../../src/usage/allowances.js';
import { clearDatabase } from '../support/databaseProbes.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

beforeEach(() => clearDatabase(server));

async function countRowsAfter(delayMs: number, table: string): Promise<number> {
  server.clock.advance(delayMs);
  await runMaintenance(server.dependencies);
  return (await server.query(`select from ${table}`)).length;
}

function abandonSignIn() {
  return fetchTestIdToken({ baseUrl: server.baseUrl, subject: 'abandoned' });
}

it('deletes a sign-in attempt on use', async () => {
  await server.signIn();

  expect(await server.query('select from sign_in_attempts')).toEqual([]);
});

it('deletes an unused sign-in attempt after 10 minutes', async () => {
  await abandonSignIn();

  expect(await countRowsAfter(10 * MINUTE_MS - 1, 'sign_in_attempts')).toBe(1);
  expect(await countRowsAfter(1, 'sign_in_attempts')).toBe(0);
});

it('deletes a rate-limit row at the end of its window', async () => {
  await server.dependencies.rateLimiter.consume('write', 'user');
  const [{ expire }] = await server.query('select expire from rate_limits');
  server.clock.set(new Date(Number(expire) - 1));

  expect(await countRowsAfter(0, 'rate_limits')).toBe(1);
  expect(await countRowsAfter(1, 'rate_limits')).toBe(0);
});

it('deletes a session after 60 idle days', async () => {
  await server.signIn();

  expect(await countRowsAfter(60 * DAY_MS - 1, 'sessions')).toBe(1);
  expect(await countRowsAfter(1, 'sessions')).toBe(0);
});

it('keeps usage counters for today and yesterday only', async () => {
  const { userId } = await server.signIn();
  await runWithAllowance(server.dependencies, { userId, feature: 'import' }, async () => undefined);

  expect(await countRowsAfter(DAY_MS, 'usage_counters')).toBe(1);
  expect(await countRowsAfter(DAY_MS, 'usage_counters')).toBe(0);
});

it('runs maintenance as soon as the schedule starts', async () => {
  await abandonSignIn();
  server.clock.advance(10 * MINUTE_MS);

  const stopMaintenance = startMaintenance(server.dependencies);
  await stopMaintenance();

  expect(await server.query('select from sign_in_attempts')).toEqual([]);
});
