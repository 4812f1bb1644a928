import {
  createListSchema,
  createReviewSchema,
  reviewQuerySchema,
  reviewSchema,
  reviewSummarySchema,
  updateReviewSchema,
} from '@dayline/core';
import { defineShopRoute, defineUserRoute, type Route } from '../../http/route';
import { createReview } from '../../services/reviews/create';
import { editReview } from '../../services/reviews/moderate';
import { getReviewSummary, listReviews } from '../../services/reviews/read';

export const reviewRoutes: Route[] = [
  defineShopRoute('manager', {
    method: 'get',
    path: '/reviews',
    summary: 'List the reviews, newest first',
    query: reviewQuerySchema,
    response: createListSchema(reviewSchema),
    handle: (context, { query }) => listReviews(context, query),
  }),
  defineShopRoute('manager', {
    method: 'get',
    path: '/reviews/summary',
    summary: 'Get the average rating and the counts of reviews',
    response: reviewSummarySchema,
    handle: getReviewSummary,
  }),
  defineShopRoute('manager', {
    method: 'patch',
    path: '/reviews/:id',
    summary: 'Reply to, hide or unhide a review',
    body: updateReviewSchema,
    response: reviewSchema,
    handle: (context, { id, body }) => editReview(context, id, body),
  }),
  defineUserRoute({
    method: 'post',
    path: '/customer/bookings/:id/review',
    summary: 'Review a completed booking as its customer',
    body: createReviewSchema,
    response: reviewSchema,
    isCreation: true,
    handle: (context, { id, body }) => createReview(context, id, body),
  }),
];
