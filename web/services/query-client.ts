import { getRecoveryInterval, NetworkError } from '@dayline/api-client';
import { hasErrorCode } from '@dayline/core';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { endSession, subscribeToToken } from '@/stores/session-store';
import { getAccountKey } from './query-keys';

const STALE_TIME_MS = 15_000;

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: endRefusedSession }),
  mutationCache: new MutationCache({ onError: endRefusedSession }),
  // Offline, a request fails at once; by default it would wait and be sent later, unannounced.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) =>
        failureCount < 1 && error instanceof NetworkError,
      retryDelay: 0,
      refetchInterval: getRecoveryInterval,
    },
    mutations: { networkMode: 'always' },
  },
});

export function endRefusedSession(error: Error): void {
  if (hasErrorCode(error, 'unauthenticated')) endSession();
}

subscribeToToken(() =>
  queryClient.removeQueries({ queryKey: getAccountKey() }),
);
