// The entry point of `workerPool`'s threads. Each exported function is a task.

import type { AssistantRequest } from '../assistant/assistantSchemas.js';
import { collectEvidence } from '../assistant/evidence.js';
import type { ModelOperation } from '../assistant/modelReply.js';
import { reviewOperations } from '../assistant/reviewOperations.js';
import { groundExtraction } from '../import/groundExtraction.js';
import type { ExtractedCv } from '../import/importSchemas.js';

interface ReviewInput {
  request: AssistantRequest;
  operations: ModelOperation[];
  now: Date;
}

interface ImportInput {
  extracted: ExtractedCv;
  pdfText: string;
  now: Date;
}

export function reviewReply({ request, operations, now }: ReviewInput) {
  return reviewOperations(operations, request.cv, collectEvidence(request, now));
}

export function groundImport({ extracted, pdfText, now }: ImportInput) {
  return groundExtraction(extracted, pdfText, now);
}
