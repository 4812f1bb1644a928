import {
  ApiError,
  isTransitionAllowed,
  toTimestamp,
  type Booking,
  type BookingDetail,
  type ChangeStatusRequest,
} from '@dayline/core';
import { updateBooking } from '../../models/bookings/bookings';
import { insertBookingEvent } from '../../models/bookings/events';
import type { ShopContext, UserContext } from '../context';
import { withShopLock } from '../shop-lock';
import { getBookingDetail } from './read';
import { requireBooking } from './visibility';

export function changeBookingStatus(
  context: ShopContext,
  bookingId: string,
  { status, reason }: ChangeStatusRequest,
): Promise<BookingDetail> {
  return withShopLock(context, async (context) => {
    const booking = await requireBooking(context, bookingId);
    const transition = { fromStatus: booking.status, toStatus: status };
    const startMs = Date.parse(booking.startAt);
    const nowMs = context.clock.getNowMs();
    if (!isTransitionAllowed({ ...transition, startMs, nowMs })) {
      throw new ApiError(
        'invalid_transition',
        `status cannot change from ${booking.status} to ${status} for startAt ${booking.startAt}`,
      );
    }

    await recordStatusChange(context, booking, { status, reason });
    return getBookingDetail(context, bookingId);
  });
}

/** Writes an allowed status move with its event. Call it under the shop's lock. */
export async function recordStatusChange(
  { database, user, clock }: UserContext,
  booking: Pick<Booking, 'id' | 'status'>,
  { status, reason }: ChangeStatusRequest,
): Promise<void> {
  const now = toTimestamp(clock.getNowMs());
  await updateBooking(database, booking.id, {
    status,
    statusReason: reason || null,
    updatedAt: now,
  });
  await insertBookingEvent(database, {
    bookingId: booking.id,
    fromStatus: booking.status,
    toStatus: status,
    actorId: user.id,
    at: now,
  });
}
