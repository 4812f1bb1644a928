import {
  ACCESS_CODE_HEADER,
  idSchema,
  normalizeCode,
  slugSchema,
} from '@dayline/core';
import { Router, type Request, type Response } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { ServerDependencies } from '../dependencies';
import { identifyCaller } from '../services/access';
import type { RequestContext } from '../services/context';
import { consumeRateLimit } from '../services/rate-limit';
import { Creation, FileContent } from '../services/results';
import { readRouteInput } from './route-input';
import type { Route } from './route';

export function createRouter(
  routes: Route[],
  dependencies: ServerDependencies,
): Router {
  const requestLimiter = new RateLimiterMemory({
    keyPrefix: 'RATE_LIMIT_PER_MINUTE',
    points: dependencies.settings.rateLimitPerMinute,
    duration: 60,
  });

  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      const context = await createRequestContext(request, dependencies);
      await consumeRateLimit(
        requestLimiter,
        context.caller?.user.id ?? context.ipAddress,
      );
      const result = await route.execute(context, (contract) =>
        readRouteInput(contract, request, response),
      );
      sendResult(response, result);
    });
  }
  return router;
}

async function createRequestContext(
  request: Request,
  dependencies: ServerDependencies,
): Promise<RequestContext> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const shopId =
    idSchema.optional().safeParse(request.params.shopId).data ?? null;
  return {
    ...dependencies,
    ipAddress: request.ip ?? '',
    caller: token ? await identifyCaller(dependencies, token, shopId) : null,
    slug: slugSchema.optional().safeParse(request.params.slug).data ?? null,
    accessCode: normalizeCode(request.get(ACCESS_CODE_HEADER) ?? ''),
  };
}

function sendResult(response: Response, result: unknown): void {
  if (result instanceof FileContent) {
    response.set('Cache-Control', result.cacheControl);
    // Other origins may embed a file: with no cookies, they reach only public ones.
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    response.type(result.contentType).send(result.content);
    return;
  }
  response.set('Cache-Control', 'no-store');
  if (result instanceof Creation) {
    response.status(result.isRepeat ? 200 : 201).json(result.entity);
  } else if (result === undefined) {
    response.status(204).end();
  } else {
    response.json(result);
  }
}
