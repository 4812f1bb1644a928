import {
  getPhotoUrls,
  slugSchema,
  summarizeReviews,
  type List,
  type ShopListing,
  type ShopSearchQuery,
} from '@dayline/core';
import { z } from 'zod';
import {
  selectListings,
  type StoredListing,
} from '../../models/public-page/shops';
import type { RequestContext } from '../context';
import { loadPage } from '../paging';

const sortKeySchema = z.tuple([slugSchema]);

export async function searchShops(
  { database }: RequestContext,
  query: ShopSearchQuery,
): Promise<List<ShopListing>> {
  const { items, nextCursor } = await loadPage(query, {
    sortKeySchema,
    selectItems: (page) => selectListings(database, query, page),
    getSortKey: ({ slug }) => [slug],
  });
  return { items: items.map(toListing), nextCursor };
}

function toListing({
  cover,
  reviewCounts,
  ...shop
}: StoredListing): ShopListing {
  const { average, count } = summarizeReviews(reviewCounts);
  return {
    ...shop,
    cover: cover && { ...cover, ...getPhotoUrls(cover.id) },
    rating: { average, count },
  };
}
