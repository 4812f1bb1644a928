import type { SlotDay, SlotQuery } from '@dayline/core';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useShopApi } from '../use-shop-api';

/** What is being booked: a slot query without its dates. */
export type SlotCriteria = Omit<SlotQuery, 'from' | 'to'>;

export function useSlots(query: SlotQuery): UseQueryResult<SlotDay[]> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'slots', query),
    queryFn: async () => (await api.listSlots(shopId, query)).days,
  });
}

/** Returns a function that marks every loaded range of slots as stale and reloads those in use. */
export function useReloadSlots(): () => Promise<void> {
  const { shopId } = useShopApi();
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ queryKey: getShopKey(shopId, 'slots') });
}
