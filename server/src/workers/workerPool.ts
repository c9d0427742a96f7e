import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { ModelError } from '../llm/modelError.js';
import type * as workerTasks from './workerTasks.js';

type Tasks = typeof workerTasks;

// The worker is a sibling module: JavaScript in the build, TypeScript when run from source.
const MODULE_EXTENSION = extname(import.meta.url);

/** On Node 20, `--import=tsx` registers the TypeScript loader in the main thread only. */
function getLoaderArgument(): string {
  const script = `import { register } from '${import.meta.resolve('tsx/esm/api')}'; register();`;
  return `--import=data:text/javascript,${encodeURIComponent(script)}`;
}

const pool = new Piscina<unknown, unknown>({
  filename: new URL(`workerTasks${MODULE_EXTENSION}`, import.meta.url).href,
  execArgv: MODULE_EXTENSION === '.ts' ? [getLoaderArgument()] : [],
  minThreads: 0,
  maxThreads: 2,
  // A new thread loads both dictionaries, so an idle one is kept.
  idleTimeout: Infinity,
});

/** Runs in a worker thread, because grounding a request at every limit would block the event loop. */
export async function runInWorker<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
  signal: AbortSignal,
): Promise<ReturnType<Tasks[Name]>> {
  try {
    return (await pool.run(input, { name, signal })) as ReturnType<Tasks[Name]>;
  } catch (error) {
    throw signal.aborted ? new ModelError('timeout') : error;
  }
}
