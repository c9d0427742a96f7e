import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/databaseErrors.js';
import { renderErrorPage } from '../pages/errorPage.js';
import { getPreferredLanguage } from '../pages/layout.js';
import { PROBLEM_MEDIA_TYPE, ProblemError, type ProblemCode } from './problems.js';

/** The statuses that Express and its body parsers put on the errors that they raise. */
const CODES_BY_PARSER_STATUS = new Map<unknown, ProblemCode>([
  [400, 'malformed_request'],
  [413, 'body_too_large'],
  [415, 'unsupported_media_type'],
]);

function getProblemCode(error: unknown): ProblemCode {
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  return (
    CODES_BY_PARSER_STATUS.get(status) ??
    (isDatabaseUnavailable(error) ? 'database_unavailable' : 'internal_error')
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const { problem, retryAfterSeconds } =
      error instanceof ProblemError ? error : new ProblemError(getProblemCode(error));
    if (problem.status >= 500) {
      logger.error({ requestId: response.get('X-Request-Id'), error }, 'Request failed');
    }
    if (response.headersSent) {
      request.socket.destroy();
      return;
    }
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    if (problem.status === 401) {
      response.set('WWW-Authenticate', 'Bearer');
    }
    response.status(problem.status);
    if (request.accepts('json', 'html') === 'html') {
      response.type('html').send(renderErrorPage(problem.code, getPreferredLanguage(request)));
    } else {
      response.type(PROBLEM_MEDIA_TYPE).json(problem);
    }
  };
}
