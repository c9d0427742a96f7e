import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { runWithConnection } from '../src/db/connection.js';
import { applyMigrations } from '../src/db/migrations.js';
import { getDevDatabaseUrl } from './devConfig.js';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The address of a database that does not exist yet, on the server that DATABASE_URL names. */
export function createTemporaryDatabaseUrl(): string {
  const name = `sayfa_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(getDevDatabaseUrl(process.env), name);
}

/** Creates the database when it is missing, and applies the migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
    }
  });
  await applyMigrations(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), client =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
