import {
  ACCESS_CODE_HEADER,
  idSchema,
  normalizeCode,
  slugSchema,
} from '@dayline/core';
import type { Request } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getRequestLog } from '../logging/request-log';
import { identifyCaller } from '../services/access';
import type { RequestContext } from '../services/context';
import { consumeRateLimit } from '../services/rate-limit';

/** Identifies the caller of `request` and counts it toward their rate limit. */
export async function admitRequest(
  request: Request,
  dependencies: ServerDependencies,
): Promise<RequestContext> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const shopId =
    idSchema.optional().safeParse(request.params.shopId).data ?? null;
  const ipAddress = request.ip ?? '';
  const caller = token
    ? await identifyCaller(dependencies, token, shopId)
    : null;
  const { logger } = getRequestLog(request);
  if (caller) {
    logger.setBindings({ userId: caller.user.id, shopId: caller.shop?.id });
  }
  await consumeRateLimit(
    dependencies.requestLimiter,
    caller?.user.id ?? ipAddress,
  );
  return {
    ...dependencies,
    logger,
    ipAddress,
    caller,
    shopId,
    slug: slugSchema.optional().safeParse(request.params.slug).data ?? null,
    accessCode: normalizeCode(request.get(ACCESS_CODE_HEADER) ?? ''),
  };
}
