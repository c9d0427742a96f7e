import OpenAI, { APIError } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';
import { ModelError } from './modelError.js';

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

interface ModelRequest<T> {
  schemaName: string;
  /** An object with every key required and no pattern, format or length: llama.cpp rejects those. */
  schema: z.ZodType<T>;
  messages: ModelMessage[];
  signal: AbortSignal;
}

export interface ModelClient {
  /** Rejects with a `ModelError`. */
  generateJson<T>(request: ModelRequest<T>): Promise<T>;
}

interface ModelSettings {
  baseUrl: string;
  name: string;
  apiKey?: string | undefined;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

function parseCompletion<T>(completion: unknown, schema: z.ZodType<T>): T {
  const [{ finish_reason: finishReason, message }] = completionSchema.parse(completion).choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new ModelError('refusal');
  }
  if (finishReason === 'length') {
    throw new ModelError('truncated');
  }
  return schema.parse(JSON.parse(message.content ?? ''));
}

function toModelError(error: unknown, signal: AbortSignal): ModelError {
  if (error instanceof ModelError) {
    return error;
  }
  if (signal.aborted) {
    return new ModelError('timeout');
  }
  if (error instanceof z.ZodError || error instanceof SyntaxError) {
    return new ModelError('malformed');
  }
  return new ModelError('upstream', error instanceof APIError ? Number(error.status) : undefined);
}

/** Creates a client for any server that speaks OpenAI's chat completions protocol. */
export function createModelClient({ baseUrl, name, apiKey }: ModelSettings): ModelClient {
  const client = new OpenAI({
    baseURL: baseUrl,
    // The library requires a key, and self-hosted servers ignore it.
    apiKey: apiKey ?? 'none',
    // A retry would be a model call that the daily limit does not count.
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async generateJson({ schemaName, schema, messages, signal }) {
      const responseFormat = zodResponseFormat(schema, schemaName);
      try {
        // Unlike the library's `timeout` option, `signal` also covers a stalled response body.
        const completion = await client.chat.completions.create(
          { model: name, messages, response_format: responseFormat },
          { signal },
        );
        return parseCompletion(completion, schema);
      } catch (error) {
        throw toModelError(error, signal);
      }
    },
  };
}
