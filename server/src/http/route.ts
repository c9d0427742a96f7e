import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { ProblemCode } from './problems.js';
import type { RateLimitName } from './rateLimiter.js';

export interface BodyFormat {
  mediaType: string;
  /** Middleware that fills `request.body`. It runs after authentication and rate limiting. */
  parse: RequestHandler;
}

export interface AuthenticatedSession {
  userId: string;
  sessionId: string;
}

/** A handler's result that is sent as it is. `text` must satisfy the route's response schema. */
export class SerializedJson {
  constructor(readonly text: string) {}
}

/** The part of a route that both validates requests and generates openapi.json. */
interface RouteContract<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/cvs/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  rateLimit?: RateLimitName;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** JSON unless given. */
  bodyFormat?: BodyFormat;
  /** The handler's result is sent this way, unless the handler changes the status or redirects. */
  response: { status: number; description: string; schema?: z.ZodType<Result>; mediaType?: string };
  /** The handler's own codes. Those of authentication, rate limits and validation are implied. */
  problems?: ProblemCode[];
  /** A problem that means the work is already done, and so gets the success status. */
  successProblem?: ProblemCode;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<Params, Query, Body, Result, Session = unknown> extends RouteContract<
  Params,
  Query,
  Body,
  Result
> {
  handle(
    input: RouteInput<Params, Query, Body> & Session,
    dependencies: Dependencies,
  ): Promise<NoInfer<Result> | SerializedJson>;
}

export type Route =
  | ({ access: 'public' } & RouteDefinition<unknown, unknown, unknown, unknown>)
  | ({ access: 'user' } & RouteDefinition<
      unknown,
      unknown,
      unknown,
      unknown,
      AuthenticatedSession
    >);

export function definePublicRoute<Params, Query, Body, Result = void>(
  route: RouteDefinition<Params, Query, Body, Result>,
): Route {
  return { access: 'public', ...route };
}

/** A route that requires `Authorization: Bearer <accessToken>`. */
export function defineUserRoute<Params, Query, Body, Result = void>(
  route: RouteDefinition<Params, Query, Body, Result, AuthenticatedSession>,
): Route {
  return { access: 'user', ...route };
}
