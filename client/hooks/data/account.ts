import {
  isLastOwner,
  type MembershipSummary,
  type SendCodeRequest,
  type StaffMember,
  type User,
  type VerifyCodeRequest,
} from '@dayline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MEMBERSHIPS_KEY, USER_KEY } from '@/services/query-keys';
import { useRuntime } from '../use-runtime';
import { useSave, type SaveAction } from '../use-save';
import { useSession } from '../use-session';
import { useShowToast } from '../use-show-toast';

interface NameChange {
  displayName: string;
  /** The user's staff member, if it takes the name too. */
  staffMember: StaffMember | null;
}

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

/** Lists the memberships of the shops that have no other owner, which block deleting the account. */
export function useLastOwnerMemberships(): UseQueryResult<MembershipSummary[]> {
  const { api } = useRuntime();

  async function loadMemberships(): Promise<MembershipSummary[]> {
    const lastOwnerMemberships: MembershipSummary[] = [];
    // A cached role could be stale, and a 403 would close the open shop.
    for (const membership of (await api.listMemberships()).items) {
      if (membership.role !== 'owner') continue;
      const team = await api.listTeamMembers(membership.shopId);
      if (isLastOwner(team.items, membership.id)) {
        lastOwnerMemberships.push(membership);
      }
    }
    return lastOwnerMemberships;
  }

  return useQuery({
    queryKey: ['last-owner-memberships'],
    queryFn: loadMemberships,
    gcTime: 0,
  });
}

export function useChangeName(): SaveAction<NameChange, void> {
  const { api, queryClient } = useRuntime();
  return useSave(async ({ displayName, staffMember }) => {
    queryClient.setQueryData(USER_KEY, await api.updateUser({ displayName }));
    if (!staffMember) return;
    const { shopId, id } = staffMember;
    await api.updateStaffMember(shopId, id, { displayName });
  });
}

export function useSaveEmailNotifications(): SaveAction<boolean, void> {
  const { api, queryClient } = useRuntime();
  return useSave(async (emailNotifications) => {
    const user = await api.updateUser({ emailNotifications });
    queryClient.setQueryData(USER_KEY, user);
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

export function useDeleteAccount(): SaveAction<void, void> {
  const { api } = useRuntime();
  const { endSession } = useSession();
  const showToast = useShowToast();
  return useSave(async () => {
    await api.deleteUser();
    await endSession();
    // The caller has unmounted, so its `onSuccess` does not run.
    showToast({ kind: 'success', message: 'Your account was deleted' });
  });
}
