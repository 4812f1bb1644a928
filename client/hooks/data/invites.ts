import {
  hasErrorCode,
  type CreateInviteRequest,
  type EnterCodeRequest,
  type Invite,
  type Membership,
} from '@dayline/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { getShopKey, MEMBERSHIPS_KEY } from '@/services/query-keys';
import { useRuntime } from '../use-runtime';
import { useSave, type SaveAction } from '../use-save';
import { useSession } from '../use-session';
import { useMemberships } from './account';
import { upsertItem } from '../saving/upsert-item';
import { useDeleteItem } from '../saving/use-delete-item';
import { useIdempotentCreate } from '../saving/use-idempotent-create';
import { useShopApi, useShopList } from './use-shop-api';

interface JoinShopInput extends EnterCodeRequest {
  /** Saved first, since a new staff member is named after the user's `displayName`. */
  displayName?: string;
}

/** The invites that can still be redeemed. For an owner or a manager only. */
export function useOpenInvites(): UseQueryResult<Invite[]> {
  const { api } = useShopApi();
  return useShopList(['invites'], async (shopId) => {
    const list = await api.listInvites(shopId);
    return { ...list, items: list.items.filter(({ usedBy }) => !usedBy) };
  });
}

export function useCreateInvite(): SaveAction<CreateInviteRequest, Invite> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  const createInvite = useIdempotentCreate<CreateInviteRequest, Invite>({
    createEntity: (request) => api.createInvite(shopId, request),
    // An invite cannot be edited, so a new one replaces it.
    async updateEntity({ id }, request) {
      await api.deleteInvite(shopId, id);
      return api.createInvite(shopId, request);
    },
  });
  return useSave(async (request) => {
    const invite = await createInvite(request);
    queryClient.setQueryData<Invite[]>(
      getShopKey(shopId, 'invites'),
      (invites) => invites && upsertItem(invites, invite),
    );
    return invite;
  });
}

export function useRevokeInvite(): SaveAction<string, void> {
  const { api } = useShopApi();
  return useDeleteItem(['invites'], api.deleteInvite);
}

/** Redeems an invite and opens its shop. */
export function useJoinShop(): SaveAction<JoinShopInput, void> {
  const { api, queryClient } = useRuntime();
  const { selectShop } = useSession();
  const { data: memberships = [] } = useMemberships();
  const [initialIds] = useState(memberships.map(({ id }) => id));

  async function redeemInvite(code: string): Promise<Membership> {
    try {
      return await api.redeemInvite({ code });
    } catch (error) {
      if (!hasErrorCode(error, 'already_member')) throw error;
      // An earlier attempt whose response was lost may have created the membership.
      const { items } = await api.listMemberships();
      const membership = items.find(({ id }) => !initialIds.includes(id));
      if (!membership) throw error;
      return membership;
    }
  }

  return useSave(async ({ code, displayName }) => {
    if (displayName) await api.updateUser({ displayName });
    const { shopId } = await redeemInvite(code);
    const { items } = await api.listMemberships();
    // With no await between these two, the navigator skips Shop picker.
    queryClient.setQueryData(MEMBERSHIPS_KEY, items);
    selectShop(shopId);
  });
}
