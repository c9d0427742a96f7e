import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from '../../dev/databases.js';
import { loadDevConfig } from '../../dev/devConfig.js';
import { createFakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { createFakeIdentity } from '../../dev/identity/fakeIdentity.js';
import { createApp } from '../../src/app.js';
import type { Config } from '../../src/config.js';
import { runWithConnection } from '../../src/db/connection.js';
import { createDependencies, type Dependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { signInTestUser, type SignInOptions } from './testUser.js';

/** `config` is merged into the development configuration. */
type Overrides = Partial<Omit<Dependencies, 'config'>> & { config?: Partial<Config> };

function createFakeClock() {
  let time = Date.now();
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
  const stopFunctions: (() => Promise<void>)[] = [];
  let sharedConfig: Config;
  let identity: Awaited<ReturnType<typeof createFakeIdentity>>;

  /** All instances share the first one's public address and keys, as behind a load balancer. */
  async function startInstance({ config, ...overrides }: Overrides = {}) {
    const httpServer = createServer();
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
    sharedConfig ??= loadDevConfig({ DATABASE_URL: databaseUrl, PUBLIC_BASE_URL: baseUrl });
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
      ...overrides,
    };
    httpServer.on('request', express().use(identity.router).use(createApp(dependencies)));
    stopFunctions.push(async () => {
      httpServer.close().closeAllConnections();
      await dependencies.database.$client.end();
    });

    return {
      baseUrl,
      dependencies,
      identity,
      /** A client without a token. */
      api: supertest(baseUrl),
      signIn: (options?: SignInOptions) => signInTestUser(baseUrl, options),
    };
  }

  async function query(text: string, values: unknown[] = []) {
    return (await runWithConnection(databaseUrl, client => client.query(text, values))).rows;
  }

  const server = { databaseUrl, clock, logLines, startInstance, query };

  beforeAll(async () => {
    await prepareDatabase(databaseUrl);
    Object.assign(server, await startInstance(await createOverrides()));
  });
  beforeEach(() => {
    clock.set(new Date());
    logLines.length = 0;
  });
  afterAll(async () => {
    await Promise.all(stopFunctions.map(stop => stop()));
    await dropDatabase(databaseUrl);
  });

  return server as typeof server & Awaited<ReturnType<typeof startInstance>>;
}
