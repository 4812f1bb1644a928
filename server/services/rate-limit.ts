import { ApiError } from '@dayline/core';
import {
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { hashSecret } from './access';

interface Quota {
  limiter: RateLimiterAbstract;
  key: string;
}

export function createRateLimitError(
  limitDescription: string,
  retryAfterMs: number,
): ApiError {
  return new ApiError('rate_limited', `Limit ${limitDescription} is exceeded`, {
    retryAfterSeconds: Math.max(1, Math.ceil(retryAfterMs / 1000)),
  });
}

/** Counts one request for `key`, or throws `rate_limited` naming the limit by its `keyPrefix`. */
export async function consumeRateLimit(
  limiter: RateLimiterAbstract,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw createRateLimitError(
      `${limiter.keyPrefix} of ${limiter.points} requests per ${limiter.duration} s`,
      rejection.msBeforeNext,
    );
  }
}

/** Runs `work` within every quota. A request that a quota refuses or the server fails counts toward none. */
export async function withQuotas(
  quotas: Quota[],
  work: () => Promise<void>,
): Promise<void> {
  const countedQuotas: Quota[] = [];
  try {
    for (const { limiter, key } of quotas) {
      // A stored key outlives a deleted account, so it must not be its email address.
      const hashedKey = hashSecret(key);
      // A limiter also counts the request that it refuses.
      countedQuotas.push({ limiter, key: hashedKey });
      await consumeRateLimit(limiter, hashedKey);
    }
    await work();
  } catch (error) {
    const isCallerFault =
      error instanceof ApiError && error.code === 'invalid_request';
    if (isCallerFault) throw error;
    for (const { limiter, key } of countedQuotas) await limiter.reward(key);
    throw error;
  }
}
