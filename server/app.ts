import { ApiError, MAX_JSON_BODY_BYTES } from '@dayline/core';
import express, { type Express } from 'express';
import type { ServerDependencies } from './dependencies';
import { createErrorHandler } from './http/error-handler';
import { createRouter } from './http/router';
import { createSecurityHeaders } from './http/security-headers';
import { createAssetHandler, createSiteRouter } from './http/site';
import { routes } from './routes';

export function createApp(dependencies: ServerDependencies): Express {
  const { settings, siteDirectory, logger } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);
  app.use(createSecurityHeaders(settings.publicUrl));
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  app.use(createRouter(routes, dependencies));
  app.use('/assets', createAssetHandler(siteDirectory));
  app.use(createSiteRouter(dependencies));
  app.use(({ method, path }) => {
    throw new ApiError('not_found', `No route matches ${method} ${path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
