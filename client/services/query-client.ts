import { NetworkError } from '@dayline/api-client';
import { hasErrorCode } from '@dayline/core';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { SessionState, SessionStore } from '@/stores/session-store';
import type { ToastStore } from '@/stores/toast-store';
import { closeShop } from './close-shop';
import { describeError } from './error-messages';
import { getKeyShopId } from './query-keys';

const STALE_TIME_MS = 15_000;

/** Creates the cache of server data, which ends with the session and with access to a shop. */
export function createQueryClient(
  sessionStore: SessionStore,
  toastStore: ToastStore,
): QueryClient {
  const sessionByMutation = new WeakMap<object, SessionState>();

  /** `shopId` is the shop that the failed request was for. */
  function handleLostAccess(error: Error, shopId: string | null): void {
    const session = sessionStore.getState();
    if (session.token === null || !isAccessError(error)) return;
    if (hasErrorCode(error, 'unauthenticated')) {
      void session.endSession();
    } else if (shopId !== null) {
      closeShop({ queryClient, sessionStore }, shopId);
      if (shopId !== session.shopId) return;
    }
    toastStore
      .getState()
      .showToast({ kind: 'error', message: describeError(error) });
  }

  const queryClient = new QueryClient({
    // `clear` cancels the queries of an earlier session, so they report no error.
    queryCache: new QueryCache({
      onError: (error, { queryKey }) =>
        handleLostAccess(error, getKeyShopId(queryKey)),
    }),
    mutationCache: new MutationCache({
      onMutate(_input, mutation) {
        sessionByMutation.set(mutation, sessionStore.getState());
      },
      onError(error, _input, _context, mutation) {
        const session = sessionByMutation.get(mutation);
        if (session?.token === sessionStore.getState().token) {
          handleLostAccess(error, session.shopId);
        }
      },
    }),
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
