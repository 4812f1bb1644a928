import { NetworkError } from '@dayline/api-client';
import { hasErrorCode } from '@dayline/core';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { SessionStore } from '@/stores/session-store';
import type { ToastStore } from '@/stores/toast-store';
import { describeError } from './error-messages';
import { getShopKey, MEMBERSHIPS_KEY } from './query-keys';

const STALE_TIME_MS = 15_000;

/** Creates the cache of server data, which ends with the session and with access to a shop. */
export function createQueryClient(
  sessionStore: SessionStore,
  toastStore: ToastStore,
): QueryClient {
  function handleLostAccess(error: Error): void {
    if (!isAccessError(error)) return;
    const { shopId, selectShop, endSession } = sessionStore.getState();
    if (hasErrorCode(error, 'unauthenticated')) {
      void endSession();
    } else {
      selectShop(null);
      queryClient.removeQueries({ queryKey: getShopKey(shopId) });
      void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY });
    }
    toastStore
      .getState()
      .showToast({ kind: 'error', message: describeError(error) });
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleLostAccess }),
    mutationCache: new MutationCache({ onError: handleLostAccess }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof NetworkError,
        retryDelay: 0,
      },
      // An edit fails at once when offline; by default it would be sent later, unannounced.
      mutations: { networkMode: 'always' },
    },
  });
  sessionStore.subscribe((session, previousSession) => {
    if (session.token !== previousSession.token) queryClient.clear();
  });
  return queryClient;
}

/** Tells whether `error` ends the session or the access to the current shop. */
export function isAccessError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'forbidden')
  );
}
