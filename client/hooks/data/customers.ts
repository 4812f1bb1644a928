import type {
  CustomerProfile,
  CustomerProfileDetail,
  CustomerProfileQuery,
  List,
} from '@dayline/core';
import {
  skipToken,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useShopApi, useShopPages } from './use-shop-api';

export type CustomerPages = InfiniteData<List<CustomerProfile>>;

export function useCustomerPages(
  query: Partial<CustomerProfileQuery>,
): UseInfiniteQueryResult<CustomerPages> {
  const { api, shopId } = useShopApi();
  return useShopPages(['customers', 'pages', query], (cursor) =>
    api.listCustomerProfiles(shopId, { ...query, cursor }),
  );
}

/** Loads nothing while `profileId` is undefined. */
export function useCustomerProfile(
  profileId: string | undefined,
): UseQueryResult<CustomerProfileDetail> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'customers', profileId),
    queryFn: profileId
      ? () => api.getCustomerProfile(shopId, profileId)
      : skipToken,
    refetchOnMount: 'always',
  });
}
