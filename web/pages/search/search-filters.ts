import {
  LABEL_BY_CATEGORY,
  LENGTH_BOUNDS,
  type ShopCategory,
} from '@dayline/core';
import type { ShopFilters } from '@/hooks/data/shop-search';

/** `SHOP_CATEGORIES` is in a schema module, which would add zod to the page. `Object.keys` widens the keys to `string`. */
export const CATEGORIES = Object.keys(LABEL_BY_CATEGORY) as ShopCategory[];

/** Drops an unknown `category` and the excess of a long `q`, which the server would refuse. */
export function parseFilters(searchParams: URLSearchParams): ShopFilters {
  const characters = [...(searchParams.get('q') ?? '').trim()];
  return {
    q: characters.slice(0, LENGTH_BOUNDS.line.max).join('') || undefined,
    category: CATEGORIES.find(
      (category) => category === searchParams.get('category'),
    ),
  };
}

export function serializeFilters({
  q,
  category,
}: ShopFilters): URLSearchParams {
  const searchParams = new URLSearchParams();
  if (q?.trim()) searchParams.set('q', q.trim());
  if (category) searchParams.set('category', category);
  return searchParams;
}
