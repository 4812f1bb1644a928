import type { Membership, Role, StaffMember, TeamMember } from '@dayline/core';
import {
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { closeShop } from '@/services/close-shop';
import { getShopKey, MEMBERSHIPS_KEY } from '@/services/query-keys';
import { useCurrentShop } from '../use-current-shop';
import { useRuntime } from '../use-runtime';
import { useSave, type SaveAction } from '../use-save';
import { useSession } from '../use-session';
import { useShowToast } from '../use-show-toast';
import { useDeleteItem } from '../saving/use-delete-item';
import { useSaveItem } from '../saving/use-save-item';
import { useShopApi, useShopList } from './use-shop-api';

/** For an owner or a manager only. */
export function useTeamMembers(): UseQueryResult<TeamMember[]> {
  const { api } = useShopApi();
  return useShopList(['team-members'], api.listTeamMembers);
}

export function useChangeRole(membershipId: string): SaveAction<Role, void> {
  const runtime = useRuntime();
  const { api, shopId } = useShopApi();
  const { membership } = useCurrentShop();
  const { selectShop } = useSession();
  return useSave(async (role) => {
    const member = await api.updateMembership(shopId, membershipId, { role });
    if (membershipId === membership.id && role === 'staff') {
      // `cacheMembership` re-renders too late: a manager's screen would first refetch, get 403 and close the shop.
      closeShop(runtime, shopId);
      selectShop(shopId);
    } else {
      cacheMembership(runtime.queryClient, member, { role });
    }
  });
}

/** Gives the membership a staff member. */
export function useAddToSchedule(
  membershipId: string,
): SaveAction<void, StaffMember> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSaveItem(['staff'], async () => {
    const staffMember = await api.ensureStaffMember(shopId, membershipId);
    cacheMembership(
      queryClient,
      { id: membershipId, shopId },
      { staffId: staffMember.id },
    );
    return staffMember;
  });
}

/** Removes someone else. `useLeaveShop` removes the user. */
export function useRemoveMember(): SaveAction<string, void> {
  const { api } = useShopApi();
  return useDeleteItem(['team-members'], api.deleteMembership);
}

export function useTransferOwnership(): SaveAction<TeamMember, void> {
  const { api, shopId } = useShopApi();
  const { membership } = useCurrentShop();
  const queryClient = useQueryClient();
  return useSave(async (recipient) => {
    // An earlier attempt whose response was lost may have made the transfer, and a repeat would answer 403.
    const { items } = await api.listTeamMembers(shopId);
    const ownerIds = items
      .filter(({ role }) => role === 'owner')
      .map(({ id }) => id);
    const isTransferred =
      ownerIds.includes(recipient.id) && !ownerIds.includes(membership.id);
    if (!isTransferred)
      await api.transferOwnership(shopId, { membershipId: recipient.id });
    cacheMembership(queryClient, recipient, { role: 'owner' });
    cacheMembership(queryClient, membership, { role: 'manager' });
  });
}

export function useLeaveShop(): SaveAction<void, void> {
  const { api } = useRuntime();
  const { shop, membership } = useCurrentShop();
  return useSaveAndCloseShop(
    () => api.deleteMembership(shop.id, membership.id),
    `You left ${shop.name}`,
  );
}

export function useDeleteShop(): SaveAction<void, void> {
  const { api } = useRuntime();
  const { shop } = useCurrentShop();
  return useSaveAndCloseShop(
    () => api.deleteShop(shop.id),
    `${shop.name} was deleted`,
  );
}

/** Shows `successMessage` itself, because closing the shop unmounts the caller before `onSuccess`. */
function useSaveAndCloseShop(
  sendRequest: () => Promise<void>,
  successMessage: string,
): SaveAction<void, void> {
  const runtime = useRuntime();
  const { shopId } = useShopApi();
  const showToast = useShowToast();
  return useSave(async () => {
    await sendRequest();
    closeShop(runtime, shopId);
    showToast({ kind: 'success', message: successMessage });
  });
}

function cacheMembership(
  queryClient: QueryClient,
  { id, shopId }: Pick<Membership, 'id' | 'shopId'>,
  changes: Partial<Membership>,
): void {
  for (const key of [MEMBERSHIPS_KEY, getShopKey(shopId, 'team-members')]) {
    queryClient.setQueryData<Membership[]>(key, (memberships) =>
      memberships?.map((item) =>
        item.id === id ? { ...item, ...changes } : item,
      ),
    );
  }
}
