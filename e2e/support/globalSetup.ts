import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { startDevServer } from '../../scripts/startDevServer';
import { findFreePort } from '../../server/dev/freePort';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sayfa';

type Teardown = () => Promise<void>;

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

/** The dev server creates and migrates the database. */
async function startApi(port: number, previewUrl: string): Promise<Teardown> {
  const databaseName = `sayfa_e2e_${randomUUID().replaceAll('-', '')}`;
  const { serverProcess } = await startDevServer(
    {
      DATABASE_URL: getDatabaseUrl(databaseName),
      DEV_HOST: '',
      MODEL_BASE_URL: '',
      PORT: String(port),
      PREVIEW_URL: previewUrl,
    },
    ['ignore', 'ignore', 'inherit'],
  );
  const exit = once(serverProcess, 'exit');
  return async () => {
    serverProcess.kill();
    await exit;
    await dropDatabase(databaseName);
  };
}

/** A production build loads much faster than Vite's module-by-module dev server. */
async function startPreview(port: number, apiUrl: string): Promise<Teardown> {
  const { build, preview } = await import('vite');
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sayfa-preview-'));
  // No teardown runs when the setup fails.
  process.once('exit', () => rmSync(outputDirectory, { recursive: true }));
  const config = { logLevel: 'error', build: { outDir: outputDirectory }, preview: { port } };
  process.env.VITE_API_BASE_URL = apiUrl;
  await build(config);
  const server = await preview(config);
  return () => server.close();
}

export default async function startServers(): Promise<Teardown | undefined> {
  if (process.env.E2E_API_URL && process.env.E2E_PREVIEW_URL) {
    return;
  }
  const [apiPort, previewPort] = await Promise.all([findFreePort(), findFreePort()]);
  const apiUrl = (process.env.E2E_API_URL = `http://localhost:${apiPort}`);
  const previewUrl = (process.env.E2E_PREVIEW_URL = `http://localhost:${previewPort}`);

  const stopPreview = await startPreview(previewPort, apiUrl);
  const stopApi = await startApi(apiPort, previewUrl);
  return async () => {
    await stopPreview();
    await stopApi();
  };
}
