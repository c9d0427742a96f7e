import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { StartupError } from '../startupError.js';
import { runWithConnection } from './connection.js';
import { isUndefinedTable } from './databaseErrors.js';

const MIGRATION_CONFIG = {
  migrationsFolder: path.resolve(import.meta.dirname, '../../migrations'),
};

export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async client => {
    // Serializes instances that deploy at the same time. Closing the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), MIGRATION_CONFIG);
  });
}

/** Returns the journal timestamp of the newest applied migration, or 0 when there is none. */
async function readAppliedTimestamp(client: pg.Client): Promise<number> {
  try {
    const { rows } = await client.query<{ timestamp: string | null }>(
      'select max(created_at) as timestamp from drizzle.__drizzle_migrations',
    );
    return Number(rows[0]?.timestamp ?? 0);
  } catch (error) {
    if (isUndefinedTable(error)) {
      return 0;
    }
    throw error;
  }
}

/**
 * Throws when `applyMigrations` would apply a migration. A database with newer migrations passes,
 * because the previous release still starts during a rolling deployment or a rollback.
 */
export async function assertMigrationsApplied(databaseUrl: string): Promise<void> {
  const appliedTimestamp = await runWithConnection(databaseUrl, readAppliedTimestamp);
  const migrations = readMigrationFiles(MIGRATION_CONFIG);
  const pendingCount = migrations.filter(
    ({ folderMillis }) => folderMillis > appliedTimestamp,
  ).length;
  if (pendingCount > 0) {
    throw new StartupError(
      `The database at DATABASE_URL lacks ${pendingCount} of ${migrations.length} migrations: run "npm run migrate"`,
    );
  }
}
