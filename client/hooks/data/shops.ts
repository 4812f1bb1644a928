import type {
  Shop,
  ShopProfile,
  ShopSetup,
  ShopVisibility,
} from '@dayline/core';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey, MEMBERSHIPS_KEY } from '@/services/query-keys';
import { useRuntime } from '../use-runtime';
import { useSave, type SaveAction } from '../use-save';
import { useSession } from '../use-session';
import { useIdempotentCreate } from '../saving/use-idempotent-create';
import { usePartialUpdate } from '../saving/use-partial-update';
import { useShopApi } from './use-shop-api';

interface CreateShopInput extends ShopProfile {
  /** Saved as the user's `displayName` first, since the owner's staff member is named after it. */
  ownerName?: string;
}

/** Loads the shop that the session names. Screens of an open shop use `useCurrentShop`. */
export function useSelectedShop(): UseQueryResult<Shop> {
  const { api } = useRuntime();
  const { shopId } = useSession();
  return useQuery({
    queryKey: getShopKey(shopId, 'profile'),
    queryFn: shopId === null ? skipToken : () => api.getShop(shopId),
  });
}

export function useSetup(): UseQueryResult<ShopSetup> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'setup'),
    queryFn: () => api.getSetup(shopId),
  });
}

/** Creates a shop and opens it. */
export function useCreateShop(): SaveAction<CreateShopInput, void> {
  const { api, queryClient } = useRuntime();
  const { selectShop } = useSession();
  const createShop = useIdempotentCreate<ShopProfile, Shop>({
    createEntity: (request) => api.createShop(request),
    updateEntity: ({ id }, profile) => api.updateShop(id, profile),
  });
  return useSave(async ({ ownerName, ...profile }) => {
    if (ownerName) await api.updateUser({ displayName: ownerName });
    const shop = await createShop(profile);
    const memberships = await api.listMemberships();
    // With no await between these three, the navigator shows no screen before the shop.
    queryClient.setQueryData(getShopKey(shop.id, 'profile'), shop);
    queryClient.setQueryData(MEMBERSHIPS_KEY, memberships.items);
    selectShop(shop.id);
  });
}

/** Saves the fields that differ from `original`. */
export function useUpdateShop(original: Shop): SaveAction<ShopProfile, void> {
  const { api } = useRuntime();
  const updateShop = usePartialUpdate<ShopProfile, Shop>(api.updateShop);
  return useSaveShop((profile) => updateShop(original, profile));
}

export function usePublishShop(): SaveAction<void, void> {
  const { api, shopId } = useShopApi();
  return useSaveShop(() => api.publishShop(shopId));
}

export function useUnpublishShop(): SaveAction<void, void> {
  const { api, shopId } = useShopApi();
  return useSaveShop(() => api.unpublishShop(shopId));
}

export function useSetVisibility(): SaveAction<ShopVisibility, void> {
  const { api, shopId } = useShopApi();
  return useSaveShop((visibility) => api.updateShop(shopId, { visibility }));
}

/** Like `useSave`, and `useCurrentShop` returns the server's answer without another request. */
function useSaveShop<Input>(
  sendRequest: (input: Input) => Promise<Shop>,
): SaveAction<Input, void> {
  const { queryClient } = useRuntime();
  return useSave(async (input) => {
    const shop = await sendRequest(input);
    queryClient.setQueryData(getShopKey(shop.id, 'profile'), shop);
  });
}
