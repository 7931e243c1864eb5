import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from '../context';
import { ROUTES } from '../routes';
import { createErrorHandler } from './errorHandler';
import { createNotFoundError } from './errors';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.settings.trustProxy);
  app.disable('etag');

  app.use(helmet());
  app.use(compression());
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
