import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.js';
import { SECOND_MS } from '../time.js';
import { isDatabaseUnavailable } from './databaseErrors.js';

/** The client waits this much longer, for a host that vanishes without closing its connections. */
const RESPONSE_GRACE_PERIOD_MS = 2 * SECOND_MS;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

export function createDatabase(config: Config, logger: Logger): Database {
  const { connectionMs, statementMs } = config.databaseTimeouts;
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    keepAlive: true,
    connectionTimeoutMillis: connectionMs,
    statement_timeout: statementMs,
    query_timeout: statementMs + RESPONSE_GRACE_PERIOD_MS,
    idle_in_transaction_session_timeout: statementMs,
  });

  function logConnectionError(error: Error): void {
    logger.warn({ error }, 'Database connection lost');
  }
  // An unhandled 'error' event ends the process. The pool emits it for idle connections, and the
  // client for those that are checked out.
  pool.on('error', logConnectionError);
  pool.on('acquire', client => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));

  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Use instead of `database.transaction`, which never releases its connection when BEGIN fails, so
 * that a PostgreSQL restart under load would exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(run);
    client.release();
    return result;
  } catch (error) {
    // `true` destroys the connection, which may still be inside the transaction after a timeout.
    client.release(isDatabaseUnavailable(error));
    throw error;
  }
}

/** For a statement that returns exactly one row, such as an unconditional upsert. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
