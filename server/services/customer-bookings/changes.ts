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
import type { UserContext } from '../context';
import { requireUnblockedProfiles } from '../customer-links/block';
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
      await recordReschedule(context, booking, { startAt });
    }
    return getCustomerBooking(context, bookingId);
  });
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
