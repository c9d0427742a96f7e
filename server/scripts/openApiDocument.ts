import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { cvContentSchema } from '../src/cvs/cvSchemas.js';
import { JSON_BODY } from '../src/http/bodyFormats.js';
import {
  PROBLEM_MEDIA_TYPE,
  PROBLEM_TYPES,
  problemSchema,
  type ProblemCode,
} from '../src/http/problems.js';
import type { Route } from '../src/http/route.js';
import { LIMITS } from '../src/limits.js';
import { routes } from '../src/routes.js';

function getProblemCodes(route: Route): ProblemCode[] {
  const codes = [...(route.problems ?? [])];
  if (route.params ?? route.query ?? route.body) {
    codes.push('validation_failed', 'malformed_request');
  }
  if (route.body) {
    codes.push('body_too_large', 'unsupported_media_type');
  }
  if (route.access === 'user') {
    codes.push('session_invalid', 'account_deleted');
  }
  if (route.rateLimit) {
    codes.push('rate_limited');
  }
  codes.push('internal_error', 'database_unavailable');
  return codes.filter(code => code !== route.successProblem);
}

function createProblemResponses(route: Route): Record<number, ResponseConfig> {
  const codes = getProblemCodes(route);
  const responses: Record<number, ResponseConfig> = {};
  for (const status of new Set(codes.map(code => PROBLEM_TYPES[code].status))) {
    responses[status] = {
      description: codes.filter(code => PROBLEM_TYPES[code].status === status).join(', '),
      content: { [PROBLEM_MEDIA_TYPE]: { schema: problemSchema } },
    };
  }
  return responses;
}

function createRouteConfig(route: Route): RouteConfig {
  const { method, path, operationId, summary, params, query, body } = route;
  const { status, description, schema, mediaType = JSON_BODY.mediaType } = route.response;
  const bodyMediaType = (route.bodyFormat ?? JSON_BODY).mediaType;
  return {
    method,
    path,
    operationId,
    summary,
    security: route.access === 'user' ? [{ accessToken: [] }] : [],
    request: {
      params,
      query,
      body: body && { required: true, content: { [bodyMediaType]: { schema: body } } },
    },
    responses: {
      [status]: { description, content: schema && { [mediaType]: { schema } } },
      ...createProblemResponses(route),
    },
  };
}

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath(createRouteConfig(route));
  }
  // The app's draft type is CvContent, which routes only extend.
  return new OpenApiGeneratorV31([...registry.definitions, cvContentSchema]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Sayfa API', version: '1.0.0' },
    'x-limits': LIMITS,
  });
}
