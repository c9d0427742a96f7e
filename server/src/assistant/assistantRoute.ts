import { defineUserRoute } from '../http/route.js';
import { runModelTask } from '../llm/runModelTask.js';
import { assistantRequestSchema, assistantResponseSchema } from './assistantSchemas.js';
import { runTurn } from './runTurn.js';

/** Below the app's 60 s timeout, so that the app receives the error and the refund. */
const TURN_TIMEOUT_MS = 50_000;

export const assistantRoute = defineUserRoute({
  method: 'post',
  path: '/assistant',
  operationId: 'sendAssistantMessage',
  summary: 'Turn a message into changes to a CV, or into a question. Stores nothing.',
  rateLimit: 'model',
  body: assistantRequestSchema,
  response: {
    status: 200,
    description: 'Operations or a question',
    schema: assistantResponseSchema,
  },
  problems: ['allowance_exhausted', 'model_failed', 'model_unavailable', 'model_timeout'],
  async handle({ body, userId, response }, dependencies) {
    const { result, usage } = await runModelTask(
      dependencies,
      { userId, feature: 'assistant', timeoutMs: TURN_TIMEOUT_MS, response },
      (model, signal) => runTurn(body, { model, signal, now: dependencies.clock.now() }),
    );
    return { ...result, usage };
  },
});
