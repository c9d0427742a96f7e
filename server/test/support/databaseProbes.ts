import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { POLL_OPTIONS } from './timeouts.js';

export async function listTables(server): Promise<string[]> {
  const rows = await server.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  return rows.map(row => row.tablename);
}

/** Returns every row of every table as JSON text, keyed by table. */
export async function dumpDatabase(server): Promise<Record<string, string[]>> {
  const tables = await listTables(server);
  const columns = tables.map(
    table => `array(select to_json(t)::text from ${table} t order by 1) as ${table}`,
  );
  const [dump] = await server.query(`select ${columns.join(', ')}`);
  return dump;
}

export async function clearDatabase(server): Promise<void> {
  await server.query(`truncate ${(await listTables(server)).join(', ')}`);
}

/** Returns the database to its state before the first migration. */
export async function dropSchemas(server): Promise<void> {
  await server.query('drop schema if exists public, drizzle cascade; create schema public');
}

/** Makes `operation` on `table` raise an error until the test ends. */
export async function injectFault(server, operation: string, table: string): Promise<void> {
  await server.query(`
    create function raise_fault() returns trigger language plpgsql as $$ begin raise 'fault'; end $$;
    create trigger fault before ${operation} on ${table} for each row execute function raise_fault();
  `);
  onTestFinished(() => server.query('drop function raise_fault cascade'));
}

/** Blocks writes to `table`, which pauses a request at that step. Returns the release function. */
export async function lockTable(server, table: string): Promise<() => Promise<void>> {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${table} in exclusive mode`);
  return async () => void (await client.query('commit'));
}

export function waitUntilBlocked(server, connectionCount: number) {
  return vi.waitUntil(async () => {
    const rows = await server.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rows.length >= connectionCount;
  }, POLL_OPTIONS);
}

export async function countStatements(run: () => Promise<unknown>): Promise<number> {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await run();
    return querySpy.mock.calls.length;
  } finally {
    querySpy.mockRestore();
  }
}
