import {
  ApiError,
  toTimestamp,
  type CreateReviewRequest,
  type Review,
} from '@dayline/core';
import {
  findCustomerBooking,
  type CustomerBooking,
} from '../../models/bookings/customer';
import { withTransaction, type Database } from '../../models/database';
import { insertReview } from '../../models/public-page/reviews';
import { acquireShopLock } from '../../models/shops';
import type { UserContext } from '../context';
import { createNotFoundError } from '../lookups';
import { enqueueReviewNotifications } from '../notifications/enqueue';
import { Creation } from '../results';

export async function createReview(
  context: UserContext,
  bookingId: string,
  request: CreateReviewRequest,
): Promise<Creation<Review>> {
  const { database, pool, user, clock } = context;
  const { shopId } = await requireOwnBooking(database, user.id, bookingId);
  return withTransaction(pool, async (database) => {
    await acquireShopLock(database, shopId);
    // The booking can have been deleted or linked to someone else before the lock.
    const { status } = await requireOwnBooking(database, user.id, bookingId);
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
    await enqueueReviewNotifications({ ...context, database }, review);
    return new Creation(review);
  });
}

async function requireOwnBooking(
  database: Database,
  userId: string,
  bookingId: string,
): Promise<CustomerBooking> {
  const booking = await findCustomerBooking(database, userId, bookingId);
  if (!booking) throw createNotFoundError('Booking', bookingId);
  return booking;
}
