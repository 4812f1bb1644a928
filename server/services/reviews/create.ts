import {
  ApiError,
  toTimestamp,
  type CreateReviewRequest,
  type Review,
} from '@dayline/core';
import { insertReview } from '../../models/public-page/reviews';
import type { UserContext } from '../context';
import { withOwnBookingLock } from '../customer-bookings/ownership';
import { enqueueReviewNotifications } from '../notifications/enqueue';
import { Creation } from '../results';

export function createReview(
  context: UserContext,
  bookingId: string,
  request: CreateReviewRequest,
): Promise<Creation<Review>> {
  return withOwnBookingLock(context, bookingId, async (context, booking) => {
    const { database, clock } = context;
    const { shopId, status } = booking;
    if (status !== 'completed') {
      throw new ApiError(
        'review_not_allowed',
        `Booking ${bookingId} has status ${status}, not completed`,
      );
    }

    const review = await insertReview(database, {
      ...request,
      shopId,
      bookingId,
      createdAt: toTimestamp(clock.getNowMs()),
    });
    if (!review) {
      throw new ApiError(
        'review_not_allowed',
        `Booking ${bookingId} already has a review`,
      );
    }
    await enqueueReviewNotifications(context, review);
    return new Creation(review);
  });
}
