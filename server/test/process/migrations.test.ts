import { expect, it } from 'vitest';
import { applyMigrations } from '../../src/db/migrations.js';
import { listTables } from '../support/databaseProbes.js';
import { runConcurrently } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

it('applies the migrations once when instances deploy at the same time', async () => {
  await server.query('drop schema public, drizzle cascade; create schema public');

  await runConcurrently(3, () => applyMigrations(server.databaseUrl));

  expect(await listTables(server)).toContain('users');
});
