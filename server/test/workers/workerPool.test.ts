import { expect, it } from 'vitest';
import { runInWorker } from '../../src/workers/workerPool.js';
import { addSkill, createMessages, ENGLISH, NOW } from '../assistant/support/fixtures.js';

it('fails as a timeout, which is refunded, when the turn is aborted during a review', async () => {
  const controller = new AbortController();
  const request = { cv: ENGLISH.cv, messages: createMessages('I know Go') };

  const review = runInWorker(
    'reviewReply',
    { request, operations: [addSkill('Go')], now: NOW },
    controller.signal,
  );
  controller.abort();

  await expect(review).rejects.toMatchObject({ name: 'ModelError', kind: 'timeout' });
});
