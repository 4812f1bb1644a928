import {
  toTimestamp,
  type Review,
  type UpdateReviewRequest,
} from '@dayline/core';
import { findReview, updateReview } from '../../models/public-page/reviews';
import type { ShopContext } from '../context';
import { createNotFoundError } from '../lookups';
import { withShopLock } from '../shop-lock';

export function editReview(
  context: ShopContext,
  reviewId: string,
  changes: UpdateReviewRequest,
): Promise<Review> {
  return withShopLock(context, async ({ database, shop, clock }) => {
    const review = await findReview(database, shop.id, reviewId);
    if (!review) throw createNotFoundError('Review', reviewId);

    const editedReview = { ...review, ...changes };
    if (editedReview.reply !== review.reply) {
      const now = toTimestamp(clock.getNowMs());
      editedReview.repliedAt = editedReview.reply === null ? null : now;
    }
    return updateReview(database, editedReview);
  });
}
