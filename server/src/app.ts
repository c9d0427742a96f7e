import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ProblemError } from './http/problems.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouter } from './http/router.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  // The deletion page echoes no request text, so compression cannot reveal its CSRF token (BREACH).
  app.use(compression());
  app.use(
    helmet({
      // The pages load no subresources, so there is nothing to upgrade.
      contentSecurityPolicy: {
        directives: { scriptSrc: ["'none'"], upgradeInsecureRequests: null },
      },
      // It would detach a client that runs the sign-in redirects in a popup.
      crossOriginOpenerPolicy: false,
    }),
  );
  app.use((_request, response, next) => {
    // A phone's HTTP cache would keep CVs and photos after sign-out or deletion.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(routes, dependencies));
  app.use(() => {
    throw new ProblemError('route_not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
