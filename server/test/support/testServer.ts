import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from '../../dev/databases.js';
import { loadDevConfig } from '../../dev/devConfig.js';
import { createFakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { createFakeIdentity } from '../../dev/identity/fakeIdentity.js';
import { createApp } from '../../src/app.js';
import type { Config } from '../../src/config.js';
import { runWithConnection } from '../../src/db/connection.js';
import { createDependencies, type Dependencies } from '../../src/dependencies.js';
import { createPdfParser } from '../../src/import/pdfParser.js';
import { createLogger } from '../../src/logger.js';
import { signInTestUser, type SignInOptions } from './testUser.js';
import { UNREACHED_TIMEOUT_MS } from './timeouts.js';

/** `config` is merged into the development configuration. */
type Overrides = Partial<Omit<Dependencies, 'config'>> & { config?: Partial<Config> };

/** The server's time at the start of each test. */
const START_TIME = new Date('2026-10-15T12:00:00Z');

function createFakeClock() {
  let time = START_TIME.getTime();
  return {
    now: () => new Date(time),
    set: (date: Date | string) => void (time = new Date(date).getTime()),
    advance: (durationMs: number) => void (time += durationMs),
  };
}

/** Starts the real app on loopback with a database of its own, for the tests of one file. */
export function useTestServer(createOverrides: () => Overrides | Promise<Overrides> = () => ({})) {
  const databaseUrl = createTemporaryDatabaseUrl();
  const clock = createFakeClock();
  const logLines: string[] = [];
  let stopFirstInstance: (() => Promise<void>) | undefined;
  let sharedConfig: Config;
  let identity: Awaited<ReturnType<typeof createFakeIdentity>>;

  /** All instances share the first one's public address and keys, as behind a load balancer. */
  async function createInstance({ config, ...overrides }: Overrides) {
    // An idle timeout can close a connection just as `fetch` reuses it.
    const httpServer = createServer({ keepAliveTimeout: 0 });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
    sharedConfig ??= {
      ...loadDevConfig({ DATABASE_URL: databaseUrl, PUBLIC_BASE_URL: baseUrl }),
      databaseTimeouts: { connectionMs: UNREACHED_TIMEOUT_MS, statementMs: UNREACHED_TIMEOUT_MS },
    };
    identity ??= await createFakeIdentity(sharedConfig);

    const services = {
      identityProviders: identity.identityProviders,
      modelClient: null,
      purchaseVerifier: createFakePurchaseVerifier(),
    };
    const logger = createLogger('info', { write: line => logLines.push(line) });
    const dependencies = {
      ...createDependencies({ ...sharedConfig, ...config }, services, logger),
      clock,
      pdfParser: createPdfParser({ timeoutMs: UNREACHED_TIMEOUT_MS }),
      ...overrides,
    };
    httpServer.on('request', express().use(identity.router).use(createApp(dependencies)));

    async function stop(): Promise<void> {
      httpServer.close().closeAllConnections();
      await dependencies.database.$client.end();
    }
    const instance = {
      baseUrl,
      dependencies,
      identity,
      /** A client without a token. */
      api: supertest(baseUrl),
      signIn: (options?: SignInOptions) => signInTestUser(baseUrl, options),
    };
    return { instance, stop };
  }

  /** Starts another instance until the test ends, so that pools do not add up to `max_connections`. */
  async function startInstance(overrides: Overrides = {}) {
    const { instance, stop } = await createInstance(overrides);
    onTestFinished(stop);
    return instance;
  }

  async function query(text: string, values: unknown[] = []) {
    return (await runWithConnection(databaseUrl, client => client.query(text, values))).rows;
  }

  const server = { databaseUrl, clock, logLines, startInstance, query };

  beforeAll(async () => {
    await prepareDatabase(databaseUrl);
    const { instance, stop } = await createInstance(await createOverrides());
    Object.assign(server, instance);
    stopFirstInstance = stop;
  });
  beforeEach(() => {
    clock.set(START_TIME);
    logLines.length = 0;
  });
  afterAll(async () => {
    await stopFirstInstance?.();
    await dropDatabase(databaseUrl);
  });

  return server as typeof server & Awaited<ReturnType<typeof startInstance>>;
}
