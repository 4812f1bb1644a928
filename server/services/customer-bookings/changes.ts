import {
  ApiError,
  getCancelRefusal,
  getRescheduleRefusal,
  isActiveStatus,
  type CustomerBooking,
  type CustomerRescheduleRequest,
} from '@dayline/core';
import { recordReschedule } from '../bookings/reschedule';
import { recordStatusChange } from '../bookings/status';
import type { ShopScopedContext, UserContext } from '../context';
import { requireUnblockedProfiles } from '../customer-links/block';
import { requireService } from '../lookups';
import { withOwnBookingLock } from './ownership';
import { getCustomerBooking } from './read';

export function cancelCustomerBooking(
  context: UserContext,
  bookingId: string,
): Promise<CustomerBooking> {
  return withOwnBookingLock(context, bookingId, async (context, booking) => {
    requireChangeAllowed(context, booking, 'cancel');
    await recordStatusChange(context, booking, {
      status: 'cancelled_by_customer',
    });
    return getCustomerBooking(context, bookingId);
  });
}

export function rescheduleCustomerBooking(
  context: UserContext,
  bookingId: string,
  { startAt }: CustomerRescheduleRequest,
): Promise<CustomerBooking> {
  return withOwnBookingLock(context, bookingId, async (context, booking) => {
    // A retry must succeed even if the first attempt moved the booking past its cutoff.
    const isRepeat =
      isActiveStatus(booking.status) &&
      Date.parse(startAt) === Date.parse(booking.startAt);
    if (!isRepeat) {
      requireChangeAllowed(context, booking, 'reschedule');
      await requireUnblockedProfiles(context, booking.customerPhone);
      const staffId = await getRescheduleStaffId(context, booking);
      await recordReschedule(context, booking, { startAt, staffId });
    }
    return getCustomerBooking(context, bookingId);
  });
}

/** A booking stays with its staff member, except that another class may have another teacher: null is Anyone. */
export async function getRescheduleStaffId(
  context: ShopScopedContext,
  { serviceId, staffId }: CustomerBooking,
): Promise<string | null> {
  const { startTimes } = await requireService(context, serviceId);
  return startTimes.length > 0 ? null : staffId;
}

export function requireChangeAllowed(
  { clock }: UserContext,
  booking: CustomerBooking,
  action: 'cancel' | 'reschedule',
): void {
  const getRefusal =
    action === 'cancel' ? getCancelRefusal : getRescheduleRefusal;
  const errorCode = getRefusal(booking, clock.getNowMs());
  if (!errorCode) return;
  const { cancelCutoffHours, confirmMode } = booking.bookingSettings;
  throw new ApiError(
    errorCode,
    `A customer cannot ${action} a booking with status ${booking.status} and startAt ${booking.startAt} under cancelCutoffHours ${cancelCutoffHours} and confirmMode ${confirmMode}`,
  );
}
