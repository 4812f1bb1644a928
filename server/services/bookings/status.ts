import {
  ApiError,
  isTransitionAllowed,
  toTimestamp,
  type BookingDetail,
  type ChangeStatusRequest,
} from '@dayline/core';
import { updateBooking } from '../../models/bookings/bookings';
import { insertBookingEvent } from '../../models/bookings/events';
import type { ShopContext } from '../context';
import { withShopLock } from '../shop-lock';
import { getBookingDetail } from './read';
import { requireBooking } from './visibility';

export function changeBookingStatus(
  context: ShopContext,
  bookingId: string,
  { status, reason }: ChangeStatusRequest,
): Promise<BookingDetail> {
  return withShopLock(context, async (context) => {
    const { database, user, clock } = context;
    const booking = await requireBooking(context, bookingId);
    const transition = { fromStatus: booking.status, toStatus: status };
    const startMs = Date.parse(booking.startAt);
    const nowMs = clock.getNowMs();
    if (!isTransitionAllowed({ ...transition, startMs, nowMs })) {
      throw new ApiError(
        'invalid_transition',
        `status cannot change from ${booking.status} to ${status} for startAt ${booking.startAt}`,
      );
    }

    const now = toTimestamp(nowMs);
    await updateBooking(database, bookingId, {
      status,
      statusReason: reason || null,
      updatedAt: now,
    });
    await insertBookingEvent(database, {
      ...transition,
      bookingId,
      actorId: user.id,
      at: now,
    });
    return getBookingDetail(context, bookingId);
  });
}
