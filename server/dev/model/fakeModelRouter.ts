import express, { type Router } from 'express';
import { z } from 'zod';
import { createAssistantReply } from './assistantReply.js';
import { sendFakeReply, type FakeReply } from './fakeCompletion.js';
import { createImportReply } from './importReply.js';

const completionRequestSchema = z.looseObject({
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
  response_format: z.looseObject({ json_schema: z.looseObject({ name: z.string() }) }),
});

type CompletionRequest = z.infer<typeof completionRequestSchema>;

function createCannedReply({ messages, response_format: format }: CompletionRequest): FakeReply {
  const userContent = messages.find(message => message.role === 'user')?.content ?? '';
  return format.json_schema.name === 'cv_import'
    ? { json: createImportReply(userContent) }
    : createAssistantReply(userContent);
}

/** An OpenAI-compatible `POST /chat/completions`. Tests pass their own `createReply`. */
export function createFakeModelRouter(createReply = createCannedReply): Router {
  return express
    .Router()
    .post('/chat/completions', express.json({ limit: '4mb' }), (request, response) => {
      sendFakeReply(response, createReply(completionRequestSchema.parse(request.body)));
    });
}
