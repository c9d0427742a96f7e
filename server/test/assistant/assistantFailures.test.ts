import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { POLL_OPTIONS } from '../support/timeouts.js';
import { addSkill } from './support/fixtures.js';
import {
  createOperationsReply,
  createQuestionReply,
  getUsedCount,
  postMessage,
  useModelServer,
} from './support/modelServer.js';

const { model, modelClient, server } = await useModelServer();
const MESSAGE = 'I know Elixir';
const QUESTION_REPLY = createQuestionReply('How long have you used it?');

let user;
beforeEach(async () => {
  user = await server.signIn();
});
afterEach(() => vi.useRealTimers());

function waitForModelRequest() {
  return vi.waitUntil(() => model.requests.length > 0, POLL_OPTIONS);
}

it.each([
  ['a refusal', { failure: 'refusal' }],
  ['a truncated reply', { failure: 'truncated' }],
  ['a reply that is not JSON', { failure: 'malformed' }],
  ['JSON of another shape', { json: { answer: 'yes' } }],
  ['an upstream 500', { failure: 'upstream' }],
  ['an upstream 429', { failure: 'overloaded' }],
])('answers model_failed and refunds the use after %s', async (_failure, reply) => {
  model.enqueue(reply);

  const { body } = await postMessage(user, MESSAGE).expect(502);

  expect(body.code).toBe('model_failed');
  expect(await getUsedCount(user)).toBe(0);
});

it('does not retry a failed model request', async () => {
  model.enqueue({ failure: 'upstream' }, QUESTION_REPLY);

  await postMessage(user, MESSAGE);

  expect(model.requests).toHaveLength(1);
});

it('refunds the use when the repair request fails', async () => {
  model.enqueue(createOperationsReply(addSkill('Rust')), { failure: 'upstream' });

  await postMessage(user, MESSAGE).expect(502);

  expect(await getUsedCount(user)).toBe(0);
});

it('answers model_timeout and refunds the use when the response body stalls', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  model.enqueue({ failure: 'stall' });
  const pendingResponse = postMessage(user, MESSAGE).then(response => response);
  await waitForModelRequest();

  vi.advanceTimersByTime(50_000);

  expect((await pendingResponse).body.code).toBe('model_timeout');
  expect(await getUsedCount(user)).toBe(0);
});

it('charges before the model answers and refunds when the client disconnects', async () => {
  model.enqueue({ failure: 'stall' });
  const request = postMessage(user, MESSAGE);
  request.end(() => {});
  await waitForModelRequest();
  expect(await getUsedCount(user)).toBe(1);

  request.abort();

  await expect.poll(() => getUsedCount(user), POLL_OPTIONS).toBe(0);
});

it('answers the eleventh message of a free user with 429 and no model call', async () => {
  for (let messageCount = 0; messageCount < 10; messageCount++) {
    model.enqueue(QUESTION_REPLY);
    await postMessage(user, MESSAGE).expect(200);
  }

  const { body } = await postMessage(user, MESSAGE).expect(429);

  expect(body.code).toBe('allowance_exhausted');
  expect(model.requests).toHaveLength(10);
});

it('answers model_unavailable and charges nothing when no model is configured', async () => {
  const instance = await server.startInstance({ modelClient: null });
  const instanceUser = await instance.signIn();

  const { body } = await postMessage(instanceUser, MESSAGE).expect(503);

  expect(body.code).toBe('model_unavailable');
  expect(await getUsedCount(instanceUser)).toBe(0);
});

it('counts a repair toward the daily cap and refunds the use at the cap', async () => {
  await server.query('DELETE FROM model_call_counters');
  const instance = await server.startInstance({ modelClient, config: { modelDailyCallLimit: 1 } });
  const instanceUser = await instance.signIn();
  model.enqueue(createOperationsReply(addSkill('Rust')), QUESTION_REPLY);

  await postMessage(instanceUser, MESSAGE).expect(503);

  expect(model.requests).toHaveLength(1);
  expect(await getUsedCount(instanceUser)).toBe(0);
});

it('logs the kind of a failure and none of the text', async () => {
  model.enqueue({ json: { reply: MESSAGE } });

  await postMessage(user, MESSAGE).expect(502);

  expect(server.logLines.join()).toContain('malformed');
  expect(server.logLines.join()).not.toContain('Elixir');
});
