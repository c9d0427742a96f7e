import { beforeEach, describe, expect, it } from 'vitest';
import { fetchTestIdToken } from '../../dev/signInClient.js';
import { runMaintenance } from '../../src/maintenance.js';
import { DAY_MS, HOUR_MS } from '../../src/time.js';
import { chargeModelCall } from '../../src/usage/modelCallCap.js';
import { clearDatabase, dumpDatabase, injectFault, listTables } from '../support/databaseProbes.js';
import { createFilledAccount } from '../support/filledAccount.js';
import { expectProblem } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const TABLES_WITHOUT_CASCADE = {
  account_deletions: 'The record of a deletion: a random id and a date.',
  model_call_counters: 'One total per day for all users.',
  pending_revocations: "Apple's encrypted token, until it is revoked or for 7 days.",
  rate_limits: 'Keyed by an HMAC, and deleted at the end of the window.',
  sign_in_attempts: 'Precedes the user, and is deleted on use or after 10 minutes.',
};

const server = useTestServer();

beforeEach(() => clearDatabase(server));

async function dumpUserTables() {
  const dump = await dumpDatabase(server);
  return Object.fromEntries(
    Object.entries(dump).filter(([table]) => !(table in TABLES_WITHOUT_CASCADE)),
  );
}

function listNonEmptyTables(dump: Record<string, string[]>): string[] {
  return Object.keys(dump).filter(table => dump[table].length > 0);
}

describe('what is removed', () => {
  it('cascades from users to every table that is not on the allowlist', async () => {
    const unreachedTables = await server.query(`
      with recursive reached(oid) as (
        select 'users'::regclass::oid
        union
        select conrelid from pg_constraint join reached on confrelid = reached.oid
        where confdeltype = 'c' and not exists (
          select from pg_attribute where attrelid = conrelid and attnum = any(conkey) and not attnotnull
        )
      )
      select relname from pg_class join pg_namespace on pg_namespace.oid = relnamespace
      where relkind in ('r', 'p', 'm') and pg_class.oid not in (select oid from reached)
        and nspname not in ('pg_catalog', 'information_schema', 'drizzle')
      order by relname`);

    expect(unreachedTables.map(row => row.relname)).toEqual(Object.keys(TABLES_WITHOUT_CASCADE));
  });

  it('removes the user, sessions, entitlement, counters, CVs, tombstones, items and photos', async () => {
    const { user } = await createFilledAccount(server, 'deleted-user');

    await user.delete('/account').expect(204);

    expect(listNonEmptyTables(await dumpUserTables())).toEqual([]);
  });

  it('leaves no trace of the user, and every row of another user, in a database with every table filled', async () => {
    await createFilledAccount(server, 'other-user');
    await (await server.signIn({ provider: 'platform' })).delete('/account');
    await chargeModelCall(server.dependencies);
    const otherRows = await dumpUserTables();
    const { user, identifiers } = await createFilledAccount(server, 'deleted-user');
    await fetchTestIdToken({
      baseUrl: server.baseUrl,
      provider: 'platform',
      subject: user.subject,
    });
    expect(listNonEmptyTables(await dumpDatabase(server))).toEqual(await listTables(server));

    await user.delete('/account').expect(204);

    const { account_deletions, ...otherTables } = await dumpDatabase(server);
    const remainingText = JSON.stringify(otherTables);
    expect(identifiers.filter(identifier => remainingText.includes(identifier))).toEqual([]);
    expect(await dumpUserTables()).toEqual(otherRows);
  });

  it('keeps only a random id and a date', async () => {
    // rate-limiter-flexible dates its rows by the system clock.
    server.clock.set(new Date());
    const { user } = await createFilledAccount(server, 'deleted-user');
    const deletedAt = server.clock.now();

    await user.delete('/account');
    server.clock.advance(2 * HOUR_MS);
    await runMaintenance(server.dependencies);

    expect(listNonEmptyTables(await dumpDatabase(server))).toEqual(['account_deletions']);
    expect(await server.query('select * from account_deletions')).toEqual([
      { user_id: user.userId, deleted_at: deletedAt },
    ]);
  });

  it.each([
    ['delete', 'users'],
    ['delete', 'sessions'],
    ['delete', 'entitlements'],
    ['delete', 'usage_counters'],
    ['delete', 'cvs'],
    ['delete', 'link_items'],
    ['delete', 'photos'],
    ['insert', 'account_deletions'],
    ['insert', 'pending_revocations'],
  ])('leaves everything when the %s on %s fails', async (operation, table) => {
    const { user } = await createFilledAccount(server, 'deleted-user');
    const expectedDump = await dumpDatabase(server);
    await injectFault(server, operation, table);

    expectProblem(await user.delete('/account'), 500, 'internal_error');

    expect(await dumpDatabase(server)).toEqual(expectedDump);
  });
});

describe('afterwards', () => {
  it.each([
    ['at once', 0],
    ['when the access token has expired', DAY_MS],
  ])('answers a retry after a lost response with 204 %s', async (_name, delayMs) => {
    const user = await server.signIn();
    await user.delete('/account');
    server.clock.advance(delayMs);

    expect((await user.delete('/account')).status).toBe(204);
  });

  it("answers every phone's access and refresh token with account_deleted at once", async () => {
    const user = await server.signIn();
    const otherPhone = await server.signIn({ subject: user.subject });

    await user.delete('/account');

    for (const phone of [user, otherPhone]) {
      expectProblem(await phone.get('/cvs'), 401, 'account_deleted');
      expectProblem(await phone.refresh(), 401, 'account_deleted');
    }
  });

  it('answers account_deleted to a phone whose session had ended before the deletion', async () => {
    const signedOutPhone = await server.signIn();
    await signedOutPhone.delete('/auth/session');

    await (await server.signIn({ subject: signedOutPhone.subject })).delete('/account');

    expectProblem(await signedOutPhone.refresh(), 401, 'account_deleted');
  });

  it('makes a new, empty account at the next sign-in', async () => {
    const { user } = await createFilledAccount(server, 'deleted-user');
    await user.delete('/account');

    const newUser = await server.signIn({ provider: 'platform', subject: user.subject });

    expect(newUser.userId).not.toBe(user.userId);
    expect(await newUser.listCvs()).toEqual([]);
    expect(await newUser.getAccount()).toMatchObject({
      entitlement: { tier: 'free' },
      usage: { assistantUsed: 0 },
    });
  });

  it('keeps old tokens from touching the new account', async () => {
    const oldUser = await server.signIn();
    await oldUser.delete('/account');
    const newUser = await server.signIn({ subject: oldUser.subject });
    const { body: cv } = await newUser.saveCv();

    await oldUser.saveCv().expect(401);
    await oldUser.delete(`/cvs/${cv.id}?version=1`).expect(401);
    await oldUser.delete('/account').expect(204);

    expect(await newUser.listCvs()).toEqual([cv]);
  });
});

it.each([
  ['has signed out', user => user.delete('/auth/session')],
  ['has an expired access token', () => server.clock.advance(HOUR_MS)],
])('deletes nothing for a phone that %s', async (_name, endAccess) => {
  const user = await server.signIn();
  await endAccess(user);

  expectProblem(await user.delete('/account'), 401, 'session_invalid');

  expect(await server.query('select id from users')).toEqual([{ id: user.userId }]);
});
