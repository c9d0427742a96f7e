import { once } from 'node:events';
import { createServer } from 'node:http';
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
  // An idle timeout can close a connection just as the model client reuses it.
  const server = createServer({ keepAliveTimeout: 0 }, express().use(router));
  await once(server.listen(0, '127.0.0.1'), 'listening');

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
