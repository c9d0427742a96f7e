import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/**
 * Logs the route pattern and never the URL, headers or address: they carry OAuth codes, tokens and
 * ids that would outlive an account's deletion.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    response.set('X-Request-Id', requestId);
    response.once('close', () => {
      const route = request.route as { path: string } | undefined;
      logger.info(
        {
          requestId,
          method: request.method,
          route: route?.path,
          status: response.writableFinished ? response.statusCode : 'aborted',
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request finished',
      );
    });
    next();
  };
}
