// Entry point of the child process: PDF bytes on stdin, an ExtractionResult as JSON on stdout.
import { buffer } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';

// V8's heap limit ignores ArrayBuffers, which hold inflated streams, and inflating blocks this
// thread. A second thread therefore enforces both limits, which then hold even if the server dies.
const WATCHDOG_SOURCE = `
  const { maxResidentByteCount, timeoutMs } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxResidentByteCount || process.uptime() * 1000 > timeoutMs) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, 10);
`;

const [maxResidentByteCount, timeoutMs] = process.argv.slice(2).map(Number);
const workerData = { maxResidentByteCount, timeoutMs };
new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData }).unref();

// pdf.js logs with console.log, and stdout carries the result.
console.log = console.error;

const { extractText } = await import('./extractText.js');
const result = await extractText(new Uint8Array(await buffer(process.stdin)));
process.stdout.write(JSON.stringify(result), () => process.exit());
