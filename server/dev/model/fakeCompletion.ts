import type { Response } from 'express';

export const FAKE_FAILURES = [
  'refusal',
  'truncated',
  'malformed',
  'upstream',
  'overloaded',
  'stall',
] as const;

export type FakeReply = { json: unknown } | { failure: (typeof FAKE_FAILURES)[number] };

function sendChoice(response: Response, message: object, finishReason = 'stop'): void {
  response.json({
    id: 'chatcmpl-fake',
    object: 'chat.completion',
    created: 0,
    model: 'fake',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } },
    ],
  });
}

/** Sends `reply` as an OpenAI-compatible server would. */
export function sendFakeReply(response: Response, reply: FakeReply): void {
  if ('json' in reply) {
    sendChoice(response, { content: JSON.stringify(reply.json) });
    return;
  }
  switch (reply.failure) {
    case 'refusal':
      sendChoice(response, { content: null, refusal: 'I cannot help with that.' });
      break;
    case 'truncated':
      sendChoice(response, { content: '{"reply":{"operations":[' }, 'length');
      break;
    case 'malformed':
      sendChoice(response, { content: 'Sure! Here is your CV.' });
      break;
    case 'upstream':
      response.status(500).json({ error: { message: 'The model crashed', type: 'server_error' } });
      break;
    case 'overloaded':
      response.status(429).json({ error: { message: 'Too many requests', type: 'rate_limit' } });
      break;
    case 'stall':
      // The headers arrive and the body never ends.
      response.type('json').write('{');
      break;
  }
}
