import type { PublicSlotQuery, SlotList } from '@dayline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { getShopKey } from '@/services/query-keys';
import { usePageLocator } from './shop-page';

export function usePublicSlots(
  query: PublicSlotQuery,
): UseQueryResult<SlotList> {
  const locator = usePageLocator();
  return useQuery({
    queryKey: getShopKey(locator.slug, 'slots', query),
    queryFn: () => api.listPublicSlots(locator, query),
  });
}
