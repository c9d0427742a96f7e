// Entry point of the child process: PDF bytes on stdin, an ExtractionResult as JSON on stdout.
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';

// V8's heap limit ignores ArrayBuffers, which hold inflated streams, and inflating blocks this
// thread. A second thread therefore enforces both limits, which then hold even if the server dies.
const WATCHDOG_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { maxResidentByteCount, timeoutMs } = workerData;
  function enforceLimits() {
    if (process.memoryUsage.rss() > maxResidentByteCount || process.uptime() * 1000 > timeoutMs) {
      process.kill(process.pid, 'SIGKILL');
    }
  }
  enforceLimits();
  setInterval(enforceLimits, 10);
  parentPort.postMessage('started');
`;

const [maxResidentByteCount, timeoutMs] = process.argv.slice(2).map(Number);
const workerData = { maxResidentByteCount, timeoutMs };
const watchdog = new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData });

// pdf.js logs with console.log, and stdout carries the result.
console.log = console.error;

// Parsing waits for the watchdog, which can start later than pdf.js on a busy machine.
const [{ extractText }] = await Promise.all([
  import('./extractText.js'),
  once(watchdog, 'message'),
]);
watchdog.unref();
const result = await extractText(new Uint8Array(await buffer(process.stdin)));
process.stdout.write(JSON.stringify(result), () => process.exit());
