import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { createFullCv } from '../support/cvFixtures.js';
import { lockTable, waitUntilBlocked } from '../support/databaseProbes.js';
import { expectProblem, runConcurrently, startRequest } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';
import { UNREACHED_TIMEOUT_MS } from '../support/timeouts.js';

const server = useTestServer();

/**
 * A TCP proxy to PostgreSQL. Stopping it drops every connection and resets new ones. It keeps
 * listening, because another process could take a released port.
 */
async function startDatabaseProxy(databasePoolSize = 3) {
  const target = new URL(server.databaseUrl);
  const sockets = new Set<Socket>();
  const interception = { pattern: null as RegExp | null, handle: (_client: Socket) => {} };
  let isStopped = false;
  const tcpServer = createServer(client => {
    if (isStopped) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => undefined);
      socket.on('close', () => [client, upstream].forEach(end => end.destroy()));
    }
    client.on('data', chunk => {
      if (interception.pattern?.test(String(chunk))) {
        upstream.unpipe(client);
        interception.handle(client);
      }
    });
    client.pipe(upstream).pipe(client);
  });
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = tcpServer.address();

  function stop(): void {
    isStopped = true;
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(() => {
    stop();
    tcpServer.close();
  });

  function restart(): void {
    isStopped = false;
  }

  /** Withholds PostgreSQL's answers on each connection that sends `pattern`, and calls `handle`. */
  function intercept(pattern: RegExp | null, handle = interception.handle): void {
    Object.assign(interception, { pattern, handle });
  }

  const databaseUrl = Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href;
  const instance = await server.startInstance({ config: { databaseUrl, databasePoolSize } });
  return { instance, intercept, stop, restart };
}

it('answers 503, on the health route too, while PostgreSQL is down', async () => {
  const proxy = await startDatabaseProxy();
  const user = await proxy.instance.signIn();

  proxy.stop();

  expectProblem(await user.saveCv(), 503, 'database_unavailable');
  expectProblem(await user.refresh(), 503, 'database_unavailable');
  expectProblem(await proxy.instance.api.get('/health'), 503, 'database_unavailable');
});

it('recovers by itself after PostgreSQL restarts', async () => {
  const proxy = await startDatabaseProxy();
  const user = await proxy.instance.signIn();
  proxy.stop();
  await runConcurrently(5, () => user.saveCv());

  proxy.restart();

  expect((await user.saveCv()).status).toBe(200);
});

it('prepares the list statement again after PostgreSQL restarts', async () => {
  const proxy = await startDatabaseProxy(1);
  const user = await proxy.instance.signIn();
  await user.listCvs();
  proxy.stop();
  await user.get('/cvs').expect(503);

  proxy.restart();

  expect(await user.listCvs()).toEqual([]);
});

it('rolls back a save whose connection PostgreSQL terminates, and accepts the retry', async () => {
  const user = await server.signIn();
  const releaseLock = await lockTable(server, 'link_items');
  const save = startRequest(user.saveCv(createFullCv('interrupted')));
  await waitUntilBlocked(server, 1);

  await server.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);

  expectProblem(await save, 503, 'database_unavailable');
  await releaseLock();
  const { body: cv } = await user.saveCv(createFullCv('retried'));
  expect(await user.listCvs()).toEqual([cv]);
});

it('does not lose pool connections that break at BEGIN', async () => {
  const proxy = await startDatabaseProxy();
  const user = await proxy.instance.signIn();
  proxy.intercept(/begin/, client => client.destroy());
  await runConcurrently(6, () => user.saveCv());

  proxy.intercept(null);

  expect((await user.saveCv()).status).toBe(200);
});

describe.each([
  ['outside a transaction', /from "sessions"/],
  ['in a transaction', /insert into "cvs"/],
])('a connection that stops answering %s, as after a failover', (_name, statementPattern) => {
  async function saveOnStalledConnection() {
    const proxy = await startDatabaseProxy(1);
    const user = await proxy.instance.signIn();
    const stall = new Promise(resolve => proxy.intercept(statementPattern, resolve));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const save = startRequest(user.saveCv());
    await stall;
    // In a transaction, the rollback times out after the statement does.
    await vi.advanceTimersByTimeAsync(2 * UNREACHED_TIMEOUT_MS + MINUTE_MS);
    vi.useRealTimers();
    proxy.intercept(null);
    return { user, response: await save };
  }

  it('times out with 503', async () => {
    const { response } = await saveOnStalledConnection();

    expectProblem(response, 503, 'database_unavailable');
  });

  it('leaves the pool', async () => {
    const { user } = await saveOnStalledConnection();

    expect((await user.saveCv()).status).toBe(200);
  });
});
