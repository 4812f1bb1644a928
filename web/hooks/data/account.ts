import type { UpdateUserRequest, User } from '@dayline/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api';
import { getAccountKey } from '@/services/query-keys';
import { eraseDrafts } from '@/stores/draft-stores';
import { endSession, useSessionStore } from '@/stores/session-store';

export function useIsSignedIn(): boolean {
  return useSessionStore(({ token }) => token !== null);
}

/** Stays pending while nobody is signed in. */
export function useUser(): UseQueryResult<User> {
  return useQuery({
    queryKey: getAccountKey('user'),
    queryFn: () => api.getUser(),
    enabled: useIsSignedIn(),
  });
}

export function useUpdateUser(): UseMutationResult<
  User,
  Error,
  UpdateUserRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => api.updateUser(request),
    // Updates of one scope are sent in turn, so the last one wins.
    scope: { id: 'user' },
    onSuccess: (user) => queryClient.setQueryData(getAccountKey('user'), user),
  });
}

/** Ends the session in this browser even if the server is unreachable, since the browser may be shared. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.signOut(),
    onSettled: eraseSessionAndDrafts,
  });
}

/** `onDeleted` is also called if the closed socket has ended the session, and unmounted the caller, first. */
export function useDeleteAccount(
  onDeleted: () => void | Promise<void>,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.deleteUser(),
    onSuccess: async () => {
      await onDeleted();
      eraseSessionAndDrafts();
    },
  });
}

export function useUnsubscribe(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (unsubscribeToken) => api.unsubscribeUser(unsubscribeToken),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getAccountKey('user') }),
  });
}

/** A session that merely expires keeps the drafts of a booking, since the customer signs in again to finish it. */
function eraseSessionAndDrafts(): void {
  eraseDrafts();
  endSession();
}
