import {
  ApiError,
  isTransitionAllowed,
  toTimestamp,
  type BookingDetail,
  type ChangeStatusRequest,
} from '@dayline/core';
import { updateBookingStatuses } from '../../models/bookings/bookings';
import type { ShopContext, UserContext } from '../context';
import { withShopLock } from '../shop-lock';
import {
  recordBookingChanges,
  type BookingChange,
  type PreviousBookingState,
} from './changes';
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

export function recordStatusChange(
  context: UserContext,
  booking: PreviousBookingState,
  request: ChangeStatusRequest,
): Promise<void> {
  return recordStatusChanges(context, [booking], request);
}

/** Writes an allowed status move of each of one shop's `bookings`, with its event. Call it under the shop's lock. */
export async function recordStatusChanges(
  context: UserContext,
  bookings: PreviousBookingState[],
  { status, reason }: ChangeStatusRequest,
  { isSummarized }: Pick<BookingChange, 'isSummarized'> = {},
): Promise<void> {
  if (bookings.length === 0) return;
  await updateBookingStatuses(
    context.database,
    bookings.map(({ id }) => id),
    {
      status,
      statusReason: reason || null,
      updatedAt: toTimestamp(context.clock.getNowMs()),
    },
  );
  await recordBookingChanges(
    context,
    bookings.map((before) => ({
      before,
      after: { ...before, status },
      isSummarized,
    })),
  );
}
