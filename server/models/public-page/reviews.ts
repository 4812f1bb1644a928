import type { Review, ReviewCount } from '@dayline/core';
import { and, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { bookings } from '../tables/bookings';
import { staffMembers } from '../tables/catalog';
import { reviewCounts, reviews } from '../tables/reviews';

/** A review must match every field that is given. */
export type ReviewFilter = Partial<Omit<ReviewCount, 'count'>>;

/** A review's position in a list; `id` orders the reviews of one instant. */
type ReviewSortKey = [createdAt: string, id: string];

interface ReviewPage {
  limit: number;
  /** The last review of the previous page. */
  after?: ReviewSortKey;
}

const FIRST_SORT_KEY: ReviewSortKey = [
  'infinity',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
];

const reviewColumns = {
  id: reviews.id,
  shopId: reviews.shopId,
  bookingId: reviews.bookingId,
  customerName: bookings.customerName,
  serviceName: bookings.serviceName,
  staffName: staffMembers.displayName,
  rating: reviews.rating,
  text: reviews.text,
  hidden: reviews.hidden,
  reply: reviews.reply,
  repliedAt: reviews.repliedAt,
  createdAt: reviews.createdAt,
};

/** Returns undefined, and inserts nothing, if the booking has a review. */
export async function insertReview(
  database: Database,
  review: typeof reviews.$inferInsert,
): Promise<Review | undefined> {
  const row = await database
    .insert(reviews)
    .values(review)
    .onConflictDoNothing({ target: reviews.bookingId })
    .returning({ id: reviews.id })
    .then(getOptionalRow);
  return row && findReview(database, review.shopId, row.id);
}

const getReviewsQuery = definePreparedQuery((database) => {
  const groupPage = database
    .select({ id: reviews.id, createdAt: reviews.createdAt })
    .from(reviews)
    .where(
      and(
        eq(reviews.shopId, reviewCounts.shopId),
        eq(reviews.rating, reviewCounts.rating),
        eq(reviews.hidden, reviewCounts.hidden),
        eq(reviews.hasReply, reviewCounts.hasReply),
        sql`(${reviews.createdAt}, ${reviews.id})
          < (${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(sql.placeholder('limit'))
    .as('group_page');

  const page = database
    .select({ id: groupPage.id })
    .from(reviewCounts)
    .crossJoinLateral(groupPage)
    .where(
      and(
        eq(reviewCounts.shopId, sql.placeholder('shopId')),
        equalsUnlessNull(reviewCounts.rating, 'rating'),
        equalsUnlessNull(reviewCounts.hidden, 'hidden'),
        equalsUnlessNull(reviewCounts.hasReply, 'hasReply'),
      ),
    )
    .orderBy(desc(groupPage.createdAt), desc(groupPage.id))
    .limit(sql.placeholder('limit'))
    .as('page');

  return database
    .select(reviewColumns)
    .from(page)
    .innerJoin(reviews, eq(reviews.id, page.id))
    .innerJoin(bookings, eq(bookings.id, reviews.bookingId))
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .prepare('select_reviews');
});

/**
 * Selects newest first, by merging a page of each matching group of
 * `reviewCounts`. One index thus serves every filter, however few reviews match.
 */
export function selectReviews(
  database: Database,
  shopId: string,
  { rating, hidden, hasReply }: ReviewFilter,
  { limit, after: [createdAt, id] = FIRST_SORT_KEY }: ReviewPage,
): Promise<Review[]> {
  return getReviewsQuery(database).execute({
    shopId,
    rating,
    hidden,
    hasReply,
    limit,
    createdAt,
    id,
  });
}

const getReviewCountsQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(reviewCounts)
    .where(eq(reviewCounts.shopId, sql.placeholder('shopId')))
    .prepare('select_review_counts'),
);

export function selectReviewCounts(
  database: Database,
  shopId: string,
): Promise<ReviewCount[]> {
  return getReviewCountsQuery(database).execute({ shopId });
}

const getReviewQuery = definePreparedQuery((database) =>
  database
    .select(reviewColumns)
    .from(reviews)
    .innerJoin(bookings, eq(bookings.id, reviews.bookingId))
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(
      and(
        eq(reviews.shopId, sql.placeholder('shopId')),
        eq(reviews.id, sql.placeholder('reviewId')),
      ),
    )
    .prepare('find_review'),
);

export function findReview(
  database: Database,
  shopId: string,
  reviewId: string,
): Promise<Review | undefined> {
  return getReviewQuery(database)
    .execute({ shopId, reviewId })
    .then(getOptionalRow);
}

export async function updateReview(
  database: Database,
  { id, shopId, hidden, reply, repliedAt }: Review,
): Promise<Review> {
  await database
    .update(reviews)
    .set({ hidden, reply, repliedAt })
    .where(eq(reviews.id, id));
  return getReviewQuery(database)
    .execute({ shopId, reviewId: id })
    .then(getOnlyRow);
}

/** Is true for every row if the placeholder called `name` is null. */
function equalsUnlessNull(column: Column, name: string): SQL {
  return sql`${column} = coalesce(${sql.placeholder(name)}, ${column})`;
}
