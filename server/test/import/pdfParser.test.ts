import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createPdfParser } from '../../src/import/pdfParser.js';
import { UNREACHED_TIMEOUT_MS } from '../support/timeouts.js';
import { createTextPdf, CV_LINES } from './support/pdfBuilder.js';

function createParser(limits = {}) {
  return createPdfParser({ timeoutMs: UNREACHED_TIMEOUT_MS, ...limits });
}

describe('the parser process', () => {
  it('returns the text with its lines', async () => {
    expect(await createParser().parsePdf(await createTextPdf())).toBe(CV_LINES.join('\n'));
  });

  it('accepts bytes before the PDF header', async () => {
    const file = Buffer.concat([Buffer.from('\r\n\r\n'), await createTextPdf()]);

    expect(await createParser().parsePdf(file)).toBe(CV_LINES.join('\n'));
  });

  it('refuses a file that takes longer than timeoutMs', async () => {
    const parsing = createParser({ timeoutMs: 1 }).parsePdf(await createTextPdf());

    await expect(parsing).rejects.toMatchObject({ code: 'pdf_too_complex' });
  });

  it('refuses a file at once when the queue is full', async () => {
    const parser = createParser({ maxProcessCount: 1, maxQueueLength: 1 });
    const file = await createTextPdf();

    const results = await Promise.allSettled([1, 2, 3].map(() => parser.parsePdf(file)));

    expect(results.map(result => result.reason?.code)).toEqual([
      undefined,
      undefined,
      'import_busy',
    ]);
  });

  it('stops when the signal aborts', async () => {
    const controller = new AbortController();
    const parsing = createParser().parsePdf(await createTextPdf(), controller.signal);
    // The queue starts the process in a microtask.
    await setImmediate();

    controller.abort();

    await expect(parsing).rejects.toMatchObject({ code: 'import_busy' });
  });
});
