import type {
  MembershipSummary,
  SendCodeRequest,
  User,
  VerifyCodeRequest,
} from '@dayline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MEMBERSHIPS_KEY, USER_KEY } from '@/services/query-keys';
import { useRuntime } from '../use-runtime';
import { useSave, type SaveAction } from '../use-save';
import { useSession } from '../use-session';

export function useUser(): UseQueryResult<User> {
  const { api } = useRuntime();
  return useQuery({ queryKey: USER_KEY, queryFn: api.getUser });
}

export function useMemberships(): UseQueryResult<MembershipSummary[]> {
  const { api } = useRuntime();
  const { token } = useSession();
  return useQuery({
    queryKey: MEMBERSHIPS_KEY,
    queryFn: async () => (await api.listMemberships()).items,
    enabled: token !== null,
  });
}

export function useSendCode(): SaveAction<SendCodeRequest, void> {
  return useSave(useRuntime().api.sendCode);
}

export function useSignIn(): SaveAction<VerifyCodeRequest, void> {
  const { api } = useRuntime();
  const { startSession } = useSession();
  return useSave(async (request) => {
    const { token } = await api.verifyCode(request);
    await startSession(token);
  });
}

export function useSignOut(): SaveAction<void, void> {
  const { api } = useRuntime();
  const { endSession } = useSession();
  return useSave(async () => {
    // The phone forgets the token even when the server cannot be told.
    await Promise.allSettled([api.signOut()]);
    await endSession();
  });
}
