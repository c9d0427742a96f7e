import express, { Router } from 'express';
import { z } from 'zod';
import { FAKE_MODEL_PATH } from './devConfig.js';

const MAX_RECORDED_REQUEST_COUNT = 1000;

const querySchema = z.object({ text: z.string().default('') });

/** Counts by content, so that tests which run in parallel each see only their own model calls. */
export function createModelRequestRecorder(): Router {
  let requestBodies: string[] = [];
  const router = Router();
  router.use(FAKE_MODEL_PATH, express.json({ limit: '10mb' }), (request, _response, next) => {
    const body = JSON.stringify(request.body ?? null);
    requestBodies = [...requestBodies, body].slice(-MAX_RECORDED_REQUEST_COUNT);
    next();
  });
  router.get('/dev/model/requests', (request, response) => {
    const { text } = querySchema.parse(request.query);
    response.json({ count: requestBodies.filter(body => body.includes(text)).length });
  });
  return router;
}
