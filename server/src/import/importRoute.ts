import { defineUserRoute } from '../http/route.js';
import { runModelTask } from '../llm/runModelTask.js';
import { runInWorker } from '../workers/workerPool.js';
import { createImportOperations } from './importOperations.js';
import { createImportMessages } from './importPrompt.js';
import { extractedCvSchema, importRequestSchema, importResultSchema } from './importSchemas.js';
import { UPLOAD_FORMAT } from './uploadFormat.js';

/** Shorter than the app's 120 s, so that the app receives the refunded failure. */
const TIMEOUT_MS = 100_000;

export const importRoute = defineUserRoute({
  method: 'post',
  path: '/import',
  operationId: 'importPdf',
  summary: 'Extract the contents of a CV from a PDF, which is not stored',
  rateLimit: 'model',
  body: importRequestSchema,
  bodyFormat: UPLOAD_FORMAT,
  response: { status: 200, description: 'What the PDF contains', schema: importResultSchema },
  problems: [
    'pdf_too_large',
    'not_a_pdf',
    'pdf_too_many_pages',
    'pdf_no_text',
    'pdf_password_protected',
    'pdf_corrupt',
    'pdf_too_complex',
    'import_busy',
    'allowance_exhausted',
    'model_failed',
    'model_unavailable',
    'model_timeout',
  ],
  async handle({ body, userId, response }, dependencies) {
    // Parsing is part of the task: a refusal is refunded, and one user can queue no more files
    // than the allowance has uses.
    const { result, usage } = await runModelTask(
      dependencies,
      { userId, feature: 'import', timeoutMs: TIMEOUT_MS, response },
      async (model, signal) => {
        const pdfText = await dependencies.pdfParser.parsePdf(body.file, signal);
        const extracted = await model.generateJson({
          schemaName: 'cv_import',
          schema: extractedCvSchema,
          messages: createImportMessages(pdfText, body.language),
          signal,
        });
        const { cv, droppedValueCount } = await runInWorker(
          'groundImport',
          { extracted, pdfText, now: dependencies.clock.now() },
          signal,
        );
        return { operations: createImportOperations(cv), droppedValueCount };
      },
    );
    return { ...result, usage };
  },
});
