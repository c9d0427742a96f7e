import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import supertest from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';
import { applyMigrations } from '../../src/db/migrations.js';
import { dropSchemas, lockTable, waitUntilBlocked } from '../support/databaseProbes.js';
import { createEnvironment } from '../support/productionEnvironment.js';
import { startRequest } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/testUser.js';
import { POLL_OPTIONS } from '../support/timeouts.js';

const server = useTestServer();

function spawnServer(overrides = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: createEnvironment({
      DATABASE_URL: server.databaseUrl,
      SECRET_KEY: server.dependencies.config.secretKey,
      PORT: '0',
      ...overrides,
    }),
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  return {
    child,
    output,
    exitCode: once(child, 'close').then(([exitCode]) => exitCode),
    waitForLog: (text: string) => vi.waitUntil(() => output.stdout.includes(text), POLL_OPTIONS),
  };
}

async function startProductionServer() {
  const serverProcess = spawnServer();
  await serverProcess.waitForLog('Server listening');
  const [, port] = /"port":(\d+)/.exec(serverProcess.output.stdout);
  const baseUrl = `http://127.0.0.1:${port}`;
  // The child process checks the token against the system clock.
  server.clock.set(new Date());
  const user = await server.signIn();
  return { ...serverProcess, baseUrl, user: createTestUser(baseUrl, user, user.subject) };
}

it('exits with one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const listener = createServer(socket => socket.resetAndDestroy());
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  const databaseUrl = `postgres://sayfa:password@127.0.0.1:${listener.address().port}/sayfa`;

  const { exitCode, output } = spawnServer({ DATABASE_URL: databaseUrl });

  expect(await exitCode).toBe(1);
  expect(output.stderr).toMatch(/^(?!.*password).*DATABASE_URL\n$/);
});

it('exits with one line that names the migrate command when the database is not migrated', async () => {
  await dropSchemas(server);
  onTestFinished(() => applyMigrations(server.databaseUrl));

  const { exitCode, output } = spawnServer();

  expect(await exitCode).toBe(1);
  expect(output.stderr).toMatch(/^.*npm run migrate.*\n$/);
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

it('imports nothing from dev/ in src/', async () => {
  const filePaths = (await readdir('src', { recursive: true })).filter(name =>
    name.endsWith('.ts'),
  );

  const sources = await Promise.all(filePaths.map(filePath => readFile(`src/${filePath}`, 'utf8')));

  expect(filePaths.filter((_, index) => /['"][./]+\/dev\//.test(sources[index]))).toEqual([]);
});
