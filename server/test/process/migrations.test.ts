import { beforeEach, describe, expect, it } from 'vitest';
import { applyMigrations, assertMigrationsApplied } from '../../src/db/migrations.js';
import { dropSchemas, listTables } from '../support/databaseProbes.js';
import { runConcurrently } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

beforeEach(() => dropSchemas(server));

it('applies the migrations once when instances deploy at the same time', async () => {
  await runConcurrently(3, () => applyMigrations(server.databaseUrl));

  expect(await listTables(server)).toContain('users');
});

describe('the startup check', () => {
  it('rejects a database that was never migrated', async () => {
    await expect(assertMigrationsApplied(server.databaseUrl)).rejects.toThrow('npm run migrate');
  });

  it('rejects a database whose first migration run failed', async () => {
    await server.query('create table users ()');
    await expect(applyMigrations(server.databaseUrl)).rejects.toThrow();

    await expect(assertMigrationsApplied(server.databaseUrl)).rejects.toThrow('npm run migrate');
  });

  it('rejects a database whose newest migration is older than the release', async () => {
    await applyMigrations(server.databaseUrl);
    await server.query('update drizzle.__drizzle_migrations set created_at = created_at - 1');

    await expect(assertMigrationsApplied(server.databaseUrl)).rejects.toThrow('lacks 1 of');
  });

  it('accepts a database that has every migration', async () => {
    await applyMigrations(server.databaseUrl);

    await expect(assertMigrationsApplied(server.databaseUrl)).resolves.toBeUndefined();
  });

  it('accepts a database that a later release has migrated', async () => {
    await applyMigrations(server.databaseUrl);
    await server.query(`
      insert into drizzle.__drizzle_migrations (hash, created_at)
      select 'later-release', max(created_at) + 1 from drizzle.__drizzle_migrations`);

    await expect(assertMigrationsApplied(server.databaseUrl)).resolves.toBeUndefined();
  });
});
