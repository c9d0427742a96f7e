import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { cvContentSchema } from '../src/cvs/cvSchemas.js';
import {
  PROBLEM_MEDIA_TYPE,
  PROBLEM_TYPES,
  problemSchema,
  type ProblemCode,
} from '../src/http/problems.js';
import type { Route } from '../src/http/route.js';
import { LIMITS } from '../src/limits.js';
import { routes } from '../src/routes.js';
import * as A from '../src/account/accountSchemas.js';
import * as B from '../src/auth/authSchemas.js';
import * as C from '../src/cvs/cvSchemas.js';
import * as D from '../src/entitlements/entitlementSchemas.js';

const JSON_MEDIA_TYPE = 'application/json';

function getProblemCodes(route: Route): ProblemCode[] {
  const codes = [...(route.problems ?? [])];
  if (route.params ?? route.query ?? route.body) {
    codes.push('validation_failed', 'malformed_request');
  }
  if (route.body) {
    codes.push('body_too_large', 'unsupported_media_type');
  }
  if (route.access === 'user') {
    codes.push('session_invalid');
  }
  if (route.access === 'user' && !route.isDeletedAccountAllowed) {
    codes.push('account_deleted');
  }
  if (route.rateLimit) {
    codes.push('rate_limited');
  }
  return [...codes, 'internal_error', 'database_unavailable'];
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
  const { status, description, schema, mediaType = JSON_MEDIA_TYPE } = route.response;
  const bodyMediaType = route.bodyFormat?.mediaType ?? JSON_MEDIA_TYPE;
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
  return new OpenApiGeneratorV31([
    ...registry.definitions,
    cvContentSchema,
    problemSchema,
    A.accountSchema,
    A.updateAccountRequestSchema,
    B.sessionSchema,
    B.createSessionRequestSchema,
    B.refreshSessionRequestSchema,
    C.cvListSchema,
    C.saveCvRequestSchema,
    D.purchaseRequestSchema,
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Sayfa API', version: '1.0.0' },
    'x-limits': LIMITS,
  });
}
