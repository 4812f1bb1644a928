import type { User } from '@dayline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { getAccountKey } from '@/services/query-keys';
import { useSessionStore } from '@/stores/session-store';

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
