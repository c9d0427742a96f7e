// Starts the dev server, the browser preview and Metro. When one of them exits, all of them stop.
import { spawn, type ChildProcess } from 'node:child_process';
import { startDevServer } from './startDevServer';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5173';
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

function stopTogether(processes: ChildProcess[]) {
  function stopAll() {
    processes.forEach(child => child.kill());
  }
  process.on('SIGINT', stopAll);
  process.on('SIGTERM', stopAll);
  for (const child of processes) {
    child.on('exit', exitCode => {
      process.exitCode ??= exitCode ?? 0;
      stopAll();
    });
  }
}

async function startDevelopment() {
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const { serverProcess, baseUrl } = await startDevServer({ PREVIEW_URL: previewUrl }, [
    'ignore',
    'inherit',
    'inherit',
  ]);
  const previewProcess = spawn('vite', ['--port', PREVIEW_PORT, '--logLevel', 'warn'], {
    env: { ...process.env, VITE_API_BASE_URL: baseUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  // Metro gets the keyboard, for its reload and debugger shortcuts.
  const metroProcess = spawn('react-native', ['start', '--port', METRO_PORT], { stdio: 'inherit' });
  stopTogether([serverProcess, previewProcess, metroProcess]);

  console.log(`
  Browser preview  ${previewUrl}
  API              ${baseUrl}
  Metro            http://localhost:${METRO_PORT}
`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
