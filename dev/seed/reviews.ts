import { MS_PER_DAY, MS_PER_MINUTE, toTimestamp } from '@dayline/core';
import type { Database } from '@dayline/server/models/database/index';
import { reviews } from '@dayline/server/models/tables/reviews';
import type { BookingRow } from './bookings/booking-rows';
import { getByName } from './get-by-name';
import { REVIEWS } from './review-data';
import type { Salon } from './salon';

const REVIEW_INTERVAL_MS = 3 * MS_PER_DAY;

/** Both count from the end of the booking. */
const REVIEW_DELAY_MS = 150 * MS_PER_MINUTE;
const REPLY_DELAY_MS = MS_PER_DAY;

/** Gives each of `REVIEWS` to a completed booking of a different customer. */
export async function insertReviews(
  database: Database,
  { shop, team, nowMs }: Salon,
  bookingRows: BookingRow[],
): Promise<void> {
  let candidates = bookingRows
    .filter(({ status, customerId }) => status === 'completed' && customerId)
    .sort(
      (first, second) => Date.parse(second.endAt) - Date.parse(first.endAt),
    );

  const reviewRows: (typeof reviews.$inferInsert)[] = [];
  for (const [index, review] of REVIEWS.entries()) {
    const [staffName, serviceName, rating, text, moderation] = review;
    const latestEndMs = nowMs - REPLY_DELAY_MS - index * REVIEW_INTERVAL_MS;
    const { staffId } = getByName(team, staffName);
    const booking = candidates.find(
      (candidate) =>
        candidate.staffId === staffId &&
        candidate.serviceName === serviceName &&
        Date.parse(candidate.endAt) <= latestEndMs,
    );
    if (!booking) {
      throw new Error(`${staffName} has no completed ${serviceName} to review`);
    }
    candidates = candidates.filter(
      ({ customerId }) => customerId !== booking.customerId,
    );

    const endMs = Date.parse(booking.endAt);
    reviewRows.push({
      ...moderation,
      shopId: shop.id,
      bookingId: booking.id,
      rating,
      text,
      repliedAt: moderation?.reply && toTimestamp(endMs + REPLY_DELAY_MS),
      createdAt: toTimestamp(endMs + REVIEW_DELAY_MS),
    });
  }
  await database.insert(reviews).values(reviewRows);
}
