import { promisify } from 'node:util';
import { Router, type Request, type Response } from 'express';
import type { z } from 'zod';
import { authenticateRequest } from '../auth/authentication.js';
import type { Dependencies } from '../dependencies.js';
import { JSON_BODY } from './bodyFormats.js';
import { getFieldErrors } from './fieldErrors.js';
import { ProblemError } from './problems.js';
import { getClientNetwork } from './rateLimiter.js';
import { SerializedJson, type Route } from './route.js';

const MAX_FIELD_ERROR_COUNT = 50;

function validateInput(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) {
    const errors = getFieldErrors(result.error).slice(0, MAX_FIELD_ERROR_COUNT);
    throw new ProblemError('validation_failed', { errors });
  }
  return result?.data;
}

async function readInput(route: Route, request: Request, response: Response) {
  const params = validateInput(route.params, request.params);
  const query = validateInput(route.query, request.query);
  if (route.body) {
    const { mediaType, parse } = route.bodyFormat ?? JSON_BODY;
    if (!request.is(mediaType)) {
      throw new ProblemError('unsupported_media_type', { detail: `Expected ${mediaType}` });
    }
    await promisify(parse)(request, response);
  }
  return { params, query, body: validateInput(route.body, request.body), request, response };
}

/** Authentication and rate limiting come first, so that a refused request's body is never parsed. */
async function runRoute(
  route: Route,
  request: Request,
  response: Response,
  dependencies: Dependencies,
): Promise<unknown> {
  if (route.access === 'public') {
    if (route.rateLimit) {
      await dependencies.rateLimiter.consume(route.rateLimit, getClientNetwork(request));
    }
    return route.handle(await readInput(route, request, response), dependencies);
  }
  const session = await authenticateRequest(dependencies, request);
  if (route.rateLimit) {
    await dependencies.rateLimiter.consume(route.rateLimit, session.userId);
  }
  return route.handle({ ...(await readInput(route, request, response)), ...session }, dependencies);
}

function isSuccessProblem(route: Route, error: unknown): boolean {
  return error instanceof ProblemError && error.code === route.successProblem;
}

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, async (request, response) => {
      response.status(route.response.status);
      const result = await runRoute(route, request, response, dependencies).catch(
        (error: unknown) => {
          if (!isSuccessProblem(route, error)) {
            throw error;
          }
        },
      );
      if (!response.headersSent) {
        const body = result instanceof SerializedJson ? result.text : result;
        response.type(route.response.mediaType ?? JSON_BODY.mediaType).send(body);
      }
    });
  }
  return router;
}
