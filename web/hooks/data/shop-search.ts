import type { ShopListing, ShopSearchQuery } from '@dayline/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { usePagedList } from './paged-list';

/** Fills each row of a grid with one, two or three columns. */
const SHOP_PAGE_SIZE = 12;

export type ShopFilters = Pick<ShopSearchQuery, 'q' | 'category'>;

export function useShopSearch(
  filters: ShopFilters,
): UseInfiniteQueryResult<ShopListing[]> {
  return usePagedList(['search', filters], (cursor) =>
    api.searchShops({ ...filters, cursor, limit: SHOP_PAGE_SIZE }),
  );
}
