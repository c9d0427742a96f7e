import { afterAll, beforeEach } from 'vitest';
import { createModelClient } from '../../../src/llm/modelClient.js';
import { createCv } from '../../support/cvFixtures.js';
import { startScriptedModel } from '../../support/scriptedModel.js';
import { useTestServer } from '../../support/testServer.js';
import { createMessages } from './fixtures.js';

/** The real app and the real model client, in front of a scripted model. */
export async function useModelServer() {
  const model = await startScriptedModel();
  const modelClient = createModelClient({ baseUrl: model.baseUrl, name: 'test-model' });
  beforeEach(() => model.reset());
  afterAll(() => model.close());
  return { model, modelClient, server: useTestServer(() => ({ modelClient })) };
}

export function createOperationsReply(...operations) {
  return { json: { reply: { operations } } };
}

export function createQuestionReply(question: string) {
  return { json: { reply: { question } } };
}

export function postMessage(user, texts, cvFields = {}) {
  return user.post('/assistant').send({ cv: createCv(cvFields), messages: createMessages(texts) });
}

export async function getUsedCount(user) {
  return (await user.getAccount()).usage.assistantUsed;
}
