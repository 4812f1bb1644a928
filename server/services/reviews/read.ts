import {
  summarizeReviews,
  toPublicReview,
  type List,
  type PageQuery,
  type PublicReview,
  type Review,
  type ReviewQuery,
  type ReviewSummary,
} from '@dayline/core';
import {
  selectReviewCounts,
  selectReviews,
  type ReviewFilter,
} from '../../models/public-page/reviews';
import type { PageContext, ShopContext } from '../context';
import { loadPage, timeSortKeySchema } from '../paging';

const FILTER_BY_STATE = {
  unanswered: { hidden: false, hasReply: false },
  hidden: { hidden: true },
} satisfies Record<string, ReviewFilter>;

export function listReviews(
  context: ShopContext,
  { state, rating, ...pageQuery }: ReviewQuery,
): Promise<List<Review>> {
  const stateFilter = state && FILTER_BY_STATE[state];
  return loadReviews(context, { ...stateFilter, rating }, pageQuery);
}

export async function listPublicReviews(
  context: PageContext,
  pageQuery: PageQuery,
): Promise<List<PublicReview>> {
  const page = await loadReviews(context, { hidden: false }, pageQuery);
  return { ...page, items: page.items.map(toPublicReview) };
}

export async function getReviewSummary({
  database,
  shop,
}: ShopContext): Promise<ReviewSummary> {
  return summarizeReviews(await selectReviewCounts(database, shop.id));
}

function loadReviews(
  { database, shop }: PageContext | ShopContext,
  filter: ReviewFilter,
  pageQuery: PageQuery,
): Promise<List<Review>> {
  return loadPage(pageQuery, {
    sortKeySchema: timeSortKeySchema,
    selectItems: (page) => selectReviews(database, shop.id, filter, page),
    getSortKey: ({ createdAt, id }) => [createdAt, id],
  });
}
