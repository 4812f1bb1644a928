import {
  ACCESS_CODE_HEADER,
  idSchema,
  normalizeCode,
  slugSchema,
} from '@dayline/core';
import type { Request } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { ServerDependencies } from '../dependencies';
import { identifyCaller } from '../services/access';
import type { RequestContext } from '../services/context';
import { consumeRateLimit } from '../services/rate-limit';

/** Identifies the caller of `request` and counts it toward their rate limit. */
export type ContextLoader = (request: Request) => Promise<RequestContext>;

export function createContextLoader(
  dependencies: ServerDependencies,
): ContextLoader {
  const requestLimiter = new RateLimiterMemory({
    keyPrefix: 'RATE_LIMIT_PER_MINUTE',
    points: dependencies.settings.rateLimitPerMinute,
    duration: 60,
  });
  return async (request) => {
    const context = await createRequestContext(request, dependencies);
    await consumeRateLimit(
      requestLimiter,
      context.caller?.user.id ?? context.ipAddress,
    );
    return context;
  };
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
    shopId,
    slug: slugSchema.optional().safeParse(request.params.slug).data ?? null,
    accessCode: normalizeCode(request.get(ACCESS_CODE_HEADER) ?? ''),
  };
}
