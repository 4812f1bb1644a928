import type {
  PublicPhoto,
  ReviewCount,
  Shop,
  ShopListing,
  ShopSearchQuery,
} from '@dayline/core';
import { and, eq, exists, gt, or, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { shopColumns } from '../shops';
import { services, staffMembers, staffServices } from '../tables/catalog';
import { shops } from '../tables/shops';
import { containsText } from '../text-search';

export interface StoredListing extends Omit<ShopListing, 'cover' | 'rating'> {
  cover: Omit<PublicPhoto, 'url' | 'thumbnailUrl'> | null;
  reviewCounts: ReviewCount[];
}

interface ListingPage {
  limit: number;
  /** The last shop of the previous page. */
  after?: [slug: string];
}

const listingColumns = {
  id: shops.id,
  slug: shops.slug,
  name: shops.name,
  category: shops.category,
  addressText: shops.addressText,
  cover: sql<StoredListing['cover']>`(
    select json_build_object(
      'id', id, 'kind', kind, 'targetId', target_id,
      'width', width, 'height', height, 'caption', caption
    )
    from photos
    where shop_id = shops.id and kind = 'shop'
    order by sort_order
    limit 1
  )`,
  reviewCounts: sql<ReviewCount[]>`array_to_json(array(
    select json_build_object(
      'rating', rating, 'hidden', hidden, 'hasReply', has_reply, 'count', count
    )
    from review_counts
    where shop_id = shops.id
  ))`,
};

const getPublishedShopQuery = definePreparedQuery((database) =>
  database
    .select(shopColumns)
    .from(shops)
    .where(
      and(
        eq(shops.slug, sql.placeholder('slug')),
        eq(shops.status, 'published'),
      ),
    )
    .prepare('find_published_shop'),
);

/** Finds a private shop too. */
export function findPublishedShop(
  database: Database,
  slug: string,
): Promise<Shop | undefined> {
  return getPublishedShopQuery(database).execute({ slug }).then(getOptionalRow);
}

/** Selects published public shops. They are sorted by `slug`, which a new name does not change. */
export function selectListings(
  database: Database,
  { q, category }: Pick<ShopSearchQuery, 'q' | 'category'>,
  { limit, after }: ListingPage,
): Promise<StoredListing[]> {
  return database
    .select(listingColumns)
    .from(shops)
    .where(
      and(
        eq(shops.status, 'published'),
        eq(shops.visibility, 'public'),
        category && eq(shops.category, category),
        after && gt(shops.slug, after[0]),
        q ? matchesSearch(q) : undefined,
      ),
    )
    .orderBy(shops.slug)
    .limit(limit);
}

/** A service counts only if the page shows it, so a search reveals no other. */
function matchesSearch(searchText: string): SQL | undefined {
  const foldedText = sql`fold_text(${searchText})`;
  const isTeacher = sql`${services.startTimes}
    @> jsonb_build_array(jsonb_build_object('staffId', ${staffMembers.id}))`;
  const matchingServices = new QueryBuilder()
    .select({ id: services.id })
    .from(services)
    .innerJoin(staffServices, eq(staffServices.serviceId, services.id))
    .innerJoin(staffMembers, eq(staffMembers.id, staffServices.staffId))
    .where(
      and(
        eq(services.shopId, shops.id),
        eq(services.active, true),
        eq(staffMembers.active, true),
        or(eq(services.startTimes, []), isTeacher),
        containsText(services.nameFolded, foldedText),
      ),
    );
  return or(
    containsText(shops.nameFolded, foldedText),
    containsText(shops.addressFolded, foldedText),
    exists(matchingServices),
  );
}
