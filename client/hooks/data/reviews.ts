import type { ReviewSummary } from '@dayline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useShopApi } from './use-shop-api';

export function useReviewSummary(): UseQueryResult<ReviewSummary> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'review-summary'),
    queryFn: () => api.getReviewSummary(shopId),
  });
}
