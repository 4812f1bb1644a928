import { ApiError, MAX_JSON_BODY_BYTES } from '@dayline/core';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerDependencies } from './dependencies';
import { createErrorHandler } from './http/error-handler';
import { createRouter } from './http/router';
import { createSiteRouter } from './http/site';
import { routes } from './routes';

export function createApp(dependencies: ServerDependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.settings.trustedProxyCount);
  app.set('etag', false);
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: { imgSrc: ["'self'", 'data:', 'blob:'] },
      },
    }),
  );
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  app.use(createRouter(routes, dependencies));
  app.use(createSiteRouter(dependencies));
  app.use(({ method, path }) => {
    throw new ApiError('not_found', `No route matches ${method} ${path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
