import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const POLL_INTERVAL_MS = 200;

async function isHealthy(baseUrl: string): Promise<boolean> {
  const response = await fetch(`${baseUrl}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Runs server/dev/main.ts and resolves once it answers. `variables` extend the environment. */
export async function startDevServer(
  variables: Record<string, string>,
  stdio: StdioOptions,
): Promise<{ serverProcess: ChildProcess; baseUrl: string }> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  const env = { ...process.env, ...variables };
  const baseUrl = `http://${env.DEV_HOST || 'localhost'}:${env.PORT || 4000}`;
  if (await isHealthy(baseUrl)) {
    throw new Error(`A server already runs at ${baseUrl}. Stop it, or set PORT.`);
  }

  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio,
  });
  while (!(await isHealthy(baseUrl))) {
    if (serverProcess.exitCode !== null || serverProcess.signalCode !== null) {
      throw new Error('The dev server exited during startup.');
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { serverProcess, baseUrl };
}
