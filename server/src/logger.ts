import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.js';
import { ProblemError } from './http/problems.js';
import { ModelError } from './llm/modelError.js';

/** Only the server's own messages are logged: those of drizzle, pg and parsers quote their input. */
function getSafeMessage(error: Error): string | undefined {
  if (error instanceof ProblemError) {
    return error.problem.detail;
  }
  return error instanceof ModelError ? error.message : undefined;
}

function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stackFrames = error.stack?.split('\n').slice(error.message.split('\n').length);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: getSafeMessage(error),
    stack: stackFrames?.map(frame => frame.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error under the key `error`, with a fixed message. */
export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
