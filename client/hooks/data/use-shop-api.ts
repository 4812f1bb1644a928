import type { ApiClient } from '@dayline/api-client';
import type { List } from '@dayline/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useCurrentShop } from '../use-current-shop';
import { useRuntime } from '../use-runtime';

interface ShopApi {
  api: ApiClient;
  shopId: string;
}

export function useShopApi(): ShopApi {
  return { api: useRuntime().api, shopId: useCurrentShop().shop.id };
}

/** Loads the items of a list that has no pages, cached under the current shop and `keyParts`. */
export function useShopList<Item>(
  keyParts: unknown[],
  loadList: (shopId: string) => Promise<List<Item>>,
): UseQueryResult<Item[]> {
  const { shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, ...keyParts),
    queryFn: async () => (await loadList(shopId)).items,
  });
}

/** Loads a list page by page, cached under the current shop and `keyParts`. */
export function useShopPages<Item>(
  keyParts: unknown[],
  loadPage: (cursor: string | undefined) => Promise<List<Item>>,
): UseInfiniteQueryResult<InfiniteData<List<Item>>> {
  const { shopId } = useShopApi();
  return useInfiniteQuery({
    queryKey: getShopKey(shopId, ...keyParts),
    queryFn: ({ pageParam: cursor }: { pageParam: string | undefined }) =>
      loadPage(cursor),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}
