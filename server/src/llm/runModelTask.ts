import type { Response } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problems.js';
import { runWithAllowance } from '../usage/allowances.js';
import { chargeModelCall } from '../usage/modelCallCap.js';
import type { Feature, Usage } from '../usage/usageSchemas.js';
import type { ModelClient } from './modelClient.js';
import { ModelError } from './modelError.js';

interface ModelTaskOptions {
  userId: string;
  feature: Feature;
  /** One deadline for all model calls of the task. */
  timeoutMs: number;
  /** The task is aborted when this response's connection closes. */
  response: Response;
}

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return response.closed ? AbortSignal.abort() : controller.signal;
}

/**
 * Charges one use of `feature` and runs `task`. The use is refunded when `task` throws, the deadline
 * passes or the client disconnects. Each call through `model` counts toward the daily cap.
 */
export async function runModelTask<Result>(
  dependencies: Dependencies,
  { userId, feature, timeoutMs, response }: ModelTaskOptions,
  task: (model: ModelClient, signal: AbortSignal) => Promise<Result>,
): Promise<{ result: Result; usage: Usage }> {
  const { modelClient } = dependencies;
  if (modelClient === null) {
    throw new ProblemError('model_unavailable');
  }
  const cappedModel: ModelClient = {
    async generateJson(request) {
      await chargeModelCall(dependencies);
      return modelClient.generateJson(request);
    },
  };

  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  const signal = AbortSignal.any([deadline.signal, createDisconnectSignal(response)]);
  try {
    return await runWithAllowance(dependencies, { userId, feature }, () =>
      task(cappedModel, signal),
    );
  } catch (error) {
    if (error instanceof ModelError) {
      const code = error.kind === 'timeout' ? 'model_timeout' : 'model_failed';
      throw new ProblemError(code, { cause: error });
    }
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
