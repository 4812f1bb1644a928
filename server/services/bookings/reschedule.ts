import {
  ApiError,
  isActiveStatus,
  toTimestamp,
  type Booking,
  type BookingDetail,
  type RescheduleRequest,
} from '@dayline/core';
import { updateBooking } from '../../models/bookings/bookings';
import type { ShopContext, ShopScopedContext, UserContext } from '../context';
import { withShopLock } from '../shop-lock';
import { publishBookingUpdate, recordBookingChange } from './changes';
import { getBookingDetail } from './read';
import { assignSlot } from './slots';
import { requireBooking } from './visibility';

export function rescheduleBooking(
  context: ShopContext,
  bookingId: string,
  request: RescheduleRequest,
): Promise<BookingDetail> {
  return withShopLock(context, async (context) => {
    const booking = await requireBooking(context, bookingId);
    await recordReschedule(context, booking, request);
    return getBookingDetail(context, bookingId);
  });
}

/** Moves `booking` to a free slot and writes the event. Call it under the shop's lock. */
export async function recordReschedule(
  context: ShopScopedContext & UserContext,
  booking: Booking,
  request: RescheduleRequest,
): Promise<void> {
  const { database, clock } = context;
  if (!isActiveStatus(booking.status)) {
    throw new ApiError(
      'invalid_transition',
      `A booking with status ${booking.status} cannot be rescheduled`,
    );
  }
  const { serviceId = booking.serviceId, staffId = booking.staffId } = request;
  const { slotFields } = await assignSlot(context, {
    ...request,
    serviceId,
    staffId: staffId ?? undefined,
    rescheduledBooking: booking,
  });
  const isUnchanged =
    slotFields.startAt === booking.startAt &&
    slotFields.staffId === booking.staffId &&
    slotFields.serviceId === booking.serviceId;
  if (isUnchanged) {
    const { overriddenConflicts } = slotFields;
    if (request.overrideHours) {
      await updateBooking(database, booking.id, {
        overriddenConflicts,
        updatedAt: booking.updatedAt,
      });
      await publishBookingUpdate(database, { before: booking, after: booking });
    }
    return;
  }

  const now = toTimestamp(clock.getNowMs());
  await updateBooking(database, booking.id, { ...slotFields, updatedAt: now });
  await recordBookingChange(context, {
    before: booking,
    after: { ...booking, ...slotFields },
  });
}
