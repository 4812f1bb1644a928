import type { ShopListing, ShopSearchQuery } from '@dayline/core';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api';

/** Fills each row of a grid with one, two or three columns. */
const SHOP_PAGE_SIZE = 12;

export type ShopFilters = Pick<ShopSearchQuery, 'q' | 'category'>;

export function useShopSearch(
  filters: ShopFilters,
): UseInfiniteQueryResult<ShopListing[]> {
  return useInfiniteQuery({
    queryKey: ['search', filters],
    queryFn: ({ pageParam: cursor }) =>
      api.searchShops({ ...filters, cursor, limit: SHOP_PAGE_SIZE }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
