import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import { runWithAllowance } from '../../src/usage/allowances.js';
import { createFullCv } from '../support/cvFixtures.js';
import {
  clearDatabase,
  dumpDatabase,
  lockTable,
  waitUntilBlocked,
} from '../support/databaseProbes.js';
import { createFilledAccount } from '../support/filledAccount.js';
import {
  countByStatus,
  expectProblem,
  runConcurrently,
  startRequest,
} from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

beforeEach(() => clearDatabase(server));

async function expectNoUserRows(): Promise<void> {
  const { account_deletions, pending_revocations, rate_limits, ...userTables } =
    await dumpDatabase(server);
  expect(Object.values(userTables).flat()).toEqual([]);
}

const WRITES = [
  {
    name: 'a new CV',
    table: 'link_items',
    send: ({ user }) => user.saveCv(createFullCv('late')),
  },
  {
    name: 'an edit',
    table: 'link_items',
    send: ({ user, cv }) => user.saveCv({ ...cv, title: 'late' }),
  },
  {
    name: 'a CV deletion',
    table: 'photos',
    send: ({ user, cv }) => user.delete(`/cvs/${cv.id}?version=1`),
  },
  { name: 'a photo upload', table: 'photos', send: ({ user, cv }) => user.savePhoto(cv) },
  {
    name: 'a purchase',
    table: 'entitlements',
    send: ({ user }) => user.purchase(addMilliseconds(server.clock.now(), 30 * DAY_MS)),
  },
];

describe.each(WRITES)('$name in flight', ({ table, send }) => {
  it('finishes before a deletion that arrives during it, and leaves no row', async () => {
    const account = await createFilledAccount(server, 'user');
    const releaseLock = await lockTable(server, table);
    const write = startRequest(send(account));
    await waitUntilBlocked(server, 1);
    const deletion = startRequest(account.user.delete('/account'));
    await waitUntilBlocked(server, 2);

    await releaseLock();

    expect((await deletion).status).toBe(204);
    // A purchase reads the account after its commit, when the deletion may have run.
    expect([200, 204, 401]).toContain((await write).status);
    await expectNoUserRows();
  });

  it('gets account_deleted when it arrives during a deletion, and leaves no row', async () => {
    const account = await createFilledAccount(server, 'user');
    const releaseLock = await lockTable(server, 'account_deletions');
    const deletion = startRequest(account.user.delete('/account'));
    await waitUntilBlocked(server, 1);
    const write = startRequest(send(account));
    await waitUntilBlocked(server, 2);

    await releaseLock();

    expect((await deletion).status).toBe(204);
    expectProblem(await write, 401, 'account_deleted');
    await expectNoUserRows();
  });
});

it('answers account_deleted to a refresh that arrives during a deletion', async () => {
  const user = await server.signIn();
  const releaseLock = await lockTable(server, 'account_deletions');
  const deletion = startRequest(user.delete('/account'));
  await waitUntilBlocked(server, 1);
  const refresh = startRequest(user.refresh());
  await waitUntilBlocked(server, 2);

  await releaseLock();

  await deletion;
  expectProblem(await refresh, 401, 'account_deleted');
});

it('gives a sign-in that arrives during a deletion a new account', async () => {
  const user = await server.signIn();
  const releaseLock = await lockTable(server, 'account_deletions');
  const deletion = startRequest(user.delete('/account'));
  await waitUntilBlocked(server, 1);
  const signIn = server.signIn({ subject: user.subject });
  await waitUntilBlocked(server, 2);

  await releaseLock();

  await deletion;
  expect((await (await signIn).getAccount()).user.id).not.toBe(user.userId);
});

it('writes no counter when a model call fails after the deletion', async () => {
  const user = await server.signIn();
  const charge = { userId: user.userId, feature: 'assistant' };

  const call = runWithAllowance(server.dependencies, charge, async () => {
    await user.delete('/account').expect(204);
    throw new Error('model failed');
  });

  await expect(call).rejects.toThrow('model failed');
  await expectNoUserRows();
});

it('answers 204 to concurrent deletions, and queues one revocation', async () => {
  const user = await server.signIn({ provider: 'platform' });

  const responses = await runConcurrently(8, () => user.delete('/account'));

  expect(countByStatus(responses)).toEqual({ 204: 8 });
  expect(await server.query('select from pending_revocations')).toHaveLength(1);
});

it('neither fails nor leaves a row when a deletion lands at any position among mixed writes', async () => {
  const statuses = new Set<number>();

  for (const deletionIndex of WRITES.keys()) {
    const account = await createFilledAccount(server, randomUUID());
    const requests = [...WRITES, ...WRITES].map(
      ({ send }) =>
        () =>
          send(account),
    );
    requests.splice(deletionIndex * 2, 0, () => account.user.delete('/account'));
    requests.push(() => account.user.refresh());
    const responses = await Promise.all(requests.map(send => send()));
    responses.forEach(response => statuses.add(response.status));
  }

  expect([...statuses].filter(status => status >= 500)).toEqual([]);
  await expectNoUserRows();
});
