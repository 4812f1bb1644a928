/** When a failed load is repeated. No event announces that the server is back. */
import { isRefusal } from '@dayline/core';

const MIN_RECOVERY_DELAY_MS = 10_000;
const MAX_RECOVERY_DELAY_MS = 60_000;

/** Spreads out the clients. It is drawn once, because a changed `refetchInterval` restarts its timer. */
const JITTER_FACTOR = 0.5 + Math.random() / 2;

/** The part of TanStack Query's `Query` that is read here. */
interface Query {
  state: { status: string; error: Error | null; errorUpdatedAt: number };
}

const firstFailureMsByQuery = new WeakMap<Query, number>();

/** The delay grows with `outageDurationMs`, which makes the backoff exponential. */
export function getRecoveryDelayMs(outageDurationMs: number): number {
  return Math.max(
    MIN_RECOVERY_DELAY_MS,
    Math.min(outageDurationMs, MAX_RECOVERY_DELAY_MS) * JITTER_FACTOR,
  );
}

/** A `refetchInterval` that repeats `query` until it succeeds or is refused. */
export function getRecoveryInterval(query: Query): number | false {
  const { status, error, errorUpdatedAt } = query.state;
  if (status === 'success') firstFailureMsByQuery.delete(query);
  if (error === null || isRefusal(error)) return false;

  const firstFailureMs = firstFailureMsByQuery.get(query) ?? errorUpdatedAt;
  firstFailureMsByQuery.set(query, firstFailureMs);
  return getRecoveryDelayMs(errorUpdatedAt - firstFailureMs);
}
