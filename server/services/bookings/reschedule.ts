import {
  ApiError,
  isActiveStatus,
  toTimestamp,
  type BookingDetail,
  type RescheduleRequest,
} from '@dayline/core';
import { updateBooking } from '../../models/bookings/bookings';
import type { ShopContext } from '../context';
import { withShopLock } from '../shop-lock';
import { recordBookingChange } from './changes';
import { getBookingDetail } from './read';
import { assignSlot } from './slots';
import { requireBooking } from './visibility';

export function rescheduleBooking(
  context: ShopContext,
  bookingId: string,
  request: RescheduleRequest,
): Promise<BookingDetail> {
  return withShopLock(context, async (context) => {
    const { database, clock } = context;
    const booking = await requireBooking(context, bookingId);
    if (!isActiveStatus(booking.status)) {
      throw new ApiError(
        'invalid_transition',
        `A booking with status ${booking.status} cannot be rescheduled`,
      );
    }
    const { serviceId = booking.serviceId, staffId = booking.staffId } =
      request;
    const assignment = await assignSlot(context, {
      ...request,
      serviceId,
      staffId: staffId ?? undefined,
      partySize: booking.partySize,
      rescheduledBooking: booking,
    });
    const isUnchanged =
      assignment.startAt === booking.startAt &&
      assignment.staffId === booking.staffId &&
      assignment.serviceId === booking.serviceId;
    if (isUnchanged) return getBookingDetail(context, bookingId);

    const now = toTimestamp(clock.getNowMs());
    await updateBooking(database, bookingId, { ...assignment, updatedAt: now });
    await recordBookingChange(context, {
      before: booking,
      after: { ...booking, ...assignment },
    });
    return getBookingDetail(context, bookingId);
  });
}
