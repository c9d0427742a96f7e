import { once } from 'node:events';
import express from 'express';
import { createFakeModelRouter } from '../../dev/model/fakeModelRouter.js';

/** Starts an OpenAI-compatible server that answers with the enqueued replies, then with errors. */
export async function startScriptedModel() {
  const replies = [];
  const requests = [];
  const router = createFakeModelRouter(request => {
    requests.push(request);
    return replies.shift() ?? { failure: 'upstream' };
  });
  const server = express().use(router).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    requests,
    enqueue(...nextReplies) {
      replies.push(...nextReplies);
    },
    reset() {
      replies.length = 0;
      requests.length = 0;
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
