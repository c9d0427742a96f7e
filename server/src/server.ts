import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from './dependencies.js';
import { startMaintenance } from './maintenance.js';
import { StartupError } from './startupError.js';
import { SECOND_MS } from './time.js';

/** Longer than the 60 s for which common load balancers reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
/** Longer than the slowest request, an import. */
const SHUTDOWN_TIMEOUT_MS = 125 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections and resolves when the requests in flight have finished. */
async function drainServer(server: Server): Promise<void> {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

/** Serves `app` and runs maintenance until the process receives SIGTERM or SIGINT. */
export async function startServer(app: RequestListener, dependencies: Dependencies): Promise<void> {
  const { config, database, logger } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(config.port, config.host), 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on PORT ${config.port}: ${error.message}`);
  });
  const stopMaintenance = startMaintenance(dependencies);

  const signal = new Promise(resolve => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  void signal.then(async () => {
    logger.info('Server stopping');
    await Promise.all([drainServer(server), stopMaintenance()]);
    await database.$client.end();
  });
  const { port } = server.address() as AddressInfo;
  logger.info({ host: config.host, port }, 'Server listening');
}
