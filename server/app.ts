import { ApiError } from '@dayline/core';
import express, { type Express } from 'express';
import type { ServerDependencies } from './dependencies';
import { createErrorHandler } from './http/error-handler';
import { createRequestLogging } from './http/request-logging';
import { createRouter } from './http/router';
import { createAssetHandler, createSiteRouter } from './http/site';
import { routes } from './routes';
import { createSecurityHeaders } from './security-headers';

export function createApp(dependencies: ServerDependencies): Express {
  const { settings, siteDirectory, logger } = dependencies;
  const securityHeaders = createSecurityHeaders(settings.publicUrl);
  const app = express();
  // The default follows NODE_ENV, and puts a stack on Express's own error page.
  app.set('env', 'production');
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);
  app.set('x-powered-by', false);
  app.use(createRequestLogging(logger));
  app.use((_request, response, next) => {
    response.set(securityHeaders);
    next();
  });
  app.use(createRouter(routes, dependencies));
  app.use('/assets', createAssetHandler(siteDirectory));
  app.use(createSiteRouter(dependencies));
  app.use(({ method, path }) => {
    throw new ApiError('not_found', `No route matches ${method} ${path}`);
  });
  app.use(createErrorHandler());
  return app;
}
