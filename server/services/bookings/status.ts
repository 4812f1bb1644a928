import {
  ApiError,
  isTransitionAllowed,
  toTimestamp,
  type BookingDetail,
  type ChangeStatusRequest,
} from '@dayline/core';
import { updateBookingStatus } from '../../models/bookings/bookings';
import type { ShopContext, UserContext } from '../context';
import { withShopLock } from '../shop-lock';
import { recordBookingChange, type BookingState } from './changes';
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
  context: UserContext,
  booking: BookingState,
  { status, reason }: ChangeStatusRequest,
): Promise<void> {
  await updateBookingStatus(context.database, booking.id, {
    status,
    statusReason: reason || null,
    updatedAt: toTimestamp(context.clock.getNowMs()),
  });
  await recordBookingChange(context, {
    before: booking,
    after: { ...booking, status },
  });
}
