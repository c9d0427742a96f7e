import type { AssistantRequest } from './assistantSchemas.js';
import { collectEvidence } from './evidence.js';
import type { ModelOperation } from './modelReply.js';
import { reviewOperations, type Review } from './reviewOperations.js';

export interface ReviewTask {
  request: AssistantRequest;
  operations: ModelOperation[];
  now: Date;
}

/** The entry point of `reviewPool`'s threads. */
export function runReviewTask({ request, operations, now }: ReviewTask): Review {
  return reviewOperations(operations, request.cv, collectEvidence(request, now));
}
