import type { Insights, InsightsQuery } from '@dayline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useShopApi } from '../use-shop-api';

export function useInsights(query: InsightsQuery): UseQueryResult<Insights> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'insights', query),
    queryFn: () => api.getInsights(shopId, query),
  });
}
