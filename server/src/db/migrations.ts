import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../../migrations');

export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async client => {
    // Serializes instances that deploy at the same time. Closing the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
