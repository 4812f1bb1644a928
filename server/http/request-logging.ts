import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';
import {
  finishRequestLog,
  REQUEST_ID_HEADER,
  startRequestLog,
} from '../logging/request-log';

export function createRequestLogging(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { requestId } = startRequestLog(request, logger);
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const route = getRoutePattern(request);
      const status = response.headersSent ? response.statusCode : null;
      // A monitor asks every few seconds, which would bury the other lines.
      if (route === '/health' && status === 200) return;
      finishRequestLog(request, { route, status });
    });
    next();
  };
}

/** Returns the pattern of the route, or the mount path of the middleware, that has `request`. */
export function getRoutePattern({ route, baseUrl }: Request): string | null {
  return route?.path ?? (baseUrl || null);
}
