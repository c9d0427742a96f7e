import { spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { findFreePort } from '../../dev/freePort.js';
import { loadConfig } from '../../src/config.js';
import { applyMigrations } from '../../src/db/migrations.js';
import { listTables, lockTable, waitUntilBlocked } from '../support/databaseProbes.js';
import { runConcurrently, startRequest } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/testUser.js';

const server = useTestServer();

const APPLE_PRIVATE_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export({ type: 'pkcs8', format: 'pem' })
  .toString();

function createEnvironment(overrides = {}) {
  return {
    DATABASE_URL: server.databaseUrl,
    HOST: '127.0.0.1',
    PUBLIC_BASE_URL: 'https://sayfa.example',
    SECRET_KEY: server.dependencies.config.secretKey,
    APPLE_TEAM_ID: 'team',
    APPLE_SERVICES_ID: 'services',
    APPLE_KEY_ID: 'key',
    APPLE_PRIVATE_KEY,
    GOOGLE_CLIENT_ID: 'client',
    GOOGLE_CLIENT_SECRET: 'secret',
    ...overrides,
  };
}

function spawnServer(overrides = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: createEnvironment(overrides),
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  return {
    child,
    output,
    exitCode: once(child, 'close').then(([exitCode]) => exitCode),
    waitForLog: (text: string) => vi.waitUntil(() => output.stdout.includes(text), 50_000),
  };
}

async function startProductionServer() {
  const port = await findFreePort();
  const serverProcess = spawnServer({ PORT: String(port) });
  await serverProcess.waitForLog('Server listening');
  const baseUrl = `http://127.0.0.1:${port}`;
  const user = await server.signIn();
  return { ...serverProcess, baseUrl, user: createTestUser(baseUrl, user, user.subject) };
}

describe('configuration', () => {
  it('names every missing or invalid variable, and no value', () => {
    const environment = createEnvironment({
      SECRET_KEY: 'too-short',
      APPLE_PRIVATE_KEY: 'not-a-key',
      GOOGLE_CLIENT_ID: '',
    });

    expect(() => loadConfig(environment)).toThrow(
      /^(?!.*(too-short|not-a-key)).*SECRET_KEY.*APPLE_PRIVATE_KEY.*GOOGLE_CLIENT_ID \(required\)$/,
    );
  });

  it('has no default model', () => {
    expect(loadConfig(createEnvironment()).model).toBeNull();
  });

  it('requires MODEL_NAME with MODEL_BASE_URL', () => {
    const environment = createEnvironment({ MODEL_BASE_URL: 'https://model.example/v1' });

    expect(() => loadConfig(environment)).toThrow('MODEL_NAME');
  });

  it('accepts a private key written on one line', () => {
    const environment = createEnvironment({
      APPLE_PRIVATE_KEY: APPLE_PRIVATE_KEY.replaceAll('\n', '\\n'),
    });

    expect(loadConfig(environment).apple.privateKey.asymmetricKeyType).toBe('ec');
  });
});

describe('the process', () => {
  it('exits with one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const databaseUrl = `postgres://sayfa:password@127.0.0.1:${await findFreePort()}/sayfa`;

    const { exitCode, output } = spawnServer({ DATABASE_URL: databaseUrl });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(/^(?!.*password).*DATABASE_URL\n$/);
  });

  it('has no fake store and no dev route', async () => {
    const { baseUrl, user } = await startProductionServer();

    await supertest(baseUrl).get('/dev/identity/google/jwks').expect(404);
    expect((await user.getAccount()).isBillingAvailable).toBe(false);
  });

  it('finishes a request in flight before it exits on SIGTERM', async () => {
    const { child, exitCode, user, waitForLog } = await startProductionServer();
    const releaseLock = await lockTable(server, 'cvs');
    const save = startRequest(user.saveCv());
    await waitUntilBlocked(server, 1);

    child.kill('SIGTERM');
    await waitForLog('Server stopping');
    await releaseLock();

    expect((await save).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

it('imports nothing from dev/ in src/', async () => {
  const filePaths = (await readdir('src', { recursive: true })).filter(name =>
    name.endsWith('.ts'),
  );

  const sources = await Promise.all(filePaths.map(filePath => readFile(`src/${filePath}`, 'utf8')));

  expect(filePaths.filter((_, index) => /['"][./]+\/dev\//.test(sources[index]))).toEqual([]);
});

it('applies the migrations once when instances deploy at the same time', async () => {
  await server.query('drop schema public, drizzle cascade; create schema public');

  await runConcurrently(3, () => applyMigrations(server.databaseUrl));

  expect(await listTables(server)).toContain('users');
});
