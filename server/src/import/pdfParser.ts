import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { ProblemError } from '../http/problems.js';
import type { ExtractionResult } from './extraction/types.js';

export interface PdfParser {
  /**
   * Resolves to the text in reading order, or rejects with the `ProblemError` of the refusal.
   * `signal` ends the wait for a process, or the process, with import_busy.
   */
  parsePdf(file: Buffer, signal?: AbortSignal): Promise<string>;
}

const DEFAULT_LIMITS = {
  timeoutMs: 15_000,
  maxResidentByteCount: 384 * 1024 * 1024,
  maxProcessCount: 2,
  maxQueueLength: 16,
};

type ParserLimits = typeof DEFAULT_LIMITS;

/** Readers accept the header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTE_COUNT = 1024;

// The child is a sibling module: JavaScript in the build, TypeScript when run from source.
const MODULE_EXTENSION = extname(import.meta.url);
// pdf.js loads before tsx, which would otherwise exceed the memory limit just by transforming it.
const SOURCE_PRELOADS = [
  'pdfjs-dist/legacy/build/pdf.mjs',
  'pdfjs-dist/legacy/build/pdf.worker.mjs',
  'tsx',
];
const LOADER_ARGUMENTS =
  MODULE_EXTENSION === '.ts' ? SOURCE_PRELOADS.map(name => `--import=${name}`) : [];
const CHILD_DIRECTORY = fileURLToPath(new URL('extraction', import.meta.url));
/**
 * Replaces the server's environment, which holds secrets. pdf.js imports @napi-rs/canvas, which
 * would otherwise read every font on the host.
 */
const CHILD_ENVIRONMENT = { DISABLE_SYSTEM_FONTS_LOAD: '1' };

export function createPdfParser(overrides: Partial<ParserLimits> = {}): PdfParser {
  const limits = { ...DEFAULT_LIMITS, ...overrides };
  const enqueue = pLimit(limits.maxProcessCount);
  return {
    async parsePdf(file, signal) {
      if (!file.subarray(0, HEADER_SEARCH_BYTE_COUNT).includes('%PDF-')) {
        throw new ProblemError('not_a_pdf');
      }
      if (
        enqueue.activeCount + enqueue.pendingCount >=
        limits.maxProcessCount + limits.maxQueueLength
      ) {
        throw new ProblemError('import_busy');
      }
      const result = await enqueue(() => runParserProcess(file, limits, signal)).catch(
        (error: unknown) => {
          throw signal?.aborted ? new ProblemError('import_busy') : error;
        },
      );
      if ('refusalCode' in result) {
        throw new ProblemError(result.refusalCode);
      }
      return result.text;
    },
  };
}

async function runParserProcess(
  file: Buffer,
  { maxResidentByteCount, timeoutMs }: ParserLimits,
  signal?: AbortSignal,
): Promise<ExtractionResult> {
  signal?.throwIfAborted();
  const child = spawn(
    process.execPath,
    [
      ...LOADER_ARGUMENTS,
      `parserProcess${MODULE_EXTENSION}`,
      `${maxResidentByteCount}`,
      `${timeoutMs}`,
    ],
    // stderr is ignored because pdf.js's warnings can quote the document.
    { cwd: CHILD_DIRECTORY, env: CHILD_ENVIRONMENT, stdio: ['pipe', 'pipe', 'ignore'], signal },
  );
  // A child that is killed early closes the pipe; its exit status reports the cause.
  child.stdin.on('error', () => {}).end(file);
  const [output] = await Promise.all([readText(child.stdout), once(child, 'close')]);

  if (child.signalCode !== null) {
    return { refusalCode: 'pdf_too_complex' };
  }
  if (child.exitCode !== 0) {
    throw new Error(`The PDF parser process exited with code ${child.exitCode}`);
  }
  return JSON.parse(output) as ExtractionResult;
}
