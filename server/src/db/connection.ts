import pg from 'pg';
import { StartupError } from '../startupError.js';
import { SECOND_MS } from '../time.js';

/** Longer than the pool's, because no request is waiting. */
const CONNECTION_TIMEOUT_MS = 30 * SECOND_MS;

/** Runs `run` on a connection of its own, outside the pool and its statement timeout. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  run: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const address = `${client.host}:${client.port}`;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${address} (${error.message || error.code}): check DATABASE_URL`,
      { cause: error },
    );
  });
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}
