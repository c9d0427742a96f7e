import { beforeEach, expect, it } from 'vitest';
import { runMaintenance } from '../../src/maintenance.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { clearDatabase } from '../support/databaseProbes.js';
import { observeApple } from '../support/fakeProviderHooks.js';
import { runConcurrently } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

beforeEach(() => clearDatabase(server));

async function deleteAppleAccount(): Promise<void> {
  const user = await server.signIn({ provider: 'platform' });
  await user.delete('/account').expect(204);
}

async function runMaintenanceAfter(delayMs: number): Promise<void> {
  server.clock.advance(delayMs);
  await runMaintenance(server.dependencies);
}

async function countPendingRevocations(): Promise<number> {
  return (await server.query('select from pending_revocations')).length;
}

it("revokes Apple's refresh token from the latest sign-in", async () => {
  const apple = observeApple(server);
  const { subject } = await server.signIn({ provider: 'platform' });
  await (await server.signIn({ provider: 'platform', subject })).delete('/account');

  await runMaintenanceAfter(0);

  expect(apple.revocations).toEqual([
    {
      token: apple.issuedTokens[1],
      token_type_hint: 'refresh_token',
      client_id: 'sayfa-dev-apple',
      client_secret: expect.any(String),
    },
  ]);
});

it('answers the deletion without contacting Apple', async () => {
  const apple = observeApple(server);

  await deleteAppleAccount();

  expect(apple.revocations).toEqual([]);
});

it('queues nothing for a Google account', async () => {
  await (await server.signIn({ provider: 'google' })).delete('/account');

  expect(await countPendingRevocations()).toBe(0);
});

it('deletes a pending revocation on success', async () => {
  await deleteAppleAccount();

  await runMaintenanceAfter(0);

  expect(await countPendingRevocations()).toBe(0);
});

it('retries a failed revocation, also on an instance that started later', async () => {
  const apple = observeApple(server);
  await deleteAppleAccount();
  apple.revocationStatus = 503;
  await runMaintenanceAfter(0);
  apple.revocationStatus = 200;
  server.clock.advance(MINUTE_MS);

  await runMaintenance((await server.startInstance()).dependencies);

  expect(apple.revocations).toHaveLength(2);
  expect(await countPendingRevocations()).toBe(0);
});

it('doubles the delay between retries', async () => {
  const apple = observeApple(server);
  apple.revocationStatus = 503;
  await deleteAppleAccount();
  const attemptCounts = [];

  for (let minute = 0; minute <= 7; minute += 1) {
    await runMaintenanceAfter(minute === 0 ? 0 : MINUTE_MS);
    attemptCounts.push(apple.revocations.length);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 3, 3, 4]);
});

it('sends one request when instances run maintenance at once', async () => {
  const apple = observeApple(server);
  await deleteAppleAccount();

  await runConcurrently(5, () => runMaintenance(server.dependencies));

  expect(apple.revocations).toHaveLength(1);
});

it('deletes a pending revocation after 7 days of failures', async () => {
  observeApple(server).revocationStatus = 503;
  await deleteAppleAccount();

  await runMaintenanceAfter(7 * DAY_MS - 1);
  expect(await countPendingRevocations()).toBe(1);
  await runMaintenanceAfter(1);
  expect(await countPendingRevocations()).toBe(0);
});
