import { NetworkError } from '@dayline/api-client';
import { isRefusal } from '@dayline/core';
import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 15_000;
const RECOVERY_INTERVAL_MS = 10_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof NetworkError,
        retryDelay: 0,
        refetchOnReconnect: 'always',
        refetchInterval: ({ state }) => getRecoveryInterval(state.error),
      },
      // An edit fails at once when offline; by default it would be sent later, unannounced.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Returns the `refetchInterval` of a query with `error`. No event announces that the server is back. */
export function getRecoveryInterval(error: Error | null): number | false {
  return error !== null && !isRefusal(error) && RECOVERY_INTERVAL_MS;
}

/** Skips the queries with `meta.isBackground`, unless a response from before the save is on its way. */
export function invalidateAfterSave(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: ({ meta, state }) =>
      !meta?.isBackground || state.fetchStatus === 'fetching',
  });
}
