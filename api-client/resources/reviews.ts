import type {
  List,
  Review,
  ReviewQuery,
  ReviewSummary,
  UpdateReviewRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface ReviewsApi {
  listReviews(
    shopId: string,
    query: Partial<ReviewQuery>,
  ): Promise<List<Review>>;
  getReviewSummary(shopId: string): Promise<ReviewSummary>;
  updateReview(
    shopId: string,
    reviewId: string,
    request: UpdateReviewRequest,
  ): Promise<Review>;
}

export function createReviewsApi(http: HttpClient): ReviewsApi {
  return {
    listReviews: (shopId, query) => http.get(`/shops/${shopId}/reviews`, query),
    getReviewSummary: (shopId) => http.get(`/shops/${shopId}/reviews/summary`),
    updateReview: (shopId, reviewId, request) =>
      http.patch(`/shops/${shopId}/reviews/${reviewId}`, request),
  };
}
