import type {
  List,
  Review,
  ReviewQuery,
  ReviewSummary,
  UpdateReviewRequest,
} from '@dayline/core';
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useSave, type SaveAction } from '../use-save';
import { useShopApi, useShopPages } from './use-shop-api';

export type ReviewFilters = Pick<ReviewQuery, 'state' | 'rating'>;
export type ReviewPages = InfiniteData<List<Review>>;

export function useReviewSummary(): UseQueryResult<ReviewSummary> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'review-summary'),
    queryFn: () => api.getReviewSummary(shopId),
  });
}

export function useReviewPages(
  filters: ReviewFilters,
): UseInfiniteQueryResult<ReviewPages> {
  const { api, shopId } = useShopApi();
  return useShopPages(['review-pages', filters], (cursor) =>
    api.listReviews(shopId, { ...filters, cursor }),
  );
}

export function useUpdateReview(
  reviewId: string,
): SaveAction<UpdateReviewRequest, Review> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSave(async (request) => {
    const review = await api.updateReview(shopId, reviewId, request);
    cacheReview(queryClient, review);
    return review;
  });
}

/** Makes the lists show `review` before they refetch. */
function cacheReview(queryClient: QueryClient, review: Review): void {
  function replaceReview(page: List<Review>): List<Review> {
    const items = page.items.map((item) =>
      item.id === review.id ? review : item,
    );
    return { ...page, items };
  }

  queryClient.setQueriesData<ReviewPages>(
    { queryKey: getShopKey(review.shopId, 'review-pages') },
    (data) => data && { ...data, pages: data.pages.map(replaceReview) },
  );
}
