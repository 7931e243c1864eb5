import compression from 'compression';
import express, { type Express } from 'express';
import type { Dependencies } from '../context';
import { ROUTES } from '../routes';
import { createErrorHandler } from './errorHandler';
import { createNotFoundError } from './errors';
import { setSecurityHeaders } from './securityHeaders';

/** Below the size of a sync with no change, which each device receives every minute. */
const MIN_COMPRESSED_BYTES = 512;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.settings.trustProxy);
  app.disable('etag');

  app.use(setSecurityHeaders);
  app.use(compression({ threshold: MIN_COMPRESSED_BYTES }));
  app.use((_request, response, next) => {
    // A shared tablet's HTTP cache must not keep a signed-out user's data.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  for (const route of ROUTES) {
    app[route.method](route.path, (request, response) =>
      route.execute(dependencies, request, response),
    );
  }
  app.use(({ method, path }) => {
    throw createNotFoundError('Route', `${method} ${path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
