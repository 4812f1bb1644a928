import type { ShopPreview } from '@dayline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useShopApi } from './use-shop-api';

export function usePreview(): UseQueryResult<ShopPreview> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'preview'),
    queryFn: () => api.getPreview(shopId),
  });
}
